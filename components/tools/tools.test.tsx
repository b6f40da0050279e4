import { act, fireEvent, screen } from '@testing-library/react-native';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { FORMATTERS } from '@/lib/i18n/formatter';
import { deviceHeadingSensor } from '@/lib/services/heading-sensor';
import { clearAccountStores } from '@/lib/stores/account-store';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

// jest-expo has no mock of Android's light sensor, which the package's index imports.
jest.mock('expo-sensors', () => {
  const createSensor = () => ({ addListener: jest.fn(), setUpdateInterval: jest.fn() });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

async function pickValue(fieldName, value) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-time-input'), value);
  await advanceTime();
}

describe('the Vastu compass', () => {
  async function renderCompass(reading) {
    const unsubscribe = jest.fn();
    const subscribe = jest.fn(() => unsubscribe);
    await renderApp('/tools', { services: { headingSensor: { subscribe } } });
    await pressButton(/^Vastu compass/);
    const sendReading = (value) =>
      act(() => subscribe.mock.lastCall[0]({ needsCalibration: false, ...value }));
    if (reading) sendReading(reading);
    return { sendReading, unsubscribe };
  }

  test('names the zone faced', async () => {
    await renderCompass({ heading: 135 });
    expect(screen.getByLabelText('Compass, facing South-east')).toBeOnTheScreen();
  });

  test('passes through 0° on its way from 358° to 2°', async () => {
    const { sendReading } = await renderCompass({ heading: 358 });
    sendReading({ heading: 2 });
    expect(screen.getByText('0°')).toBeOnTheScreen();
  });

  test('checks a room against the zone faced when the check began', async () => {
    const { sendReading } = await renderCompass({ heading: 135 });
    await pressButton('Check a room');
    sendReading({ heading: 0 });
    await pressButton('Kitchen', 'radio');
    expect(screen.getByText('Ideal')).toBeOnTheScreen();
  });

  test('asks for calibration in a disturbed field', async () => {
    await renderCompass({ heading: 10, needsCalibration: true });
    expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();
  });

  test('is hidden with a message when no heading arrives', async () => {
    await renderCompass();
    await advanceTime(2000);
    expect(screen.getByText('This phone gives no compass reading')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Compass, facing/)).toBeNull();
  });

  test('stops the sensor when the screen closes', async () => {
    const { unsubscribe } = await renderCompass({ heading: 10 });
    await pressButton('Back');
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  test('reads the accelerometer in the convention of this platform', () => {
    const listener = jest.fn();
    deviceHeadingSensor.subscribe(listener);
    Accelerometer.addListener.mock.lastCall[0]({ x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1 });
    Magnetometer.addListener.mock.lastCall[0]({ x: -34, y: 0, z: -34 });
    expect(listener).toHaveBeenCalledWith({ heading: 90, needsCalibration: false });
  });
});

describe('baby names', () => {
  async function enterBirth(date, time, city) {
    await renderApp('/tools/names');
    await pressButton('Find from birth details');
    await pickValue(/^Date of birth/, date);
    await pickValue(/^Time of birth/, time);
    await pressButton(/^Birth city/);
    fireEvent.changeText(screen.getByLabelText(FORMATTERS.en.t('people.city.searchLabel')), city);
    await advanceTime();
    fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${city}`) })[0]);
    await advanceTime();
    await pressButton('Show names');
  }

  test('a birth time that the clocks repeated asks which time applied', async () => {
    await enterBirth('2024-11-03', '01:30', 'New York');
    expect(screen.getByText('Choose one of the two times.')).toBeOnTheScreen();
  });

  test('a syllable without names says so and offers the other syllables', async () => {
    await renderApp('/tools/names');
    await pressButton(/^Ardra/);
    await pressButton('Pada 3, ङ', 'radio');
    expect(screen.getByText(/^No name in our list starts with ङ/)).toBeOnTheScreen();
    expect(screen.getByText('Chhavi')).toBeOnTheScreen();
  });

  test('the shortlist is cleared with the account', async () => {
    await renderApp('/tools/names');
    await pressButton('Search', 'radio');
    await pressButton('Add Aadya to the shortlist');
    await act(clearAccountStores);
    await pressButton('Shortlist', 'radio');
    expect(screen.getByText('No names shortlisted yet')).toBeOnTheScreen();
  });
});

describe('numerology', () => {
  async function typeName(name) {
    await renderApp('/tools/numerology');
    fireEvent.changeText(screen.getByLabelText('Name in English letters'), name);
  }

  test('shows the sum of a name', async () => {
    await typeName('asha');
    expect(screen.getByText('1 + 3 + 5 + 1 = 10\n1 + 0 = 1')).toBeOnTheScreen();
  });

  test('asks for the Latin spelling of a Devanagari name', async () => {
    await typeName('आशा');
    expect(screen.getByText(/counted from English letters/)).toBeOnTheScreen();
  });

  test('names the limit for a name that is too long', async () => {
    await typeName('a'.repeat(81));
    expect(screen.getByText('A name can have up to 80 characters.')).toBeOnTheScreen();
  });
});
