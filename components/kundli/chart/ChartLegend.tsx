import { View } from 'react-native';
import { TermButton } from '@/components/ui/Term';
import { Caption } from '@/components/ui/Text';
import { listMarks, MARKS } from '@/lib/chart-drawing/label-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ChartDiagram } from '@/lib/jyotish/chart-types';

/** Explains the marks that `diagram` uses. */
export function ChartLegend({ diagram }: { diagram: ChartDiagram }) {
  const { t } = useI18n();
  const usedMarks = diagram.placements.flatMap(listMarks);
  if (usedMarks.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {MARKS.filter((mark) => usedMarks.includes(mark)).map((mark) => (
        <TermButton key={mark} term={mark} className="min-h-6 flex-row items-center gap-1">
          <Caption weight="bold" color="foreground">
            {t(`kundli.marks.${mark}.symbol`)}
          </Caption>
          <Caption>{t(`kundli.marks.${mark}.name`)}</Caption>
        </TermButton>
      ))}
    </View>
  );
}
