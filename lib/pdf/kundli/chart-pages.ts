import type { ChartStyle } from '../../chart-drawing/frames';
import { MARKS } from '../../chart-drawing/label-text';
import {
  describeChalitExtent,
  describeMoon,
  describePosition,
  formatChartTitle,
  formatLongitude,
} from '../../i18n/descriptions/birth-chart';
import type { Formatter } from '../../i18n/formatter';
import { computeAvasthas } from '../../jyotish/avastha';
import type {
  BirthChart,
  ChartKind,
  PlanetPosition,
  ZodiacPosition,
} from '../../jyotish/chart-types';
import { buildChartDiagram, listChartKinds } from '../../jyotish/diagram';
import { HOUSES, type Planet } from '../../jyotish/zodiac';
import {
  createColumns,
  createFigure,
  createGroup,
  createHeading,
  createKey,
  createNote,
  createParagraph,
  createTable,
  splitIntoChunks,
  type Block,
} from '../blocks';
import { renderChartSvg } from '../chart-svg';

const AVASTHA_SYSTEMS = ['baladi', 'jagradadi', 'deeptadi'] as const;

export function createChartFigure(
  formatter: Formatter,
  chart: BirthChart,
  kind: ChartKind,
  style: ChartStyle,
  size?: number,
): Block {
  const title = formatChartTitle(formatter, chart, kind);
  return createFigure(
    title,
    renderChartSvg(buildChartDiagram(chart, kind), style, formatter, title),
    size,
  );
}

export function createMarkLegend({ t }: Formatter, style: ChartStyle): Block {
  const marks = MARKS.map(
    (mark) => `${t(`kundli.marks.${mark}.symbol`)} ${t(`kundli.marks.${mark}.name`)}`,
  );
  return createParagraph([...marks, t(`pdf.kundli.styleNotes.${style}`)].join(' · '), {
    isMuted: true,
  });
}

/** D1 is on the cover, and without a birth time it is also the Moon chart. */
export function createChartBlocks(
  formatter: Formatter,
  chart: BirthChart,
  style: ChartStyle,
): Block[] {
  const figures = listChartKinds(chart)
    .filter((kind) => kind !== 'd1' && (kind !== 'moon' || chart.ascendant !== null))
    .map((kind) => createChartFigure(formatter, chart, kind, style));
  return [
    createHeading(formatter.t('kundli.sections.charts'), { startsPage: true }),
    ...splitIntoChunks(figures, 2).map((pair) => createColumns(pair)),
    createMarkLegend(formatter, style),
  ];
}

function createPositionTable(formatter: Formatter, chart: BirthChart): Block {
  const { t } = formatter;
  function createRow(body: Planet | 'ascendant', position: ZodiacPosition, house: number | null) {
    const { nakshatra, starLord, subLord } = describePosition(formatter, position);
    return [
      t(`zodiac.bodies.${body}`),
      formatLongitude(formatter, position.longitude),
      ...(house ? [String(house)] : []),
      nakshatra,
      starLord,
      subLord,
    ];
  }
  const columns = [
    t('pdf.kundli.planet'),
    t('pdf.kundli.position'),
    ...(chart.ascendant ? [t('pdf.kundli.house')] : []),
    t('pdf.kundli.nakshatraAndPada'),
    t('kundli.planet.starLord'),
    t('kundli.planet.subLord'),
  ];
  const rows = chart.planets.map((planet) => createRow(planet.body, planet, planet.house));
  return createTable(
    columns,
    chart.ascendant ? [createRow('ascendant', chart.ascendant, 1), ...rows] : rows,
  );
}

function createConditionTable({ t }: Formatter, chart: BirthChart): Block {
  function createRow(planet: PlanetPosition) {
    const avasthas = computeAvasthas(planet, chart.planets);
    const marks = [
      planet.isRetrograde && t('kundli.marks.retrograde.name'),
      planet.isCombust && t('kundli.marks.combust.name'),
      planet.isVargottama && t('kundli.marks.vargottama.name'),
    ];
    return [
      t(`zodiac.bodies.${planet.body}`),
      planet.dignity ? t(`zodiac.dignities.${planet.dignity}`) : '–',
      ...AVASTHA_SYSTEMS.map((system) => avasthas[system]).map((avastha) =>
        avastha ? t(`interpretations.avasthas.${avastha}.name`) : '–',
      ),
      marks.filter(Boolean).join(', '),
    ];
  }
  const termColumns = (['dignity', ...AVASTHA_SYSTEMS] as const).map((term) =>
    t(`glossary.${term}.name`),
  );
  return createTable(
    [t('pdf.kundli.planet'), ...termColumns, t('pdf.kundli.state')],
    chart.planets.map(createRow),
  );
}

/** Explains each avastha in the table, because names such as Mrita would otherwise alarm. */
function createAvasthaKey({ t }: Formatter, { planets }: BirthChart): Block {
  const avasthas = planets.map((planet) => computeAvasthas(planet, planets));
  const names = AVASTHA_SYSTEMS.flatMap((system) => avasthas.flatMap((item) => item[system] ?? []));
  return createKey(
    [...new Set(names)].map((name) => ({
      label: t(`interpretations.avasthas.${name}.name`),
      value: t(`interpretations.avasthas.${name}.meaning`),
    })),
  );
}

export function createPlanetBlocks(formatter: Formatter, chart: BirthChart): Block[] {
  const { t } = formatter;
  return [
    createHeading(t('kundli.sections.planets'), { startsPage: chart.ascendant !== null }),
    createPositionTable(formatter, chart),
    ...(chart.ascendant
      ? []
      : [
          createNote(
            `${t('zodiac.bodies.moon')}: ${t('kundli.unknownTime.moonRange', describeMoon(formatter, chart))}`,
          ),
        ]),
    createGroup([
      createHeading(t('pdf.kundli.conditions')),
      createConditionTable(formatter, chart),
      createAvasthaKey(formatter, chart),
    ]),
  ];
}

export function createChalitBlocks(formatter: Formatter, chart: BirthChart): Block[] {
  const { t } = formatter;
  const rows = HOUSES.map((house) => [
    String(house),
    ...describeChalitExtent(formatter, chart, house).map(({ value }) => value),
  ]);
  const columns = [
    t('pdf.kundli.house'),
    t('kundli.house.start'),
    t('kundli.house.middle'),
    t('kundli.house.end'),
  ];
  return [createHeading(t('pdf.kundli.chalitHouses')), createTable(columns, rows)];
}
