import { createChartDates } from '../../i18n/descriptions/chart-dates';
import { describeDashaMethod, formatDashaBalance } from '../../i18n/descriptions/dashas';
import { describeSadeSatiPeriod, describeSadeSatiStatus } from '../../i18n/descriptions/sade-sati';
import type { Formatter } from '../../i18n/formatter';
import type { BirthChart } from '../../jyotish/chart-types';
import {
  computeDashaBalance,
  computeMahadashas,
  computeSubPeriods,
  createDashaSeed,
  findRunningDashas,
  type DashaPeriod,
  type DashaSystem,
} from '../../jyotish/dasha';
import { containsInstant } from '../../jyotish/intervals';
import { computeSadeSatiTimeline, type SaturnCycle } from '../../jyotish/sade-sati';
import {
  computeDashaUncertaintyYears,
  getMoonSignIndex,
  listMoonSignCharts,
} from '../../jyotish/sensitivity';
import {
  createColumns,
  createEntry,
  createGroup,
  createHeading,
  createNote,
  createParagraph,
  createTable,
  splitIntoChunks,
  type Block,
} from '../blocks';

function createDashaSystemBlocks(
  formatter: Formatter,
  chart: BirthChart,
  system: DashaSystem,
  now: Date,
): Block[] {
  const { t } = formatter;
  const dates = createChartDates(formatter, chart);
  const seed = createDashaSeed(chart, system);
  const mahadashas = computeMahadashas(seed, now);
  const heading = createHeading(t(`glossary.${system}.name`), {
    startsPage: chart.ascendant !== null,
  });
  const methodNote = createParagraph(describeDashaMethod(formatter), { isMuted: true });
  const formatLord = (period: DashaPeriod) => t(`zodiac.bodies.${period.lord}`);
  const formatRowTitle = (period: DashaPeriod) =>
    containsInstant(period, now)
      ? `${formatLord(period)} (${t('common.now')})`
      : formatLord(period);

  if (!chart.ascendant) {
    const rows = mahadashas.map((period) => [
      formatRowTitle(period),
      dates.formatRange(period, 'year'),
    ]);
    return [
      createGroup([
        heading,
        createNote(
          t('kundliSections.dashas.unknownTime', {
            count: Math.ceil(computeDashaUncertaintyYears(chart, system)),
          }),
        ),
        createTable([t('glossary.mahadasha.name'), t('pdf.kundli.dates')], rows, {
          hasEqualColumns: true,
        }),
        methodNote,
      ]),
    ];
  }

  const antardashaTables = mahadashas.map((mahadasha) =>
    createTable(
      [`${formatLord(mahadasha)} ${dates.formatRange(mahadasha, 'year')}`, t('pdf.kundli.ends')],
      computeSubPeriods(mahadasha).map((period) => [
        formatRowTitle(period),
        dates.formatInstant(period.end),
      ]),
    ),
  );
  const summary = t('pdf.kundli.dashaSummary', {
    balance: formatDashaBalance(formatter, computeDashaBalance(seed)),
    date: dates.formatInstant(now),
    running: findRunningDashas(seed, now).map(formatLord).join(' › ') || '–',
  });
  return [
    heading,
    createParagraph(summary),
    methodNote,
    ...splitIntoChunks(antardashaTables, 3).map((tables) => createColumns(tables, 3)),
  ];
}

export function createDashaBlocks(formatter: Formatter, chart: BirthChart, now: Date): Block[] {
  return [
    ...createDashaSystemBlocks(formatter, chart, 'vimshottari', now),
    ...createDashaSystemBlocks(formatter, chart, 'ashtottari', now),
  ];
}

function createCycleTable(formatter: Formatter, chart: BirthChart, cycle: SaturnCycle): Block {
  const { t } = formatter;
  const years = createChartDates(formatter, chart).formatRange(cycle, 'year');
  const columns = [
    `${t(`glossary.${cycle.kind}.name`)} ${years}`,
    t('pdf.kundli.position'),
    t('pdf.kundli.dates'),
    t('pdf.kundli.state'),
  ];
  const rows = cycle.periods.map((period) => {
    const { phase, sign, dates, reentry } = describeSadeSatiPeriod(formatter, chart, period);
    return [phase, sign, dates, reentry ?? ''];
  });
  return createTable(columns, rows, { hasEqualColumns: true });
}

function createSaturnBlocks(
  formatter: Formatter,
  chart: BirthChart,
  moonSignIndex: number,
  now: Date,
): Block[] {
  const { t, formatSign } = formatter;
  const timeline = computeSadeSatiTimeline({ moonSignIndex, birthInstant: chart.instant, now });
  const { title, detail } = describeSadeSatiStatus(formatter, chart, timeline, now);
  const heading = createHeading(
    `${t('glossary.sadeSati.name')} · ${t('kundliSections.shared.moonIn', { sign: formatSign(moonSignIndex) })}`,
  );
  return [
    {
      ...createGroup([heading, createEntry({ title, paragraphs: [detail] })]),
      staysWithNext: true,
    },
    ...timeline.cycles.map((cycle) => createCycleTable(formatter, chart, cycle)),
  ];
}

/** Without a birth time, there is one timeline for each sign that the Moon held that day. */
export function createSadeSatiBlocks(formatter: Formatter, chart: BirthChart, now: Date): Block[] {
  return listMoonSignCharts(chart)
    .map(getMoonSignIndex)
    .flatMap((signIndex) => createSaturnBlocks(formatter, chart, signIndex, now));
}
