import { useEffect } from 'react';
import { useUpdateUser, useUser } from '@/lib/api/account';
import { getCityById } from '@/lib/geo/city-search';
import { useI18n } from '@/lib/i18n/use-i18n';
import { setHomeCity, useHomeCityStore } from '@/lib/stores/home-city';

/**
 * Language and home city change on the phone at once, offline too. This sends a difference to the
 * server after each fetch of the account, and gives a new phone the account's home city.
 */
export function usePreferenceSync() {
  const { data: user, dataUpdatedAt } = useUser();
  const { mutate: updateUser } = useUpdateUser();
  const { language } = useI18n();
  const homeCityId = useHomeCityStore((state) => state.city?.id);

  useEffect(() => {
    if (!user) return;
    if (homeCityId === undefined && user.homeCityId) {
      const city = getCityById(user.homeCityId);
      if (city) setHomeCity(city);
    }
    const hasCityChanged = homeCityId !== undefined && homeCityId !== user.homeCityId;
    if (hasCityChanged || language !== user.language) updateUser({ language, homeCityId });
  }, [user, dataUpdatedAt, language, homeCityId, updateUser]);
}
