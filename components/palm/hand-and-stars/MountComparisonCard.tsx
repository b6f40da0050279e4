import { View } from 'react-native';
import { SourceChips } from '@/components/readings/SourceChips';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Caption, Text } from '@/components/ui/Text';
import type { CombinedRow } from '@/lib/api/hand-and-stars';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { VERDICT_COLORS } from '@/lib/palm/verdicts';
import { mergeClasses } from '@/lib/theme/class-names';

export const VERDICT_ICONS = {
  agree: 'checkmark-circle',
  partial: 'contrast',
  differ: 'swap-horizontal',
} as const;

const SIDE_ICONS = { hand: 'hand-left-outline', chart: 'grid-outline' } as const;

interface EvidencePanelProps {
  side: keyof typeof SIDE_ICONS;
  level: string;
  evidence: string;
  className?: string;
}

function EvidencePanel({ side, level, evidence, className }: EvidencePanelProps) {
  const { t } = useI18n();
  return (
    <View accessible className={mergeClasses('rounded-xl bg-muted px-2.5 py-2', className)}>
      <View className="flex-row items-center gap-1">
        <Icon name={SIDE_ICONS[side]} size={14} color="mutedForeground" />
        <Caption>{t(`palm.handAndStars.${side}`)}</Caption>
      </View>
      <Text weight="semibold">{level}</Text>
      <Text size="caption">{evidence}</Text>
    </View>
  );
}

export function MountComparisonCard({ row, personId }: { row: CombinedRow; personId: string }) {
  const { t, language } = useI18n();
  const panelClassName = useIsTextCramped() ? 'w-full' : 'flex-1';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <PlanetTile body={row.planet} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View>
            <Text role="heading" weight="semibold">
              {t(`zodiac.bodies.${row.planet}`)}
            </Text>
            <Caption>{t('palm.handAndStars.confidence', { percentage: row.confidence })}</Caption>
          </View>
          <Badge
            label={t(`palm.handAndStars.verdicts.${row.verdict}`)}
            icon={VERDICT_ICONS[row.verdict]}
            color={VERDICT_COLORS[row.verdict]}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <EvidencePanel
          side="hand"
          className={panelClassName}
          level={t(`palm.result.mountLevels.${row.hand.level}`)}
          evidence={row.hand.evidence[language]}
        />
        <EvidencePanel
          side="chart"
          className={panelClassName}
          level={t(`palm.handAndStars.planetLevels.${row.chart.level}`)}
          evidence={row.chart.evidence[language]}
        />
      </View>
      <Text>{row.basis.text[language]}</Text>
      <SourceChips sources={row.basis.sources} personId={personId} />
    </Card>
  );
}
