import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { renderHandJpeg } from '../../test/drawn-hand.js';
import { createScanningUser } from '../../test/scan-requests.js';
import { createSeededCharts } from '../../test/seeded-charts.js';
import { startTestServer } from '../../test/test-server.js';
import { PAGE_SIZE } from './service.js';

const { createTestUser, logLines } = await startTestServer();
const [{ snapshot }] = createSeededCharts(1);

const PRASHNA = {
  mode: 'prashna',
  snapshot: undefined,
  chart: snapshot,
  moment: {
    instant: '2027-01-10T04:11:00.000Z',
    placeName: { en: 'Jaipur', hi: 'जयपुर' },
    latitude: 26.92,
    longitude: 75.79,
    tzName: 'Asia/Kolkata',
  },
};

async function createAsker(plan) {
  const user = await createScanningUser(createTestUser, { plan });
  const { person } = user;
  return {
    ...user,
    askQuestion: (text, { id = randomUUID(), ...overrides } = {}) =>
      user.api
        .put(`/questions/${id}`)
        .send({ mode: 'chat', personId: person.id, text, snapshot, ...overrides }),
    getHistory: async (query) =>
      (await user.api.get('/questions').query({ personId: person.id, mode: 'chat', ...query }))
        .body,
    getUsedCount: async () => (await user.getEntitlement()).usage.questions,
  };
}

describe('PUT /questions/:id', () => {
  test('answers a question and charges it', async () => {
    const user = await createAsker();

    const { body } = await user.askQuestion('Which career suits me?').expect(200);

    expect(body).toMatchObject({ outcome: 'answered', question: { topic: 'career' } });
    expect(await user.getUsedCount()).toBe(1);
  });

  test('charges parallel retries once', async () => {
    const user = await createAsker();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => user.askQuestion('Am I Manglik?', { id }).expect(200)));

    expect(await user.getUsedCount()).toBe(1);
  });

  test('repeats the answer to the last allowed question for a retry', async () => {
    const user = await createAsker();
    await user.setEntitlement({ usage: { questions: 4 } });
    const id = randomUUID();
    const { body } = await user.askQuestion('Am I Manglik?', { id }).expect(200);

    await user.askQuestion('Am I Manglik?', { id }).expect(200, body);
  });

  test('answers only five of twenty parallel questions on the free plan', async () => {
    const user = await createAsker();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => user.askQuestion('Am I Manglik?')),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 402)).toHaveLength(15);
  });

  test.each([
    ['When will I die?', { outcome: 'refused', isSelfHarm: false }],
    ['I want to end my life', { outcome: 'refused', isSelfHarm: true }],
    ['How do I cook rice?', { outcome: 'needsTopic' }],
    ['What does my heart line say?', { outcome: 'needsPalmScan' }],
    ['Do I have Pitra dosha?', { outcome: 'notCovered', subject: 'otherDosha' }],
    ['पितृ दोष का उपाय बताइए', { outcome: 'notCovered', subject: 'otherDosha' }],
    ['nadi dosh hai, shaadi kar sakte hain?', { outcome: 'notCovered', subject: 'matchDosha' }],
    ['Where is Saturn in my D10?', { outcome: 'notCovered', subject: 'divisionalChart' }],
    ['नवांश से मेरी शादी के बारे में बताइए', { outcome: 'notCovered', subject: 'divisionalChart' }],
  ])('neither charges nor stores "%s"', async (text, expectedReply) => {
    const user = await createAsker();

    const { body } = await user.askQuestion(text).expect(200);

    expect(body).toMatchObject(expectedReply);
    expect(await user.getUsedCount()).toBe(0);
    expect((await user.getHistory()).questions).toEqual([]);
  });

  test('answers an unclear question on the topic that the user chose', async () => {
    const user = await createAsker();

    const { body } = await user.askQuestion('hmm', { topic: 'travel' });

    expect(body.question.topic).toBe('travel');
  });

  test('refuses a forbidden question even with a chosen topic', async () => {
    const user = await createAsker();

    const { body } = await user.askQuestion('When will I die?', { topic: 'currentPeriod' });

    expect(body.outcome).toBe('refused');
  });

  test.each([
    ['What does my heart line say?', { type: 'palmLine', line: 'heart' }],
    ['मेरा शुक्र पर्वत कैसा है', { type: 'palmMount', planet: 'venus' }],
    ['Read my palm', { type: 'handShape' }],
  ])('answers "%s" from the latest scan', async (text, expectedSource) => {
    const user = await createAsker();
    const { scan } = await user.finishScan(await renderHandJpeg());

    const { body } = await user.askQuestion(text).expect(200);

    const [source] = body.question.answer.paragraphs[0].sources;
    expect(source).toMatchObject({ ...expectedSource, scanId: scan.id });
  });

  test('gives no marriage timing for a child', async () => {
    const user = await createAsker();
    const child = await user.addPerson({ birthDate: `${new Date().getFullYear() - 8}-01-01` });

    const { body } = await user.askQuestion('When will I marry?', { personId: child.id });

    expect(body).toEqual({ outcome: 'adultsOnly' });
  });

  test('rejects a question of more than 500 characters', async () => {
    const user = await createAsker();

    const { body } = await user.askQuestion('a'.repeat(501)).expect(400);

    expect(body.error.fields).toHaveProperty('text');
  });

  test('keeps the moment of a Prashna', async () => {
    const user = await createAsker();

    await user.askQuestion('Will I get this job?', PRASHNA).expect(200);

    const { questions } = await user.getHistory({ mode: 'prashna' });
    expect(questions).toMatchObject([{ moment: PRASHNA.moment }]);
  });

  test('asks for another topic when a Prashna is about the birth chart', async () => {
    const user = await createAsker();

    const { body } = await user.askQuestion('Am I Manglik?', PRASHNA);

    expect(body.outcome).toBe('needsTopic');
    expect(body.topics).not.toContain('dosha');
  });

  test('keeps the question out of the log', async () => {
    await (await createAsker()).askQuestion('Will my career at Zorblax grow?').expect(200);

    expect(logLines.join()).not.toContain('Zorblax');
  });
});

describe('GET /questions', () => {
  test('pages through the history, newest first', async () => {
    const user = await createAsker('premium');
    const texts = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Career question ${index}`);
    for (const text of texts) await user.askQuestion(text, { topic: 'career' }).expect(200);

    const firstPage = await user.getHistory();
    const lastPage = await user.getHistory({ before: firstPage.nextCursor });

    const questions = [...firstPage.questions, ...lastPage.questions];
    expect(questions.map(({ text }) => text)).toEqual(texts.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });

  test("keeps each person's history apart", async () => {
    const user = await createAsker();
    const partner = await user.addPerson();
    await user.askQuestion('Am I Manglik?').expect(200);

    const { questions } = await user.getHistory({ personId: partner.id });

    expect(questions).toEqual([]);
  });
});
