import { DEFAULT_CITY, type City } from '@/lib/geo/city';
import { createAccountStore } from './account-store';

/** The whole city is stored, so that start-up never loads the city table. */
export const useHomeCityStore = createAccountStore<{ city: City | null }>('homeCity', 1, {
  city: null,
});

export function useHomeCity(): City {
  return useHomeCityStore((state) => state.city) ?? DEFAULT_CITY;
}

export function setHomeCity(city: City) {
  useHomeCityStore.setState({ city });
}
