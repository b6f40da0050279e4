import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import type { CombinedReading } from '@/lib/api/hand-and-stars';
import type { PalmAnalysis } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { countVerdicts, VERDICT_COLORS } from '@/lib/palm/verdicts';
import { MountComparisonCard, VERDICT_ICONS } from './MountComparisonCard';
import { ReportHero } from './ReportHero';

interface ReportContentProps {
  report: CombinedReading;
  analysis: PalmAnalysis;
}

export function ReportContent({ report, analysis }: ReportContentProps) {
  const { t } = useI18n();
  return (
    <>
      <ReportHero
        title={t(`palm.handAndStars.headlines.${report.verdict}`)}
        analysis={analysis}
        rows={report.rows}
      >
        <View>
          {countVerdicts(report.rows).map(({ verdict, count }) => (
            <View key={verdict} className="flex-row items-center gap-1.5">
              <Icon name={VERDICT_ICONS[verdict]} size={15} color={VERDICT_COLORS[verdict]} />
              <Text className="shrink">{t(`palm.handAndStars.counts.${verdict}`, { count })}</Text>
            </View>
          ))}
        </View>
      </ReportHero>
      {report.rows.map((row) => (
        <MountComparisonCard key={row.planet} row={row} personId={report.personId} />
      ))}
      <SectionHeading title={t('palm.handAndStars.methodTitle')} />
      <Caption>{t('palm.handAndStars.method')}</Caption>
      <Caption>{t('palm.result.mountMethod')}</Caption>
      <Caption>{t('common.disclaimer')}</Caption>
    </>
  );
}
