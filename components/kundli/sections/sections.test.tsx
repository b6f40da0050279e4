import { fireEvent, screen } from '@testing-library/react-native';
import * as timing from '@/lib/jyotish/timing';
import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { pressButton, renderApp } from '@/test/render-app';

// The Moon moved from Capricorn to Aquarius on this day.
const UNTIMED = { ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' };
const CHILD = { ...ASHA, birthDate: '2020-05-01' };

function openSection(key, person = ASHA, options = {}) {
  return renderApp(`/kundli?section=${key}`, { people: [person], ...options });
}

describe('Dashas', () => {
  it('opens with the running period marked at all three levels', async () => {
    await openSection('dashas');
    expect(screen.getByText('Jupiter › Rahu › Mars')).toBeOnTheScreen();
    expect(screen.getAllByText('Now')).toHaveLength(3);
  });

  it('unfolds the earlier periods of the running mahadasha', async () => {
    await openSection('dashas');
    fireEvent.press(screen.getAllByRole('button', { name: /earlier periods/ })[0]);
    expect(screen.getByText('Feb 2011 – Mar 2013')).toBeOnTheScreen();
  });

  it('names the second mahadasha as the next for a birth that is taken at noon today', async () => {
    await openSection('dashas', { ...UNTIMED, birthDate: '2027-01-10' });
    // The Moon is in Shravana, whose lord is the Moon, and Mars follows it.
    expect(screen.getByText(/^Mars mahadasha begins/)).toBeOnTheScreen();
  });

  it('expands another mahadasha', async () => {
    await openSection('dashas');
    await pressButton('2027 – 2046');
    expect(screen.getByRole('button', { name: 'Feb 2027 – Feb 2030' })).toBeOnTheScreen();
  });

  it('switches to Ashtottari, which has no Ketu', async () => {
    await openSection('dashas');
    await pressButton('Ashtottari', 'radio');
    expect(screen.queryByText('Ketu')).toBeNull();
  });

  it('flags the dates and shows one level without a birth time', async () => {
    await openSection('dashas', UNTIMED);
    expect(screen.getByText(/can be off by up to \d+ years/)).toBeOnTheScreen();
    expect(screen.getAllByText('Now')).toHaveLength(1);
  });

  it('shows the first period for a birth later today', async () => {
    await openSection('dashas', { ...ASHA, birthDate: '2027-01-10', birthTime: '23:00' });
    expect(screen.getByText('Running now')).toBeOnTheScreen();
  });
});

it('summarises a house when it is opened', async () => {
  await openSection('houses');
  await pressButton(/Career and standing/);
  expect(screen.getByText(/With Gemini here/)).toBeOnTheScreen();
});

it.each(['houses', 'lalKitab'])('explains why %s needs a birth time', async (key) => {
  await openSection(key, UNTIMED);
  expect(screen.getByText('This needs a birth time')).toBeOnTheScreen();
});

it('opens the birth details from a section that needs a birth time', async () => {
  await openSection('houses', UNTIMED);
  await pressButton('Add the birth time');
  expect(screen.getByRole('heading', { name: 'Birth details' })).toBeOnTheScreen();
});

it('shows the chakras in Hindi', async () => {
  await openSection('chakras', ASHA, { language: 'hi' });
  expect(screen.getByText('चरण 4 · कुंभ राशि')).toBeOnTheScreen();
});

it('names the planets that form a yoga', async () => {
  await openSection('yogas');
  expect(screen.getByText('Formed by Sun and Mercury in the 11th house.')).toBeOnTheScreen();
});

describe('Sade Sati', () => {
  it('says where today falls', async () => {
    await openSection('sadeSati');
    expect(screen.getByText('Sade Sati: Setting phase')).toBeOnTheScreen();
  });

  it('can be read for either Moon sign of the day without a birth time', async () => {
    await openSection('sadeSati', UNTIMED);
    expect(screen.getByText('Not in Sade Sati')).toBeOnTheScreen();
    await pressButton('Aquarius', 'radio');
    expect(screen.getByText('Sade Sati: Setting phase')).toBeOnTheScreen();
  });
});

describe('Timing', () => {
  it('gives the reasons for the best window', async () => {
    await openSection('timing');
    expect(screen.getByText(/antardasha: /)).toBeOnTheScreen();
  });

  it('offers a child no marriage timing', async () => {
    await openSection('timing', CHILD);
    expect(screen.queryByRole('radio', { name: 'Marriage' })).toBeNull();
    expect(screen.getByText('Windows are counted from the age of 18.')).toBeOnTheScreen();
  });

  it('is calculated only once its tab is opened', async () => {
    const findWindows = jest.spyOn(timing, 'findTimingWindows');
    await openSection('dashas');
    expect(findWindows).not.toHaveBeenCalled();
    await pressButton('Timing', 'tab');
    expect(findWindows).toHaveBeenCalled();
  });
});

it('lists a change of mahadasha in the year ahead', async () => {
  await openSection('yearAhead');
  expect(screen.getByText('Saturn mahadasha begins')).toBeOnTheScreen();
});

it('shows a Lal Kitab debt with its cause', async () => {
  await openSection('lalKitab');
  expect(screen.getByText('Shown by Sun in the 11th house')).toBeOnTheScreen();
});

it('shows the numerology of the person', async () => {
  await openSection('numerology');
  expect(screen.getAllByText(/Mulank/).length).toBeGreaterThan(0);
});

describe('the Western wheel', () => {
  it('shows tropical signs', async () => {
    await openSection('charts');
    await pressButton('Western', 'radio');
    expect(screen.getByRole('img', { name: /Western chart wheel: Sun in Leo/ })).toBeOnTheScreen();
  });

  it('says so where Placidus is undefined', async () => {
    await openSection('charts', { ...ASHA, lat: 69.65 });
    await pressButton('Western', 'radio');
    expect(screen.getByText(/Placidus houses are undefined/)).toBeOnTheScreen();
  });
});

describe('Numerology', () => {
  it('takes an English spelling for a name in Devanagari', async () => {
    await openSection('numerology', { ...ASHA, name: 'आशा' });
    fireEvent.changeText(screen.getByLabelText('Name in English letters'), 'Asha');
    // Chaldean values: 1 + 3 + 5 + 1 = 10.
    expect(screen.getByText('Name number 1')).toBeOnTheScreen();
  });
});
