import type { Person } from '../api/people';
import {
  describeKoota,
  describePorutham,
  type FactorDescription,
} from '../i18n/descriptions/kootas';
import { describeManglik } from '../i18n/descriptions/manglik';
import {
  describeMatch,
  formatPossibleNakshatras,
  formatPossibleSigns,
  formatScoreRange,
  getPoruthamStatus,
} from '../i18n/descriptions/match';
import type { Formatter } from '../i18n/formatter';
import type { BirthChart } from '../jyotish/chart-types';
import { buildChartDiagram } from '../jyotish/diagram';
import { MAX_TOTAL } from '../jyotish/match/kootas';
import type { Match } from '../jyotish/match/match';
import { SIDES, type Couple, type Side } from '../jyotish/match/moon-profile';
import { formatPlaceName } from '../people/person';
import {
  createBanner,
  createColumns,
  createEntry,
  createFigure,
  createHeading,
  createNote,
  createParagraph,
  createTable,
  type Block,
} from './blocks';
import { renderChartSvg } from './chart-svg';
import { renderDocument, type PdfDocument } from './document';
import { createPdfFileName } from './file-name';

export interface MatchReportInput {
  couple: Couple<Person>;
  /** The short names that the explanations use. */
  names: Couple<string>;
  charts: Couple<BirthChart>;
  match: Match;
  chartStyle: Person['chartStyle'];
}

function createBirthTable(formatter: Formatter, { couple, match }: MatchReportInput): Block {
  const { t, formatDate, formatTime } = formatter;
  const createRow = (label: string, getValue: (side: Side) => string) => [
    label,
    ...SIDES.map(getValue),
  ];
  return createTable(
    createRow('', (side) => `${t(`match.sides.${side}`)} · ${couple[side].name}`),
    [
      createRow(t('match.pdf.born'), (side) => {
        const { birthDate, birthTime } = couple[side];
        return `${formatDate(birthDate, 'long')}, ${birthTime === null ? t('match.pdf.timeUnknown') : formatTime(birthTime)}`;
      }),
      createRow(t('match.pdf.place'), (side) => formatPlaceName(couple[side], formatter)),
      createRow(t('match.pdf.moonSign'), (side) =>
        formatPossibleSigns(formatter, match.possibleMoons[side]),
      ),
      createRow(t('match.pdf.nakshatra'), (side) =>
        formatPossibleNakshatras(formatter, match.possibleMoons[side]),
      ),
    ],
    { hasEqualColumns: true },
  );
}

function createKootaTable(formatter: Formatter, { match, names }: MatchReportInput): Block {
  const { t } = formatter;
  const rows = match.kootas.map((koota) => {
    const { title, theme, values } = describeKoota(formatter, koota, { names, moons: match.moons });
    return [
      title,
      theme,
      values.bride,
      values.groom,
      `${formatScoreRange(koota.range)} / ${koota.max}`,
    ];
  });
  return createTable(
    [t('match.pdf.koota'), '', names.bride, names.groom, t('match.pdf.points')],
    [
      ...rows,
      [t('match.pdf.total'), '', '', '', `${formatScoreRange(match.totalRange)} / ${MAX_TOTAL}`],
    ],
  );
}

function createFactorEntry(
  { t }: Formatter,
  description: FactorDescription,
  result: string,
  isCertain: boolean,
): Block {
  const { title, theme, reason, cancellation, reading, meaning } = description;
  return createEntry({
    title: `${title} · ${theme}`,
    aside: result,
    paragraphs: [
      [isCertain ? null : t('match.factor.noonNote'), reason, cancellation, reading]
        .filter(Boolean)
        .join(' '),
    ],
    footnote: meaning,
  });
}

function createFactorBlocks(formatter: Formatter, { match, names }: MatchReportInput): Block[] {
  const { t } = formatter;
  const namedMoons = { names, moons: match.moons };
  return [
    createHeading(t('match.pdf.explained')),
    ...match.kootas.map((koota) =>
      createFactorEntry(
        formatter,
        describeKoota(formatter, koota, namedMoons),
        `${formatScoreRange(koota.range)} / ${koota.max}`,
        koota.range.lowest === koota.range.highest,
      ),
    ),
    createHeading(t('match.tabs.poruthams')),
    ...match.poruthams.map((porutham) =>
      createFactorEntry(
        formatter,
        describePorutham(formatter, porutham, namedMoons),
        t(`match.poruthamStatuses.${getPoruthamStatus(porutham)}`),
        porutham.isCertain,
      ),
    ),
  ];
}

function createManglikBlocks(formatter: Formatter, { match, names }: MatchReportInput): Block[] {
  return [
    createHeading(formatter.t('match.manglik.title')),
    createParagraph(describeMatch(formatter, match, names).manglikSummary),
    ...SIDES.map((side) => {
      const { status, reasons, notes, cancellations } = describeManglik(
        formatter,
        match.manglik[side],
      );
      return createEntry({
        title: names[side],
        aside: status,
        paragraphs: [[...reasons, ...notes, ...cancellations].join(' ')],
      });
    }),
  ];
}

function createChartBlocks(
  formatter: Formatter,
  { charts, names, chartStyle }: MatchReportInput,
): Block[] {
  const { t } = formatter;
  const rows = (['d1', 'd9'] as const).map((kind) =>
    createColumns(
      SIDES.map((side) => {
        const isMoonFirstD1 = kind === 'd1' && !charts[side].ascendant;
        const title = t(isMoonFirstD1 ? 'kundli.kinds.d1.moonTitle' : `kundli.kinds.${kind}.title`);
        const diagram = buildChartDiagram(charts[side], kind);
        return createFigure(
          `${names[side]} · ${title}`,
          renderChartSvg(diagram, chartStyle, formatter),
        );
      }),
    ),
  );
  const notes = SIDES.filter((side) => !charts[side].ascendant).map((side) =>
    createParagraph(`${names[side]}: ${t('match.charts.moonFirst')}`, { isMuted: true }),
  );
  return [createHeading(t('match.charts.title'), { startsPage: true }), ...rows, ...notes];
}

export function createMatchReport(formatter: Formatter, input: MatchReportInput): PdfDocument {
  const { t } = formatter;
  const { names, match } = input;
  const { total, headline, strengths, unknownTimeNote, poruthamSummary, manglikSummary } =
    describeMatch(formatter, match, names);
  const title = formatter.formatList([names.bride, names.groom]);
  const blocks = [
    createBanner({
      brand: `${t('common.appName')} · ${t('match.title')}`,
      title,
      lines: [
        `${t('match.scoreLabel', { score: total, max: MAX_TOTAL })} · ${headline}`,
        strengths,
      ],
    }),
    createBirthTable(formatter, input),
    ...(unknownTimeNote === null ? [] : [createNote(unknownTimeNote)]),
    createHeading(t('match.tabs.kootas')),
    createKootaTable(formatter, input),
    createEntry({ title: t('match.tabs.poruthams'), paragraphs: [poruthamSummary] }),
    createEntry({ title: t('match.manglik.title'), paragraphs: [manglikSummary] }),
    createNote(`${t('match.closingNote')} ${t('common.disclaimer')}`),
    ...createFactorBlocks(formatter, input),
    ...createManglikBlocks(formatter, input),
    ...createChartBlocks(formatter, input),
  ];
  return {
    fileName: createPdfFileName(t('match.title'), names.bride, names.groom),
    html: renderDocument(formatter, title, blocks),
  };
}
