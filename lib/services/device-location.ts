import * as Location from 'expo-location';
import type { City } from '@/lib/geo/city';
import { findNearestCity } from '@/lib/geo/city-search';

const MAX_POSITION_AGE_MS = 30 * 60_000;

/** Returns the listed city nearest to the phone. The coordinates never leave this function. */
export async function locateNearestCity(): Promise<City | 'permissionDenied'> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'permissionDenied';
  // A new fix can take many seconds indoors, and a recent one is enough to name the city.
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return findNearestCity(coords);
}
