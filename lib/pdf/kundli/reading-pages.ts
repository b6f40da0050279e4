import type { Person } from '../../api/people';
import { describeHouse } from '../../i18n/descriptions/houses';
import { describeKaalSarp } from '../../i18n/descriptions/kaal-sarp';
import { describeManglik } from '../../i18n/descriptions/manglik';
import { describeYoga } from '../../i18n/descriptions/yogas';
import type { Formatter } from '../../i18n/formatter';
import type { BirthChart } from '../../jyotish/chart-types';
import { buildChartDiagram } from '../../jyotish/diagram';
import { getHouseFacts } from '../../jyotish/house-facts';
import { checkKaalSarp } from '../../jyotish/kaal-sarp';
import { checkManglik } from '../../jyotish/manglik';
import { getMoonSignIndex, listMoonSignCharts } from '../../jyotish/sensitivity';
import { findYogas } from '../../jyotish/yogas';
import { HOUSES } from '../../jyotish/zodiac';
import { createEntry, createGroup, createHeading, createParagraph, type Block } from '../blocks';

export function createHouseBlocks(formatter: Formatter, chart: BirthChart): Block[] {
  const diagram = buildChartDiagram(chart, 'd1');
  const entries = HOUSES.map((house) => {
    const { title, subtitle, summary, occupantNotes } = describeHouse(
      formatter,
      chart,
      getHouseFacts(diagram, house),
    );
    const notes = occupantNotes.map(
      ({ planet, text }) => `${formatter.t(`zodiac.bodies.${planet}`)}: ${text}`,
    );
    return createEntry({
      title: `${formatter.formatHouse(house)} · ${title}`,
      aside: subtitle,
      paragraphs: [summary, ...notes],
    });
  });
  return [createHeading(formatter.t('pdf.kundli.houses'), { startsPage: true }), ...entries];
}

function createYogaBlocks(
  formatter: Formatter,
  chart: BirthChart,
  gender: Person['gender'],
  headingSuffix: string,
): Block[] {
  const { t } = formatter;
  const entries = findYogas(chart, gender).map((yoga) => {
    const { name, formation, meaning } = describeYoga(formatter, chart, yoga);
    return createEntry({ title: name, paragraphs: [meaning], footnote: formation });
  });
  const heading = createHeading(t('kundliSections.yogas.yogasTitle') + headingSuffix);
  const unknownTimeNote = createParagraph(t('kundliSections.yogas.unknownTime'), { isMuted: true });
  return [
    chart.ascendant ? heading : { ...createGroup([heading, unknownTimeNote]), staysWithNext: true },
    ...(entries.length > 0 ? entries : [createParagraph(t('kundliSections.yogas.noneFound'))]),
  ];
}

function createDoshaBlocks(
  formatter: Formatter,
  chart: BirthChart,
  headingSuffix: string,
): Block[] {
  const { t } = formatter;
  const manglik = describeManglik(formatter, checkManglik(chart));
  const kaalSarp = describeKaalSarp(formatter, checkKaalSarp(chart));
  return [
    createHeading(t('kundliSections.yogas.doshasTitle') + headingSuffix),
    createEntry({
      title: manglik.status,
      paragraphs: [...manglik.reasons, ...manglik.cancellations],
      footnote: manglik.notes.join(' '),
    }),
    createEntry({
      title: `${t('glossary.kaalSarp.name')} · ${kaalSarp.status}`,
      paragraphs: kaalSarp.paragraphs,
    }),
  ];
}

/** Without a birth time, both are given for each sign that the Moon held that day. */
export function createYogaAndDoshaBlocks(
  formatter: Formatter,
  birthChart: BirthChart,
  gender: Person['gender'],
): Block[] {
  const { t, formatSign } = formatter;
  const charts = listMoonSignCharts(birthChart);
  return charts.flatMap((chart) => {
    const sign = formatSign(getMoonSignIndex(chart));
    const headingSuffix =
      charts.length > 1 ? ` · ${t('kundliSections.shared.moonIn', { sign })}` : '';
    return [
      ...createYogaBlocks(formatter, chart, gender, headingSuffix),
      ...createDoshaBlocks(formatter, chart, headingSuffix),
    ];
  });
}
