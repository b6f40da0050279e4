import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListCard, ListRow } from '@/components/ui/List';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { describePorutham } from '@/lib/i18n/descriptions/kootas';
import { describeMatch, getPoruthamStatus } from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Match, PoruthamResult } from '@/lib/jyotish/match/match';
import type { Couple } from '@/lib/jyotish/match/moon-profile';
import { FactorSheet } from './FactorSheet';

const STATUS_STYLES = {
  met: { color: 'success', icon: 'checkmark' },
  notMet: { color: 'accent', icon: 'remove' },
  uncertain: { color: 'mutedForeground', icon: 'time-outline' },
} as const;

function StatusBadge({ porutham }: { porutham: PoruthamResult }) {
  const { t } = useI18n();
  const status = getPoruthamStatus(porutham);
  return <Badge {...STATUS_STYLES[status]} label={t(`match.poruthamStatuses.${status}`)} />;
}

function PoruthamRow({ porutham, onPress }: { porutham: PoruthamResult; onPress: () => void }) {
  const { t } = useI18n();
  const isTextCramped = useIsTextCramped();
  return (
    <ListRow
      title={
        <View
          className={
            isTextCramped ? 'items-start gap-1' : 'flex-row items-center justify-between gap-2'
          }
        >
          <View className="shrink">
            <Text weight="semibold">{t(`match.poruthams.${porutham.name}.title`)}</Text>
            <Caption>{t(`match.poruthams.${porutham.name}.theme`)}</Caption>
          </View>
          <StatusBadge porutham={porutham} />
        </View>
      }
      onPress={onPress}
    />
  );
}

export function PoruthamList({ match, names }: { match: Match; names: Couple<string> }) {
  const formatter = useI18n();
  const [openPorutham, setOpenPorutham] = useState<PoruthamResult | null>(null);
  return (
    <>
      <Term
        term="porutham"
        label={describeMatch(formatter, match, names).poruthamSummary}
        className="self-start px-1"
      />
      <ListCard>
        {match.poruthams.map((porutham) => (
          <PoruthamRow
            key={porutham.name}
            porutham={porutham}
            onPress={() => setOpenPorutham(porutham)}
          />
        ))}
      </ListCard>
      {openPorutham && (
        <FactorSheet
          description={describePorutham(formatter, openPorutham, { names, moons: match.moons })}
          names={names}
          // The sheet explains the result at 12:00, so its badge shows that result.
          result={<StatusBadge porutham={{ ...openPorutham, isCertain: true }} />}
          isUncertain={!openPorutham.isCertain}
          onClose={() => setOpenPorutham(null)}
        />
      )}
    </>
  );
}
