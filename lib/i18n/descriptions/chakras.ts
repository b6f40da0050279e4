import { computeAvakhada } from '@/lib/jyotish/avakhada';
import type { BirthChart, Gender } from '@/lib/jyotish/chart-types';
import { getGhatak } from '@/lib/jyotish/ghatak';
import { listPossibleCharts } from '@/lib/jyotish/sensitivity';
import { getPlanet } from '@/lib/jyotish/zodiac';
import { computeInstantPanchang } from '@/lib/panchang/instant';
import { createCityClock } from '../city-clock';
import type { glossary } from '../en/glossary';
import type { Formatter } from '../formatter';
import { formatKarana, formatNityaYoga, formatTithi, formatWeekday } from '../panchang-labels';
import { formatAlternatives } from './placements';

export interface ChakraRow {
  label: string;
  value: string;
  term?: keyof typeof glossary;
}

function createTermRow({ t }: Formatter, term: keyof typeof glossary, value: string): ChakraRow {
  return { label: t(`glossary.${term}.name`), value, term };
}

/** Without a birth time, a row that changes during the day gets each of its values. */
function mergePossibleRows(
  formatter: Formatter,
  chart: BirthChart,
  listRows: (chart: BirthChart) => ChakraRow[],
): ChakraRow[] {
  const possibleRows = listPossibleCharts(chart).flatMap(listRows);
  return listRows(chart).map((row) => {
    const values = possibleRows
      .filter(({ label }) => label === row.label)
      .map(({ value }) => value);
    return { ...row, value: formatAlternatives(formatter, values) };
  });
}

export function listAvakhadaRows(formatter: Formatter, chart: BirthChart): ChakraRow[] {
  const { t, formatSign, formatNakshatra } = formatter;
  return mergePossibleRows(formatter, chart, ({ planets }) => {
    const avakhada = computeAvakhada(getPlanet(planets, 'moon'));
    const rows: ChakraRow[] = [
      createTermRow(formatter, 'rashi', formatSign(avakhada.signIndex)),
      {
        label: t('kundliSections.chakras.labels.signLord'),
        value: t(`zodiac.bodies.${avakhada.signLord}`),
      },
      createTermRow(formatter, 'nakshatra', formatNakshatra(avakhada.nakshatraIndex)),
      {
        label: t('kundliSections.chakras.labels.nakshatraLord'),
        value: t(`zodiac.bodies.${avakhada.nakshatraLord}`),
        term: 'starLord',
      },
      createTermRow(formatter, 'varna', t(`match.attributes.varna.${avakhada.varna}`)),
      createTermRow(formatter, 'vashya', t(`match.attributes.vashya.${avakhada.vashya}`)),
      createTermRow(formatter, 'yoni', t(`match.attributes.yoni.${avakhada.yoni}`)),
      createTermRow(formatter, 'gana', t(`match.attributes.gana.${avakhada.gana}`)),
      createTermRow(formatter, 'nadi', t(`match.attributes.nadi.${avakhada.nadi}`)),
      createTermRow(formatter, 'tatva', t(`kundliSections.chakras.tatvas.${avakhada.tatva}`)),
      createTermRow(formatter, 'yunja', t(`kundliSections.chakras.yunjas.${avakhada.yunja}`)),
      {
        label: t('kundliSections.chakras.labels.nakshatraPaya'),
        value: t(`kundliSections.chakras.payas.${avakhada.nakshatraPaya}`),
        term: 'paya',
      },
    ];
    // The pada changes four times a day, so it needs the birth time as much as the rashi paya does.
    if (!avakhada.rashiPaya) return rows;
    return [
      ...rows,
      {
        label: t('kundliSections.chakras.labels.rashiPaya'),
        value: t(`kundliSections.chakras.payas.${avakhada.rashiPaya}`),
        term: 'paya',
      },
      createTermRow(formatter, 'pada', String(avakhada.pada)),
      {
        label: t('kundliSections.chakras.labels.nameSyllable'),
        value: t('kundliSections.chakras.syllable', { ...avakhada.nameSyllable }),
      },
    ];
  });
}

export function listGhatakRows(
  formatter: Formatter,
  chart: BirthChart,
  gender: Gender,
): ChakraRow[] {
  const { t } = formatter;
  return mergePossibleRows(formatter, chart, ({ planets }) => {
    const ghatak = getGhatak(getPlanet(planets, 'moon').signIndex);
    const moonSigns = {
      male: t(`zodiac.signs.${ghatak.moonSigns.male}`),
      female: t(`zodiac.signs.${ghatak.moonSigns.female}`),
    };
    return [
      {
        label: t('kundliSections.chakras.labels.month'),
        value: t(`panchang.months.${ghatak.month}`),
      },
      createTermRow(formatter, 'tithi', ghatak.tithiNumbers.join(', ')),
      createTermRow(formatter, 'vara', t(`panchang.weekdays.${ghatak.weekday}`)),
      createTermRow(formatter, 'nakshatra', t(`zodiac.nakshatras.${ghatak.nakshatra}`)),
      createTermRow(formatter, 'panchangYoga', t(`panchang.yogas.${ghatak.yoga}`)),
      createTermRow(formatter, 'karana', t(`panchang.karanas.${ghatak.karana}`)),
      createTermRow(formatter, 'prahar', String(ghatak.prahar)),
      {
        label: t('kundliSections.shared.moonSign'),
        value:
          gender === 'other'
            ? t('kundliSections.chakras.moonByGender', moonSigns)
            : moonSigns[gender],
      },
      createTermRow(formatter, 'lagna', t(`zodiac.signs.${ghatak.ascendant}`)),
    ];
  });
}

export function listBirthPanchangRows(formatter: Formatter, chart: BirthChart): ChakraRow[] {
  const { t, formatNakshatra } = formatter;
  const computePanchang = ({ details, instant }: BirthChart) =>
    computeInstantPanchang({ ...details, instant });
  const limbRows = mergePossibleRows(formatter, chart, (possibleChart) => {
    const { tithiIndex, nakshatraIndex, yogaIndex, karanaIndex } = computePanchang(possibleChart);
    return [
      createTermRow(formatter, 'tithi', formatTithi(t, tithiIndex)),
      createTermRow(formatter, 'nakshatra', formatNakshatra(nakshatraIndex)),
      createTermRow(formatter, 'panchangYoga', formatNityaYoga(t, yogaIndex)),
      createTermRow(formatter, 'karana', formatKarana(t, karanaIndex)),
    ];
  });

  const day = computePanchang(chart);
  const clock = createCityClock(formatter, chart.details.tzName, chart.details.birthDate);
  const sunRows = (['sunrise', 'sunset'] as const).flatMap((event) => {
    const instant = day[event];
    return instant
      ? [
          {
            label: t(`kundliSections.chakras.labels.${event}`),
            value: clock.formatInstant(instant),
          },
        ]
      : [];
  });
  return [
    createTermRow(formatter, 'vara', formatWeekday(t, day.weekdayIndex)),
    ...limbRows,
    ...sunRows,
  ];
}
