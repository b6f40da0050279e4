import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Meter } from '@/components/ui/Meter';
import { Caption, Text } from '@/components/ui/Text';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { describeKoota } from '@/lib/i18n/descriptions/kootas';
import { formatScoreRange } from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { KootaResult, Match } from '@/lib/jyotish/match/match';
import type { Couple } from '@/lib/jyotish/match/moon-profile';
import { mergeClasses } from '@/lib/theme/class-names';
import { FactorSheet } from './FactorSheet';

function KootaMeter({ score, max, className }: { score: number; max: number; className: string }) {
  return (
    <Meter
      fraction={score / max}
      color={score === max ? 'success' : 'accent'}
      className={className}
    />
  );
}

function ScoreText({ score, max }: { score: string | number; max: number }) {
  const { t } = useI18n();
  return (
    <View
      accessible
      role="img"
      aria-label={t('match.scoreLabel', { score, max })}
      className="min-w-12 flex-row items-center justify-end"
    >
      <Text weight="semibold">{score}</Text>
      <Caption weight="medium">{` / ${max}`}</Caption>
    </View>
  );
}

function KootaScore({
  koota: { range, max },
  isStacked,
}: {
  koota: KootaResult;
  isStacked: boolean;
}) {
  return (
    <View className={mergeClasses('flex-row items-center gap-1.5', !isStacked && 'w-[46%]')}>
      <View
        className={
          isStacked ? 'flex-col-reverse items-end gap-1' : 'flex-1 flex-row items-center gap-1.5'
        }
      >
        <KootaMeter score={range.lowest} max={max} className={isStacked ? 'w-14' : 'flex-1'} />
        <ScoreText score={formatScoreRange(range)} max={max} />
      </View>
      <Icon name="chevron-forward" size={16} color="mutedForeground" />
    </View>
  );
}

export function KootaList({ match, names }: { match: Match; names: Couple<string> }) {
  const formatter = useI18n();
  const { t } = formatter;
  // A range such as "0.5–5" or large text leaves no room for the meter beside the score.
  const isStacked =
    useIsTextCramped() || match.kootas.some(({ range }) => range.lowest !== range.highest);
  const [openKoota, setOpenKoota] = useState<KootaResult | null>(null);
  return (
    <>
      <ListCard>
        {match.kootas.map((koota) => (
          <ListRow
            key={koota.name}
            title={t(`match.kootas.${koota.name}.title`)}
            subtitle={t(
              koota.cancellation && koota.range.highest === 0
                ? 'match.factor.doshaCancelled'
                : `match.kootas.${koota.name}.theme`,
            )}
            trailing={<KootaScore koota={koota} isStacked={isStacked} />}
            onPress={() => setOpenKoota(koota)}
          />
        ))}
      </ListCard>
      {openKoota && (
        <FactorSheet
          description={describeKoota(formatter, openKoota, { names, moons: match.moons })}
          names={names}
          result={
            <View className="flex-row items-center gap-2">
              <KootaMeter score={openKoota.score} max={openKoota.max} className="w-32" />
              <ScoreText score={openKoota.score} max={openKoota.max} />
            </View>
          }
          isUncertain={openKoota.range.lowest !== openKoota.range.highest}
          onClose={() => setOpenKoota(null)}
        />
      )}
    </>
  );
}
