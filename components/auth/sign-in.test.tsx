import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, failWithNetworkError } from '@/test/fake-api';
import { createMemoryTokenStore } from '@/test/fake-services';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { useSignInState } from './sign-in-state';

function renderSignedOut(routes = {}) {
  useSignInState.setState(useSignInState.getInitialState());
  return renderApp('/', {
    people: [],
    services: { tokenStore: createMemoryTokenStore(null) },
    routes: {
      'POST /auth/email/start': {},
      'POST /auth/email/verify': { token: 'new-token' },
      ...routes,
    },
  });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

async function submitEmail(email = 'asha@example.com') {
  await pressButton('Continue with email');
  await pressButton('I am 18 or older, and I agree');
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
  await advanceTime();
}

test('a correct code stores the token and opens Profile Setup', async () => {
  const { services } = await renderSignedOut();
  await submitEmail();
  await enterCode('123 456');
  expect(await services.tokenStore.read()).toBe('new-token');
  expect(await screen.findByText('Your birth details')).toBeOnTheScreen();
});

test('saying "under 18" leaves no way to continue', async () => {
  await renderSignedOut();
  await pressButton('Continue with email');
  await pressButton('I am under 18');
  expect(screen.getByText('Come back when you are 18')).toBeOnTheScreen();
  expect(screen.queryByText('I am 18 or older, and I agree')).toBeNull();
});

test('an incomplete address is reported and not sent', async () => {
  const { requests } = await renderSignedOut();
  await submitEmail('asha@example');
  expect(screen.getByText(/Enter a full address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  ['codeIncorrect', /not right/],
  ['codeExpired', /has expired/],
  ['codeLocked', /Too many wrong tries/],
])('the error %s is explained beside the code', async (code, expectedMessage) => {
  await renderSignedOut({ 'POST /auth/email/verify': () => createErrorResponse(422, { code }) });
  await submitEmail();
  await enterCode('000000');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the countdown survives leaving the code screen', async () => {
  const { requests } = await renderSignedOut();
  await submitEmail();
  await advanceTime(20_000);
  await pressButton('Back');
  await pressButton('Send code');
  expect(screen.getByRole('button', { name: /Resend code in 3\d s/ })).toBeDisabled();
  expect(requests).toHaveLength(1);
});

test('a request without a reply times out after 15 seconds and offers a retry', async () => {
  await renderSignedOut({ 'POST /auth/email/start': waitForAbort });
  await submitEmail();
  await advanceTime(14_000);
  expect(screen.queryByText('Try again')).toBeNull();
  await advanceTime(1_500);
  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('a code that was mailed without a reply can still be entered', async () => {
  await renderSignedOut({
    'POST /auth/email/start': () =>
      createErrorResponse(429, { code: 'rateLimited', retryAfterSeconds: 40 }),
  });
  await submitEmail();
  expect(screen.getByRole('button', { name: /Resend code in (39|40) s/ })).toBeDisabled();
});

test('the hourly limit on codes is reported with its wait', async () => {
  await renderSignedOut({
    'POST /auth/email/start': () =>
      createErrorResponse(429, { code: 'rateLimited', retryAfterSeconds: 1200 }),
  });
  await submitEmail();
  expect(screen.getByText(/Wait 20 minutes/)).toBeOnTheScreen();
});

test('the return key sends no second request while one is pending', async () => {
  const { requests } = await renderSignedOut({
    'POST /auth/email/start': () => new Promise(() => {}),
  });
  await submitEmail();
  fireEvent(screen.getByLabelText('Email address'), 'submitEditing');
  await advanceTime();
  expect(requests).toHaveLength(1);
});

test.each([
  ['a rejected code', '000000'],
  ['a partly typed code', '12'],
])('a code pasted after %s replaces it', async (_description, typedCode) => {
  const { requests } = await renderSignedOut({
    'POST /auth/email/verify': () => createErrorResponse(422, { code: 'codeIncorrect' }),
  });
  await submitEmail();
  await enterCode(typedCode);
  await enterCode(`${typedCode}123 456`);
  expect(requests.at(-1).body.code).toBe('123456');
});

test('a 401 returns to sign-in', async () => {
  const { services } = await renderApp('/kundli', {
    routes: { 'GET /people': () => createErrorResponse(401, { code: 'unauthenticated' }) },
  });
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBeNull();
});

test('a connection that drops during the body is a network failure', async () => {
  const response = new Response('{"people":', { headers: { 'Content-Type': 'application/json' } });
  response.text = async () => failWithNetworkError();
  await renderApp('/kundli', { routes: { 'GET /people': () => response } });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a body that stalls times out after 15 seconds', async () => {
  function createStalledResponse({ signal }) {
    const response = new Response('', { headers: { 'Content-Type': 'application/json' } });
    response.text = () => waitForAbort({ signal });
    return response;
  }
  await renderApp('/kundli', { routes: { 'GET /people': createStalledResponse } });
  await advanceTime(15_000);
  expect(screen.getByText(/No answer came within 15 seconds/)).toBeOnTheScreen();
});

test('a network failure keeps the session', async () => {
  const { services } = await renderApp('/kundli', {
    routes: { 'GET /people': failWithNetworkError },
  });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBe('test-token');
});
