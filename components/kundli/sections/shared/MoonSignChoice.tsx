import { useMemo, useState, type ComponentType } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { listPossibleCharts } from '@/lib/jyotish/sensitivity';
import { getPlanet } from '@/lib/jyotish/zodiac';
import type { SectionProps } from '../../section-props';

function getMoonSignIndex({ planets }: BirthChart): number {
  return getPlanet(planets, 'moon').signIndex;
}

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
  // `chart` comes last so that it stands for its own sign.
  const chartsBySign = useMemo(
    () =>
      new Map(
        [...listPossibleCharts(chart), chart].map((candidate) => [
          getMoonSignIndex(candidate),
          candidate,
        ]),
      ),
    [chart],
  );
  return (
    <>
      {chartsBySign.size > 1 && (
        <SegmentedControl
          label={t('kundliSections.shared.moonSign')}
          options={[...chartsBySign.keys()].map((value) => ({
            value,
            label: t('kundliSections.shared.moonIn', { sign: formatSign(value) }),
          }))}
          value={signIndex}
          onChange={setSignIndex}
        />
      )}
      <Content key={signIndex} {...props} chart={chartsBySign.get(signIndex) ?? chart} />
    </>
  );
}
