import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse, failWithNetworkError } from '@/test/fake-api';
import { ASHA } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const HEADLINE = 'Your next supportive window opens in February 2027.';

const ANSWER = {
  headline: { en: HEADLINE, hi: 'अगला अनुकूल समय फ़रवरी 2027 से है।' },
  paragraphs: [
    {
      text: { en: 'Saturn rules your work.', hi: 'शनि आपके काम का स्वामी है।' },
      sources: [{ type: 'ascendant', signIndex: 5 }],
    },
  ],
  windows: [{ startDate: '2027-02-03', endDate: '2027-06-20', strength: 'strong' }],
  followUps: [{ text: { en: 'Which fields suit me?', hi: 'कौन-सा क्षेत्र?' }, topic: 'career' }],
};

function buildQuestion(overrides = {}) {
  return {
    id: 'question-1',
    personId: ASHA.id,
    mode: 'chat',
    text: 'When should I change jobs?',
    topic: 'jobChange',
    moment: null,
    answer: ANSWER,
    birthDetailsVersion: 1,
    ...overrides,
  };
}

function answerQuestion({ url, body }) {
  const { text, mode, moment = null } = body;
  const id = url.pathname.split('/').at(-1);
  return { outcome: 'answered', question: buildQuestion({ id, text, mode, moment }) };
}

async function renderAskTab({ usedCount = 0, questions = [], routes = {}, ...options } = {}) {
  const app = await renderApp('/ask', {
    ...options,
    routes: {
      'GET /entitlement': {
        plan: 'free',
        limits: { questions: 5 },
        usage: { questions: usedCount },
        unlocks: [],
        plans: [],
      },
      'GET /questions': { questions, nextCursor: null },
      'PUT /questions/*': answerQuestion,
      ...routes,
    },
  });
  const listSentQuestions = () =>
    app.requests.filter(({ route }) => route.startsWith('PUT /questions'));
  return { ...app, listSentQuestions };
}

async function askQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  await pressButton('Send question');
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('shows the remaining quota', async () => {
  await renderAskTab({ usedCount: 2 });

  expect(screen.getByText('3 of 5 questions left')).toBeOnTheScreen();
});

test('shows the answer with its window', async () => {
  await renderAskTab();

  await askQuestion('When should I change jobs?');

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  expect(screen.getByText('Feb – Jun 2027')).toBeOnTheScreen();
});

test('shows a stored answer in Hindi', async () => {
  await renderAskTab({ questions: [buildQuestion()], language: 'hi' });

  expect(screen.getByText(ANSWER.headline.hi)).toBeOnTheScreen();
});

test('sends a follow-up with its topic', async () => {
  const { listSentQuestions } = await renderAskTab({ questions: [buildQuestion()] });

  await pressButton('Which fields suit me?');

  expect(listSentQuestions()).toMatchObject([
    { body: { text: 'Which fields suit me?', topic: 'career' } },
  ]);
});

test('shows that a question is pending', async () => {
  await renderAskTab({ routes: { 'PUT /questions/*': () => new Promise(() => undefined) } });

  await askQuestion('Am I Manglik?');

  expect(screen.getByText('Reading the chart…')).toBeOnTheScreen();
});

test('retries a failed question under the same id', async () => {
  const reply = jest.fn(answerQuestion).mockImplementationOnce(failWithNetworkError);
  const { listSentQuestions } = await renderAskTab({ routes: { 'PUT /questions/*': reply } });
  await askQuestion('Am I Manglik?');

  await pressButton('Try again');

  const [firstRequest, secondRequest] = listSentQuestions();
  expect(secondRequest.route).toBe(firstRequest.route);
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

test('sends an unclear question again with the chosen topic', async () => {
  const { listSentQuestions } = await renderAskTab({
    routes: { 'PUT /questions/*': { outcome: 'needsTopic', topics: ['career', 'finance'] } },
  });
  await askQuestion('What about that thing?');

  await pressButton('Money');

  expect(listSentQuestions()[1].body).toMatchObject({
    text: 'What about that thing?',
    topic: 'finance',
  });
});

test('offers the helpline for a question that suggests self-harm', async () => {
  await renderAskTab({ routes: { 'PUT /questions/*': { outcome: 'refused', isSelfHarm: true } } });

  await askQuestion('I want to end my life');

  expect(screen.getByRole('button', { name: 'Call 14416' })).toBeOnTheScreen();
});

test('calls the helpline when no question is left', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderAskTab({ usedCount: 5 });

  await pressButton('Call 14416');

  expect(openUrl).toHaveBeenCalledWith('tel:14416');
});

test('shows no helpline while questions are left', async () => {
  await renderAskTab({ usedCount: 4 });

  expect(screen.queryByText(/Tele-MANAS/)).not.toBeOnTheScreen();
});

test('links a question on Nadi dosha to Kundli match', async () => {
  const { getPathname } = await renderAskTab({
    routes: { 'PUT /questions/*': { outcome: 'notCovered', subject: 'matchDosha' } },
  });
  await askQuestion('Do I have Nadi dosha?');

  await pressButton('Open Kundli match');

  expect(getPathname()).toBe('/match');
});

test('opens Plans and sends nothing when no question is left', async () => {
  const { getPathname, listSentQuestions } = await renderAskTab({ usedCount: 5 });

  await askQuestion('Am I Manglik?');

  expect(getPathname()).toBe('/plans');
  expect(listSentQuestions()).toEqual([]);
});

test('opens Plans when the server reports the limit', async () => {
  const error = { code: 'planLimitReached', feature: 'questions' };
  const { getPathname } = await renderAskTab({
    routes: { 'PUT /questions/*': () => createErrorResponse(402, error) },
  });

  await askQuestion('Am I Manglik?');

  expect(getPathname()).toBe('/plans');
});

test('keeps the typed text and sends nothing while offline', async () => {
  const { listSentQuestions } = await renderAskTab();
  act(() => onlineManager.setOnline(false));

  await askQuestion('Am I Manglik?');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Am I Manglik?');
  expect(listSentQuestions()).toEqual([]);
});

test('names the limit for a question that is too long', async () => {
  await renderAskTab();

  fireEvent.changeText(screen.getByLabelText('Your question'), 'a'.repeat(501));
  await advanceTime();

  expect(screen.getByText(/up to 500 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();
});

test('marks an answer that rests on earlier birth details', async () => {
  await renderAskTab({
    questions: [buildQuestion()],
    people: [{ ...ASHA, birthDetailsVersion: 2 }],
  });

  expect(screen.getByText('Based on earlier birth details')).toBeOnTheScreen();
});

test('shows the moment and the chart of a Prashna', async () => {
  await renderAskTab({ now: '2027-01-10T04:11:00Z' });
  await pressButton('Prashna', 'radio');

  await askQuestion('Will I get this job?');

  expect(screen.getByText('10 Jan 2027, 9:41 am')).toBeOnTheScreen();
  expect(screen.getByText('New Delhi')).toBeOnTheScreen();
  expect(screen.getByTestId('chart-label-ascendant', { hidden: true })).toBeOnTheScreen();
});
