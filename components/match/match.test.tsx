import { act, fireEvent, screen } from '@testing-library/react-native';
import { PEOPLE_QUERY_KEY } from '@/lib/api/people';
import { queryClient } from '@/lib/api/query-client';
import { clearAccountStores } from '@/lib/stores/account-store';
import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const CHILD = { ...ROHAN, id: 'child', name: 'Kabir Verma', birthDate: '2015-06-01' };
const RESULT_URL = `/match/result?bride=${ASHA.id}&groom=${ROHAN.id}`;

test('the account holder and the only other adult start on their sides', async () => {
  await renderApp('/match', { people: [ASHA, ROHAN, CHILD] });
  expect(screen.getByRole('button', { name: /^Bride: Asha Verma/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Groom: Rohan Mehta/ })).toBeOnTheScreen();
});

test('choosing the person on the other side swaps the sides', async () => {
  await renderApp('/match', { people: [ASHA, ROHAN] });
  await pressButton(/^Bride:/);
  fireEvent.press(screen.getAllByText('Rohan Mehta').at(-1));
  expect(screen.getByRole('button', { name: /^Groom: Asha Verma/ })).toBeOnTheScreen();
});

test('the picker does not offer a child', async () => {
  await renderApp('/match', { people: [ASHA, CHILD] });
  await pressButton('Choose the groom');
  expect(screen.getByText('Matching is for adults only')).toBeOnTheScreen();
  expect(screen.queryByText(CHILD.name)).toBeNull();
});

test('an open picker hides the screen behind it from screen readers', async () => {
  await renderApp('/match', { people: [ASHA, ROHAN] });
  await pressButton(/^Bride:/);
  expect(screen.queryByRole('button', { name: /^Groom:/ })).toBeNull();
});

test('a child who is added from the picker takes no side, and the screen says why', async () => {
  await renderApp('/match');
  await pressButton('Choose the groom');
  act(() => void queryClient.setQueryData(PEOPLE_QUERY_KEY, [ASHA, CHILD]));
  await pressButton('Close');
  expect(screen.getByText(/^Kabir Verma is saved, but is under 18/)).toBeOnTheScreen();
});

test.each([
  ['a child', CHILD.id],
  ['the same person twice', ASHA.id],
  ['a deleted person', ROHAN.id],
])('a link to a match with %s shows no score', async (_case, groomId) => {
  await renderApp(`/match/result?bride=${ASHA.id}&groom=${groomId}`, { people: [ASHA, CHILD] });
  expect(screen.getByText('This match is not available')).toBeOnTheScreen();
});

test('a koota opens to the two values and the reason', async () => {
  await renderApp(RESULT_URL, { people: [ASHA, ROHAN] });
  await pressButton(/^Nadi/);
  expect(screen.getByText(/Both have Madhya nadi/)).toBeOnTheScreen();
});

test('an unknown birth time shows a range of totals', async () => {
  await renderApp(RESULT_URL, { people: [{ ...ASHA, ...UNKNOWN_TIME }, ROHAN] });
  expect(screen.getByLabelText(/^[\d.]+–[\d.]+ out of 36$/)).toBeOnTheScreen();
});

test('the shared PDF keeps markup in a name as text', async () => {
  const { services } = await renderApp(RESULT_URL, {
    people: [ASHA, { ...ROHAN, name: '<b>Rohan</b>' }],
  });
  await pressButton('Download PDF');
  const [{ html }] = services.pdfSharer.share.mock.lastCall;
  expect(html).toContain('&#60;b&#62;Rohan');
  expect(html).not.toContain('<b>Rohan');
});

describe('a match that was opened', () => {
  beforeEach(async () => {
    await renderApp('/match', { people: [ASHA, ROHAN] });
    await pressButton('See the match');
    await pressButton('Back');
  });

  test('is listed as recent', () => {
    expect(screen.getByText('Asha and Rohan')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await pressButton('Remove Asha and Rohan from recent matches');
    expect(screen.queryByText('Asha and Rohan')).toBeNull();
  });

  test('is no longer listed once one of the two is deleted', async () => {
    act(() => void queryClient.setQueryData(PEOPLE_QUERY_KEY, [ASHA]));
    await advanceTime();
    expect(screen.queryByText('Asha and Rohan')).toBeNull();
  });

  test('is cleared with the account', async () => {
    await act(clearAccountStores);
    expect(screen.queryByText('Asha and Rohan')).toBeNull();
  });
});
