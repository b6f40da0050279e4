import { describe, expect, test } from 'vitest';

import { createSeededCharts } from '../../../test/seeded-charts.js';
import { createSeededPalms } from '../../../test/seeded-palms.js';
import { isChartOrPalmSourceTrue } from '../../../test/source-truth.js';
import { composeReply } from '../reply.js';
import { PRASHNA_MATTERS } from './prashna-text.js';

const CHART_COUNT = 1000;
const QUESTIONS_PER_CHART = 3;

// Every fifth chart has no birth time. The count is no multiple of 5, so each question meets some.
const QUESTIONS = [
  'When should I change my job?',
  'Will I marry in 2029?',
  'Which career suits me?',
  'Will I go abroad?',
  'Why do my wife and I fight?',
  'Which god should I worship?',
  'When will I buy a house?',
  'What are my strengths?',
  'How is next year?',
  'How will today go?',
  'How is my week?',
  'How is 1999 for me?',
  'When will my bad time end?',
  'What does my Venus dasha bring?',
  'Do I have any dosha?',
  'Am I Manglik?',
  'When does my Sade Sati end?',
  'Do I have Kaal Sarp dosha?',
  'Which gemstone should I wear?',
  'Will my business grow?',
  'When will my money improve?',
  'Will I pass my exam?',
  'When will I have children?',
  'How is my family life?',
  'Why do I feel so restless?',
  'Does she love me?',
  'Which is my strongest planet?',
  'What is my lucky colour?',
  'Where is Venus in my Navamsa?',
  'What is my D9 lagna?',
  'Suggest a remedy for my career',
  'Where is my Ketu?',
  'What is in my 7th house?',
  'What are my lagna, rashi and nakshatra?',
  'Which planets are retrograde?',
  'What yogas do I have?',
];

// The count is no multiple of 5 either. The last two are life topics whose answer can cite a line.
const PALM_QUESTIONS = [
  'What does my palm say?',
  ...['heart', 'head', 'life', 'fate', 'sun'].map((line) => `What does my ${line} line say?`),
  ...['Jupiter', 'Saturn', 'Sun', 'Mercury', 'Venus', 'Mars', 'Moon'].map(
    (planet) => `How is the ${planet} mount on my palm?`,
  ),
  'What does my palm say about my career?',
  'Which career suits me?',
  'What are my strengths?',
];
const PRASHNA_TOPICS = Object.keys(PRASHNA_MATTERS);

const palms = createSeededPalms(CHART_COUNT);
const replies = createSeededCharts(CHART_COUNT).flatMap(({ chart, snapshot }, chartIndex) => {
  function askQuestion(input, palm = null) {
    const { mode, text } = input;
    return { chart, palm, mode, text, ...composeReply(input, { palm, isAdult: true }) };
  }
  const pickItem = (items, index) => items[index % items.length];

  const chartReplies = Array.from({ length: QUESTIONS_PER_CHART }, (_, offset) => {
    const text = pickItem(QUESTIONS, chartIndex * QUESTIONS_PER_CHART + offset);
    return askQuestion({ mode: 'chat', text, snapshot });
  });
  const palmText = pickItem(PALM_QUESTIONS, chartIndex);
  const palmReply = askQuestion({ mode: 'chat', text: palmText, snapshot }, palms[chartIndex]);
  // A birth chart with a time is also the chart of a moment.
  const prashnaReplies = (chart.ascendant ? PRASHNA_TOPICS : []).map((topic) =>
    askQuestion({ mode: 'prashna', text: 'Will it work out?', topic, chart: snapshot }),
  );
  return [...chartReplies, palmReply, ...prashnaReplies];
});
const answers = replies
  .filter(({ outcome }) => outcome === 'answered')
  .map(({ answer: { headline, paragraphs }, ...reply }) => ({
    ...reply,
    paragraphs,
    sources: paragraphs.flatMap(({ sources }) => sources),
    texts: [headline, ...paragraphs.map((paragraph) => paragraph.text)],
  }));
const untimedAnswers = answers.filter(({ chart }) => !chart.ascendant);

describe('answers over 1,000 seeded charts', () => {
  test('only a Navamsa question without a birth time goes unanswered', () => {
    const unanswered = replies.filter(
      ({ outcome, chart, text }) =>
        outcome !== 'answered' && (chart.ascendant || !/Navamsa|D9/.test(text)),
    );
    expect(unanswered.map(({ text }) => text)).toEqual([]);
  });

  test('every question is asked of a chart without a birth time', () => {
    const questions = replies.filter(({ chart }) => !chart.ascendant).map(({ text }) => text);
    expect(new Set(questions)).toEqual(new Set([...QUESTIONS, ...PALM_QUESTIONS]));
  });

  test('every paragraph has a source', () => {
    const paragraphs = answers.flatMap((answer) => answer.paragraphs);
    expect(paragraphs.filter(({ sources }) => sources.length === 0)).toEqual([]);
  });

  test('every source is true of its chart or palm', () => {
    const falseSources = answers.flatMap(({ chart, palm, sources }) =>
      sources.filter((source) => !isChartOrPalmSourceTrue(source, chart, palm)),
    );
    expect(falseSources).toEqual([]);
  });

  test('every answer about the palm cites the scan', () => {
    const palmAnswers = answers.filter(({ text }) => /palm|line/.test(text));
    const uncited = palmAnswers.filter(({ sources }) => !sources.some(({ scanId }) => scanId));
    expect(uncited.map(({ text }) => text)).toEqual([]);
  });

  test('an answer that cites a missing line leads with its absence', () => {
    const missingLineAnswers = answers.filter(({ palm, sources }) =>
      sources.some(({ line }) =>
        palm?.analysis.lines.some(({ type, found }) => type === line && !found),
      ),
    );
    const headlines = new Set(missingLineAnswers.map(({ texts: [headline] }) => headline.en));
    expect([...headlines]).toEqual(Array(5).fill(expect.stringMatching(/^No |\bnot\b/)));
  });

  test('every source of a Prashna names the chart of the moment', () => {
    const sources = answers.flatMap(({ mode, sources }) => (mode === 'prashna' ? sources : []));
    expect(new Set(sources.map(({ chart }) => chart))).toEqual(new Set(['prashna']));
  });

  test.each([
    ['en', /^[A-Z\d][^{}\p{Script=Devanagari}]+\.$/u],
    ['hi', /^[^{}a-z]+।$/],
  ])('every %s text is complete', (language, pattern) => {
    const texts = answers.flatMap(({ texts }) => texts.map((text) => text[language]));
    expect(texts.filter((text) => !pattern.test(text))).toEqual([]);
  });

  test('no source rests on the ascendant or a dasha when the birth time is unknown', () => {
    const sources = untimedAnswers.flatMap((answer) => answer.sources);
    expect(JSON.stringify(sources)).not.toMatch(/"ascendant"|"dasha"/);
  });

  test.each([
    ['en', /ascendant(?! needs a birth time)|rising|your \d+\w\w house|antardasha|mahadasha/i],
    ['hi', /लग्न(?! जानने के लिए)|अंतर्दशा|महादशा/],
  ])(
    'no %s text uses the ascendant or a dasha when the birth time is unknown',
    (language, pattern) => {
      const texts = untimedAnswers.flatMap(({ texts }) => texts.map((text) => text[language]));
      expect(texts.filter((text) => pattern.test(text))).toEqual([]);
    },
  );
});
