import * as Location from 'expo-location';
import { locateNearestCity } from './device-location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const JAIPUR_POSITION = { coords: { latitude: 26.9196, longitude: 75.7878 } };

test('a recent position names the city without waiting for a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(JAIPUR_POSITION);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  expect(await locateNearestCity()).toMatchObject({ name: 'Jaipur' });
});

test('without a recent position, a new fix names the city', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(JAIPUR_POSITION);
  expect(await locateNearestCity()).toMatchObject({ name: 'Jaipur' });
});
