import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import {
  listAvakhadaRows,
  listBirthPanchangRows,
  listGhatakRows,
} from '@/lib/i18n/descriptions/chakras';
import { formatAlternatives } from '@/lib/i18n/descriptions/placements';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { getNameSyllable } from '@/lib/jyotish/moon-attributes';
import { listPossibleCharts } from '@/lib/jyotish/sensitivity';
import { getNakshatra, getPlanet, NAKSHATRAS } from '@/lib/jyotish/zodiac';
import { useTheme } from '@/lib/theme/theme';
import type { SectionProps } from '../section-props';
import { FactGrid } from './shared/FactGrid';
import { HeroHeading } from './shared/HeroHeading';
import { toArcPath, toCenteredViewBox } from './shared/polar';

const RING_SIZE = 92;
const RING_RADIUS = 39;
const NAKSHATRA_ARC = 360 / NAKSHATRAS.length;
const RING_GAP_DEGREES = 3;

/** The 27 nakshatras as a ring, around the name syllable when it is known. */
function NakshatraRing({
  markedIndexes,
  syllable,
}: {
  markedIndexes: number[];
  syllable: string | null;
}) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <Svg viewBox={toCenteredViewBox(RING_SIZE)} style={StyleSheet.absoluteFill}>
        {NAKSHATRAS.map((nakshatra, index) => {
          const isMarked = markedIndexes.includes(index);
          return (
            <Path
              key={nakshatra}
              d={toArcPath(
                index * NAKSHATRA_ARC,
                (index + 1) * NAKSHATRA_ARC - RING_GAP_DEGREES,
                RING_RADIUS,
              )}
              fill="none"
              stroke={isMarked ? colors.primary : colors.foreground}
              strokeOpacity={isMarked ? 1 : 0.25}
              strokeWidth={isMarked ? 12 : 6}
            />
          );
        })}
      </Svg>
      {syllable === null ? (
        <Icon name="moon" size={28} color="primary" />
      ) : (
        <Text size="display" weight="bold" color="primary" allowFontScaling={false}>
          {syllable}
        </Text>
      )}
    </View>
  );
}

function BirthStarHero({ chart }: { chart: BirthChart }) {
  const formatter = useI18n();
  const { t, formatNakshatra, formatSign } = formatter;
  const isTextCramped = useIsTextCramped();
  const { nakshatraIndex, signIndex, pada } = getPlanet(chart.planets, 'moon');
  const indexes = [
    ...new Set(
      listPossibleCharts(chart).map(({ planets }) => getPlanet(planets, 'moon').nakshatraIndex),
    ),
  ];
  return (
    <HeroCard className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <HeroHeading
          eyebrow={t('kundliSections.chakras.birthStar')}
          title={formatAlternatives(formatter, indexes.map(formatNakshatra))}
          detail={
            chart.ascendant
              ? t('kundliSections.chakras.padaAndSign', { pada, sign: formatSign(signIndex) })
              : undefined
          }
        />
        {!isTextCramped && (
          <NakshatraRing
            markedIndexes={indexes}
            syllable={chart.ascendant && getNameSyllable(nakshatraIndex, pada).devanagari}
          />
        )}
      </View>
      {indexes.length === 1 && (
        <Text>{t(`interpretations.nakshatras.${getNakshatra(nakshatraIndex)}`)}</Text>
      )}
    </HeroCard>
  );
}

export function ChakrasSection({ person, chart }: SectionProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const rows = useMemo(
    () => ({
      avakhada: listAvakhadaRows(formatter, chart),
      panchang: listBirthPanchangRows(formatter, chart),
      ghatak: listGhatakRows(formatter, chart, person.gender),
    }),
    [formatter, chart, person.gender],
  );
  return (
    <>
      <BirthStarHero chart={chart} />
      {!chart.ascendant && (
        <Caption className="px-1">{t('kundliSections.chakras.unknownTime')}</Caption>
      )}
      <SectionHeading title={t('kundliSections.chakras.avakhadaTitle')} term="avakhada" />
      <FactGrid facts={rows.avakhada} />
      <SectionHeading title={t('kundliSections.chakras.panchangTitle')} term="panchang" />
      <FactGrid facts={rows.panchang} />
      <SectionHeading title={t('kundliSections.chakras.ghatakTitle')} term="ghatak" />
      <Caption>{t('kundliSections.chakras.ghatakNote')}</Caption>
      <FactGrid facts={rows.ghatak} />
    </>
  );
}
