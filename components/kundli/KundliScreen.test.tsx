import { fireEvent, screen } from '@testing-library/react-native';
import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

test('each house is described for screen readers', async () => {
  await renderApp('/kundli');
  expect(screen.getByLabelText('5th house, Capricorn, Saturn 20°52′')).toBeOnTheScreen();
});

test('a screen reader can open a house', async () => {
  await renderApp('/kundli');
  fireEvent(screen.getByLabelText(/^7th house, Pisces/), 'accessibilityAction');
  await advanceTime();
  expect(screen.getByText('Jupiter, in the 12th house')).toBeOnTheScreen();
});

test('a Chalit house names the sign of a planet that shifted into it', async () => {
  await renderApp('/kundli');
  await pressButton('Chalit', 'radio');
  fireEvent(screen.getByLabelText(/^12th house, Leo, Sun/), 'accessibilityAction');
  await advanceTime();
  expect(screen.getByText(/^Cancer 27°5/)).toBeOnTheScreen();
});

test('the Moon chart starts at the sign of the Moon', async () => {
  await renderApp('/kundli');
  await pressButton('Moon', 'radio');
  expect(screen.getByLabelText(/^1st house, Aquarius, Moon/)).toBeOnTheScreen();
});

test('the South style names the signs', async () => {
  await renderApp('/kundli');
  await pressButton('South', 'radio');
  expect(screen.getByText('Sagittarius', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the transit switch adds the planets of today', async () => {
  await renderApp('/kundli', { now: '2027-01-10T04:00:00Z' });
  fireEvent(screen.getByLabelText('Show today’s transits'), 'valueChange', true);
  expect(screen.getByLabelText(/^7th house, Pisces.*Saturn today/)).toBeOnTheScreen();
});

test('without a birth time there is no Chalit chart', async () => {
  await renderApp('/kundli', { people: [{ ...ASHA, ...UNKNOWN_TIME }] });
  expect(screen.queryByRole('radio', { name: 'Chalit' })).toBeNull();
});

test('without a birth time, a nakshatra that changes that day shows both values', async () => {
  await renderApp('/kundli', { people: [{ ...ASHA, ...UNKNOWN_TIME }] });
  expect(screen.getByText('Dhanishtha or Shatabhisha')).toBeOnTheScreen();
});

test('the method sheet gives the instant in UTC', async () => {
  await renderApp('/kundli');
  await pressButton(/How this was calculated/);
  expect(screen.getByText('14 Aug 1992, 03:50:00 UTC')).toBeOnTheScreen();
});

test('a planet opens its sheet in Hindi', async () => {
  await renderApp('/kundli?section=planets', { language: 'hi' });
  await pressButton(/मकर 20°52′/);
  expect(screen.getByText('मकर में शनि')).toBeOnTheScreen();
});

test('the person switcher shows another chart', async () => {
  await renderApp('/kundli', { people: [ASHA, ROHAN] });
  await pressButton(/Asha Verma/);
  await pressButton(/Rohan Mehta/);
  expect(screen.getByText('14 Mar 1990 · 5:45 pm · Pune')).toBeOnTheScreen();
});

test('a failed PDF offers a retry', async () => {
  const pdfSharer = { share: () => Promise.reject(new Error('disk full')), clear() {} };
  await renderApp('/kundli', { services: { pdfSharer } });
  await pressButton('Download PDF');
  expect(screen.getByText('The PDF could not be made')).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await renderApp(`/people/${ASHA.id}`);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Asha Sharma');
  await advanceTime();
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
