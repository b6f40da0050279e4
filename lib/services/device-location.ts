import * as Location from 'expo-location';
import type { City } from '@/lib/geo/city';
import { findNearestCity } from '@/lib/geo/city-search';

/** Returns the listed city nearest to the phone. The coordinates never leave this function. */
export async function locateNearestCity(): Promise<City | 'permissionDenied'> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'permissionDenied';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return findNearestCity(coords);
}
