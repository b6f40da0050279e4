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
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await renderSignedOut({ 'POST /auth/email/start': waitForAbort });
  await submitEmail();
  await advanceTime(14_000);
  expect(screen.queryByText('Try again')).toBeNull();
  await advanceTime(1_500);
  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  const { services } = await renderApp('/kundli', {
    routes: { 'GET /people': () => createErrorResponse(401, { code: 'unauthenticated' }) },
  });
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBeNull();
});

test('a network failure keeps the session', async () => {
  const { services } = await renderApp('/kundli', {
    routes: { 'GET /people': failWithNetworkError },
  });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBe('test-token');
});
