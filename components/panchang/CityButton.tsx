import { useState } from 'react';
import { CityPickerSheet } from '@/components/places/CityPickerSheet';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { City } from '@/lib/geo/city';
import { formatCityLabel } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { setHomeCity, useHomeCity } from '@/lib/stores/home-city';

/** Names the home city, and opens the picker that changes it. */
export function CityButton() {
  const { t, language } = useI18n();
  const cityLabel = formatCityLabel(useHomeCity(), language);
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city: City) {
    setIsOpen(false);
    setHomeCity(city);
  }

  return (
    <>
      <Touchable
        aria-label={t('panchang.changeCity', { city: cityLabel })}
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="max-w-full flex-row items-center gap-1 self-start"
      >
        <Icon name="location-outline" size={15} color="primary" />
        <Caption weight="semibold" color="primary" numberOfLines={1} className="shrink">
          {cityLabel}
        </Caption>
        <Icon name="chevron-down" size={14} color="primary" />
      </Touchable>
      {isOpen && (
        <CityPickerSheet
          title={t('panchang.chooseCity')}
          canUseDeviceLocation
          onSelect={selectCity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
