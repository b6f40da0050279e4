/** One storage row for each reading, so that any number of them open offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { components } from '@/lib/api/generated/schema';
import { ACCOUNT_KEY_PREFIX } from './account-store';

type Reading = components['schemas']['Reading'];

const KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}readings.v1.`;

function getDailyKey(personId: string): string {
  return `${KEY_PREFIX}daily.${personId}`;
}

async function readKey(key: string): Promise<Reading | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function readStoredReading(id: string): Promise<Reading | null> {
  return readKey(KEY_PREFIX + id);
}

export function readLatestDailyReading(personId: string): Promise<Reading | null> {
  return readKey(getDailyKey(personId));
}

export async function listStoredReadingIds(): Promise<Set<string>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return new Set(keys.map((key) => key.slice(KEY_PREFIX.length)));
}

export function storeReading(reading: Reading): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + reading.id, JSON.stringify(reading));
}

export function storeLatestDailyReading(reading: Reading): Promise<void> {
  return AsyncStorage.setItem(getDailyKey(reading.personId), JSON.stringify(reading));
}

export async function removeStoredReadings(personId: string): Promise<void> {
  for (const id of await listStoredReadingIds()) {
    const reading = await readStoredReading(id);
    if (reading?.personId === personId || reading?.partnerId === personId) {
      await AsyncStorage.removeItem(KEY_PREFIX + id);
    }
  }
}
