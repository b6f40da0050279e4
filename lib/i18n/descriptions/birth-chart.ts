import { computeSripatiHouses } from '../../astronomy/houses';
import { getItem } from '../../collections';
import { resolveLocalTime, toLocalDateTimeAtOffset } from '../../geo/time-zone';
import type { BirthChart, ChartKind, ZodiacPosition } from '../../jyotish/chart-types';
import { getKpLords } from '../../jyotish/kp';
import { computeMoonDayRange, type MoonSpan } from '../../jyotish/sensitivity';
import { getPlanet, getSignIndex, type House } from '../../jyotish/zodiac';
import type { Formatter } from '../formatter';
import { formatAngle, type AnglePrecision } from '../numbers';
import { formatClock } from './clock';
import { formatAlternatives } from './placements';

export function formatChartTitle({ t }: Formatter, chart: BirthChart, kind: ChartKind): string {
  return t(
    kind === 'd1' && !chart.ascendant ? 'kundli.kinds.d1.moonTitle' : `kundli.kinds.${kind}.title`,
  );
}

/** Returns, for example, "2nd, 7th and 11th houses". */
export function formatHouses({ t, formatList }: Formatter, houses: readonly House[]): string {
  const ordinals = formatList(houses.map((house) => t(`zodiac.ordinals.${house}`)));
  return t('kundli.houseList', { ordinals, count: houses.length });
}

export function describeUnknownTime(formatter: Formatter, chart: BirthChart): string {
  return [formatter.t('kundli.unknownTime.message'), ...describeMoonChanges(formatter, chart)].join(
    ' ',
  );
}

export function formatLongitude(
  { formatSign }: Formatter,
  longitude: number,
  precision: AnglePrecision = 'second',
): string {
  return `${formatSign(getSignIndex(longitude))} ${formatAngle(longitude % 30, precision)}`;
}

export function describePosition({ t, formatNakshatra }: Formatter, position: ZodiacPosition) {
  const { starLord, subLord } = getKpLords(position.longitude);
  return {
    nakshatra: `${formatNakshatra(position.nakshatraIndex)} ${position.pada}`,
    starLord: t(`zodiac.bodies.${starLord}`),
    subLord: t(`zodiac.bodies.${subLord}`),
  };
}

/** Without a birth time, a sign or nakshatra that changes that day is given with both values. */
export function describeMoon(
  formatter: Formatter,
  chart: BirthChart,
): { sign: string; nakshatra: string } {
  const { formatSign, formatNakshatra } = formatter;
  const moon = getPlanet(chart.planets, 'moon');
  if (chart.ascendant)
    return {
      sign: formatSign(moon.signIndex),
      nakshatra: describePosition(formatter, moon).nakshatra,
    };
  const { signs, nakshatras } = computeMoonDayRange(chart);
  return {
    sign: formatAlternatives(
      formatter,
      signs.map(({ index }) => formatSign(index)),
    ),
    nakshatra: formatAlternatives(
      formatter,
      nakshatras.map(({ index }) => formatNakshatra(index)),
    ),
  };
}

/** Returns one sentence for each change of the Moon's sign or nakshatra on the day of birth. */
export function describeMoonChanges(
  { t, formatSign, formatNakshatra, formatTime }: Formatter,
  chart: BirthChart,
): string[] {
  const describeSpans = (spans: MoonSpan[], formatName: (index: number) => string) =>
    spans.slice(1).map((span, previousIndex) =>
      t('kundli.unknownTime.moonChange', {
        from: formatName(getItem(spans, previousIndex).index),
        to: formatName(span.index),
        time: formatTime(toLocalDateTimeAtOffset(span.start, chart.utcOffsetMinutes).time),
      }),
    );
  const { signs, nakshatras } = computeMoonDayRange(chart);
  return [...describeSpans(signs, formatSign), ...describeSpans(nakshatras, formatNakshatra)];
}

/** Returns where a Sripati house starts, has its middle and ends; nothing without a birth time. */
export function describeChalitExtent(
  formatter: Formatter,
  { ascendant, midheavenLongitude }: BirthChart,
  house: House,
) {
  if (!ascendant || midheavenLongitude === null) return [];
  const { boundaries, midpoints } = computeSripatiHouses({
    ascendant: ascendant.longitude,
    midheaven: midheavenLongitude,
  });
  const points = [
    ['start', getItem(boundaries, house - 1)],
    ['middle', getItem(midpoints, house - 1)],
    ['end', getItem(boundaries, house % 12)],
  ] as const;
  return points.map(([key, longitude]) => ({
    label: formatter.t(`kundli.house.${key}`),
    value: formatLongitude(formatter, longitude),
  }));
}

function describeClock({ t }: Formatter, { details, utcOffsetMinutes }: BirthChart): string {
  const { candidates } = resolveLocalTime({
    date: details.birthDate,
    time: details.birthTime ?? '12:00',
    tzName: details.tzName,
  });
  const candidate = candidates.find((item) => item.utcOffsetMinutes === utcOffsetMinutes);
  return formatClock(t, candidate ?? { clock: 'manual', utcOffsetMinutes });
}

function describeCoordinates(
  { t }: Formatter,
  { details: { latitude, longitude } }: BirthChart,
): string {
  const latitudeText = t(`kundli.method.${latitude < 0 ? 'south' : 'north'}`, {
    angle: formatAngle(Math.abs(latitude), 'second'),
  });
  const longitudeText = t(`kundli.method.${longitude < 0 ? 'west' : 'east'}`, {
    angle: formatAngle(Math.abs(longitude), 'second'),
  });
  return `${latitudeText}, ${longitudeText}`;
}

/** The inputs and conventions that another program needs in order to reproduce `chart`. */
export function describeMethod(formatter: Formatter, chart: BirthChart) {
  const { t, formatDate } = formatter;
  const utc = toLocalDateTimeAtOffset(chart.instant, 0, 'second');
  return [
    { label: t('kundli.method.instant'), value: `${formatDate(utc.date)}, ${utc.time} UTC` },
    { label: t('kundli.method.offset'), value: describeClock(formatter, chart) },
    { label: t('kundli.method.coordinates'), value: describeCoordinates(formatter, chart) },
    {
      label: t('kundli.method.ayanamsa'),
      value: t('kundli.method.lahiri', { angle: formatAngle(chart.ayanamsa, 'second') }),
      term: 'ayanamsa' as const,
    },
    {
      label: t('kundli.method.nodes'),
      value: t('kundli.method.meanNode'),
      term: 'meanNode' as const,
    },
    {
      label: t('kundli.method.houses'),
      value: t('kundli.method.houseSystem'),
      term: 'sripati' as const,
    },
  ];
}

export const DIFFERENCE_REASONS = ['ayanamsa', 'nodes', 'clock', 'ascendant', 'kp'] as const;
