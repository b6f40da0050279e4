import type { CombinedReading, CombinedRow } from '../api/hand-and-stars';
import type { Person } from '../api/people';
import type { FinishedScan, PalmAnalysis } from '../api/scans';
import { describeLineCourse } from '../i18n/descriptions/palm';
import type { Formatter } from '../i18n/formatter';
import { buildHandSilhouette } from '../palm/hand-silhouette';
import { computePalmLayout, formatSvgPoints } from '../palm/palm-layout';
import { countVerdicts, VERDICT_COLORS } from '../palm/verdicts';
import { formatBirthSummary } from '../people/person';
import { COLORS, PALM_LINE_COLORS } from '../theme/tokens';
import {
  createBanner,
  createEntry,
  createFigure,
  createHeading,
  createNote,
  createParagraph,
  createTable,
  type Block,
} from './blocks';
import { renderDocument, type PdfDocument } from './document';
import { createPdfFileName } from './file-name';
import { html, type Html } from './html';

const PICTURE_SIZE = 360;
const colors = COLORS.light;

/** Drawn from the landmarks, so that a shared report never contains the photo. */
function renderHandSvg({ t }: Formatter, analysis: PalmAnalysis, rows: CombinedRow[]): Html {
  const { projectPoint } = computePalmLayout(analysis, {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
  });
  const silhouette = buildHandSilhouette(analysis.landmarks.map(projectPoint));
  const lines = analysis.lines.map(
    ({ type, points }) =>
      html`<polyline points="${formatSvgPoints(points.map(projectPoint))}" fill="none" stroke="${PALM_LINE_COLORS[type]}" stroke-width="2" />`,
  );
  const mounts = analysis.mounts.flatMap(({ planet, position }) => {
    const row = rows.find((candidate) => candidate.planet === planet);
    if (!row) return [];
    const { x, y } = projectPoint(position);
    return html`<circle cx="${x}" cy="${y}" r="10" fill="${colors[VERDICT_COLORS[row.verdict]]}" /><text x="${x}" y="${y + 3.5}" font-size="10" text-anchor="middle" fill="${colors.card}">${t(`zodiac.abbreviations.${planet}`)}</text>`;
  });
  return html`<svg viewBox="0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}" stroke-linejoin="round" stroke-linecap="round"><path d="${silhouette}" fill="${colors.chartBackground}" stroke="${colors.chartLine}" stroke-width="1.3" />${lines}${mounts}</svg>`;
}

function createSummaryTable({ t }: Formatter, rows: CombinedRow[]): Block {
  return createTable(
    [
      t('palm.result.mounts'),
      t('palm.handAndStars.hand'),
      t('palm.handAndStars.chart'),
      t('palm.handAndStars.verdict'),
      '',
    ],
    rows.map(({ planet, hand, chart, verdict, confidence }) => [
      t(`zodiac.bodies.${planet}`),
      t(`palm.result.mountLevels.${hand.level}`),
      t(`palm.handAndStars.planetLevels.${chart.level}`),
      t(`palm.handAndStars.verdicts.${verdict}`),
      t('palm.handAndStars.confidence', { percentage: confidence }),
    ]),
  );
}

function createRowEntry({ t, language }: Formatter, row: CombinedRow): Block {
  const confidence = t('palm.handAndStars.confidence', { percentage: row.confidence });
  return createEntry({
    title: t('palm.mountName', { planet: t(`zodiac.bodies.${row.planet}`) }),
    aside: `${t(`palm.handAndStars.verdicts.${row.verdict}`)} · ${confidence}`,
    paragraphs: [row.basis.text[language]],
    footnote: (['hand', 'chart'] as const)
      .map((side) => `${t(`palm.handAndStars.${side}`)}: ${row[side].evidence[language]}`)
      .join(' · '),
  });
}

function createPalmEntries(formatter: Formatter, { analysis, reading }: FinishedScan['result']) {
  const { t, language } = formatter;
  const lineEntries = reading.lines.map(({ type, sentences }) => {
    const traits = analysis.lines.find((line) => line.type === type)?.traits;
    return createEntry({
      title: t(`palm.lines.${type}.name`),
      aside: t(`palm.lines.${type}.theme`),
      paragraphs: [sentences.map((sentence) => sentence[language]).join(' ')],
      footnote: traits ? describeLineCourse(formatter, traits).join(' · ') : undefined,
    });
  });
  const shapeEntry = createEntry({
    title: t(`palm.result.elements.${analysis.handShape.element}`),
    paragraphs: [reading.handShape[language]],
  });
  return [...lineEntries, shapeEntry];
}

export function createHandAndStarsReport(
  formatter: Formatter,
  { person, scan, report }: { person: Person; scan: FinishedScan; report: CombinedReading },
): PdfDocument {
  const { t } = formatter;
  const title = t('palm.handAndStars.title');
  const isOutdated = report.birthDetailsVersion < person.birthDetailsVersion;
  const birthLine = isOutdated
    ? t('palm.handAndStars.outdated')
    : formatBirthSummary(person, formatter);
  const counts = countVerdicts(report.rows).map(({ verdict, count }) =>
    t(`palm.handAndStars.counts.${verdict}`, { count }),
  );
  const blocks = [
    createBanner({ brand: t('common.appName'), title, lines: [person.name, birthLine] }),
    createHeading(t(`palm.handAndStars.headlines.${report.verdict}`)),
    createFigure(
      [t(`palm.palms.${scan.hand}`), ...counts].join(' · '),
      renderHandSvg(formatter, scan.result.analysis, report.rows),
      PICTURE_SIZE,
    ),
    createSummaryTable(formatter, report.rows),
    createHeading(t('palm.result.mounts'), { startsPage: true }),
    ...report.rows.map((row) => createRowEntry(formatter, row)),
    createHeading(t('palm.result.title'), { startsPage: true }),
    ...createPalmEntries(formatter, scan.result),
    createNote(`${t('palm.result.mountMethod')} ${t('palm.handAndStars.method')}`),
    createParagraph(t('common.disclaimer'), { isMuted: true }),
  ];
  return {
    fileName: createPdfFileName(title, person.name),
    html: renderDocument(formatter, `${title} · ${person.name}`, blocks),
  };
}
