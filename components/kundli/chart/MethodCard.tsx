import { useState } from 'react';
import { StackedFact } from '@/components/ui/Facts';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { describeMethod, DIFFERENCE_REASONS } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';

export function MethodCard({ chart }: { chart: BirthChart }) {
  const formatter = useI18n();
  const { t } = formatter;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ListCard>
      <>
        <ListRow
          title={t('kundli.method.title')}
          subtitle={t('kundli.method.subtitle')}
          leading={<IconTile name="telescope-outline" />}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <Sheet title={t('kundli.method.title')} onClose={() => setIsOpen(false)}>
            <ListCard>
              {describeMethod(formatter, chart).map((fact) => (
                <StackedFact key={fact.label} {...fact} />
              ))}
            </ListCard>
            <SectionHeading title={t('kundli.method.differencesTitle')} />
            <ListCard>
              {DIFFERENCE_REASONS.map((reason) => (
                <ListRow
                  key={reason}
                  title={t(`kundli.method.differences.${reason}.title`)}
                  subtitle={t(`kundli.method.differences.${reason}.text`)}
                />
              ))}
            </ListCard>
          </Sheet>
        )}
      </>
    </ListCard>
  );
}
