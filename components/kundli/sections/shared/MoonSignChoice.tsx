import { useMemo, useState, type ComponentType } from 'react';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getMoonSignIndex, listMoonSignCharts } from '@/lib/jyotish/sensitivity';
import type { SectionProps } from '../../section-props';

/**
 * Renders a section that counts from the Moon's sign. When the birth time is unknown and the Moon
 * changed sign that day, the user can read the section for either sign.
 */
export function MoonSignChoice({
  Content,
  ...props
}: SectionProps & { Content: ComponentType<SectionProps> }) {
  const { t, formatSign } = useI18n();
  const { chart } = props;
  const [signIndex, setSignIndex] = useState(getMoonSignIndex(chart));
  const charts = useMemo(() => listMoonSignCharts(chart), [chart]);
  const chosenChart = charts.find((candidate) => getMoonSignIndex(candidate) === signIndex);
  return (
    <>
      {charts.length > 1 && (
        <Field label={t('kundliSections.shared.moonSignPrompt')}>
          <SegmentedControl
            label={t('kundliSections.shared.moonSign')}
            options={charts.map(getMoonSignIndex).map((value) => ({
              value,
              label: formatSign(value),
            }))}
            value={signIndex}
            onChange={setSignIndex}
          />
        </Field>
      )}
      <Content key={signIndex} {...props} chart={chosenChart ?? chart} />
    </>
  );
}
