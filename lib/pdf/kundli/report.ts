import type { Person } from '../../api/people';
import type { ChartStyle } from '../../chart-drawing/frames';
import {
  describeMethod,
  describeMoon,
  describeUnknownTime,
} from '../../i18n/descriptions/birth-chart';
import {
  listAvakhadaRows,
  listBirthPanchangRows,
  listGhatakRows,
} from '../../i18n/descriptions/chakras';
import { createChartDates } from '../../i18n/descriptions/chart-dates';
import type { Formatter } from '../../i18n/formatter';
import type { BirthChart } from '../../jyotish/chart-types';
import { formatPlaceName } from '../../people/person';
import {
  createBanner,
  createFactGrid,
  createGroup,
  createHeading,
  createNote,
  createParagraph,
  type Block,
} from '../blocks';
import { renderDocument, type PdfDocument } from '../document';
import { createPdfFileName } from '../file-name';
import {
  createChalitBlocks,
  createChartBlocks,
  createChartFigure,
  createMarkLegend,
  createPlanetBlocks,
} from './chart-pages';
import { createDashaBlocks, createSadeSatiBlocks } from './period-pages';
import { createHouseBlocks, createYogaAndDoshaBlocks } from './reading-pages';

const COVER_CHART_SIZE = 470;
/** Leaves room for the note on an unknown birth time, under a name of three lines. */
const SMALL_COVER_CHART_SIZE = 410;

interface KundliReportInput {
  person: Person;
  chart: BirthChart;
  chartStyle: ChartStyle;
  now: Date;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function createCoverBlocks(
  formatter: Formatter,
  { person, chart, chartStyle }: KundliReportInput,
): Block[] {
  const { t, formatDate, formatTime, formatSign } = formatter;
  const moon = describeMoon(formatter, chart);
  const birthDate = formatDate(person.birthDate, 'long');
  return [
    createBanner({
      brand: `${t('common.appName')} · ${t('pdf.kundli.title')}`,
      title: person.name,
      lines: [
        person.birthTime === null ? birthDate : `${birthDate} · ${formatTime(person.birthTime)}`,
        formatPlaceName(person, formatter),
      ],
    }),
    createChartFigure(
      formatter,
      chart,
      'd1',
      chartStyle,
      chart.ascendant ? COVER_CHART_SIZE : SMALL_COVER_CHART_SIZE,
    ),
    createMarkLegend(formatter, chartStyle),
    createFactGrid([
      {
        label: t('kundli.summary.lagna'),
        value: chart.ascendant ? formatSign(chart.ascendant.signIndex) : t('pdf.kundli.unknown'),
      },
      { label: t('kundli.summary.moonSign'), value: moon.sign },
      { label: t('kundli.summary.nakshatra'), value: moon.nakshatra },
      { label: t('people.editor.gender'), value: t(`people.genders.${person.gender}`) },
    ]),
    ...(chart.ascendant
      ? []
      : [createNote(`${t('kundli.unknownTime.title')}: ${describeUnknownTime(formatter, chart)}`)]),
  ];
}

function createChakraBlocks(formatter: Formatter, { person, chart }: KundliReportInput): Block[] {
  const { t } = formatter;
  return [
    createHeading(t('kundliSections.chakras.panchangTitle'), { startsPage: true }),
    createFactGrid(listBirthPanchangRows(formatter, chart)),
    createHeading(t('kundliSections.chakras.avakhadaTitle')),
    createFactGrid(listAvakhadaRows(formatter, chart)),
    createHeading(t('kundliSections.chakras.ghatakTitle')),
    createFactGrid(listGhatakRows(formatter, chart, person.gender)),
    createParagraph(t('kundliSections.chakras.ghatakNote'), { isMuted: true }),
  ];
}

function createMethodBlocks(formatter: Formatter, { chart, now }: KundliReportInput): Block[] {
  const { t } = formatter;
  const date = createChartDates(formatter, chart).formatInstant(now, 'long');
  return [
    createHeading(t('kundli.method.title')),
    createFactGrid(describeMethod(formatter, chart)),
    createNote(`${t('common.disclaimer')} ${t('pdf.kundli.preparedOn', { date })}`),
  ];
}

/** Yields after each section, so that no tap waits for the whole report. */
export async function createKundliReport(
  formatter: Formatter,
  input: KundliReportInput,
): Promise<PdfDocument> {
  const { person, chart, chartStyle, now } = input;
  const sectionBuilders = [
    () => createCoverBlocks(formatter, input),
    () => createChakraBlocks(formatter, input),
    () => createChartBlocks(formatter, chart, chartStyle),
    () => createPlanetBlocks(formatter, chart),
    () => createDashaBlocks(formatter, chart, now),
    () =>
      chart.ascendant
        ? [...createHouseBlocks(formatter, chart), ...createChalitBlocks(formatter, chart)]
        : [],
    () => createYogaAndDoshaBlocks(formatter, chart, person.gender),
    () => createSadeSatiBlocks(formatter, chart, now),
    () => [createGroup(createMethodBlocks(formatter, input))],
  ];
  const blocks: Block[] = [];
  for (const buildSection of sectionBuilders) {
    blocks.push(...buildSection());
    await yieldToEventLoop();
  }
  return {
    fileName: createPdfFileName('Kundli', person.name),
    html: renderDocument(formatter, `${formatter.t('pdf.kundli.title')} · ${person.name}`, blocks),
  };
}
