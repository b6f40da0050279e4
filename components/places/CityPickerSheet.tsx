import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard, Linking, type TextInput } from 'react-native';
import { Banner, type Action } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import type { City } from '@/lib/geo/city';
import { searchCities } from '@/lib/geo/city-search';
import { formatCityName, formatCityRegion } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { locateNearestCity } from '@/lib/services/device-location';

const RESULT_LIMIT = 12;
const MAX_QUERY_LENGTH = 80;

interface CityPickerSheetProps {
  title: string;
  canUseDeviceLocation?: boolean;
  /** Offered when nothing matches the query. */
  noMatchAction?: Action;
  onSelect: (city: City) => void;
  onClose: () => void;
}

function DeviceLocationButton({ onSelect }: Pick<CityPickerSheetProps, 'onSelect'>) {
  const { t } = useI18n();
  const location = useMutation({ mutationFn: locateNearestCity });

  function locateCity() {
    location.mutate(undefined, {
      onSuccess: (result) => result !== 'permissionDenied' && onSelect(result),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('people.city.useLocation')}
        isBusy={location.isPending}
        onPress={locateCity}
      />
      {location.data === 'permissionDenied' && (
        <Banner
          tone="notice"
          message={t('people.city.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {location.isError && <Banner tone="notice" message={t('people.city.locationFailed')} />}
    </>
  );
}

export function CityPickerSheet({
  title,
  canUseDeviceLocation,
  noMatchAction,
  onSelect,
  onClose,
}: CityPickerSheetProps) {
  const { t, language } = useI18n();
  const [query, setQuery] = useState('');
  const inputRef = useRef<TextInput>(null);
  const deferredQuery = useDeferredValue(query.trim());
  const cities = useMemo(
    () => (deferredQuery ? searchCities(deferredQuery, RESULT_LIMIT) : []),
    [deferredQuery],
  );

  // Focusing scrolls to the field, so it waits until the open sheet is drawn. With reduced motion,
  // `onOpen` comes one frame before that.
  function focusInput() {
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function selectCity(city: City) {
    Keyboard.dismiss();
    onSelect(city);
  }

  return (
    <Sheet title={title} isFullHeight onOpen={focusInput} onClose={onClose}>
      <TextField
        ref={inputRef}
        label={t('people.city.searchLabel')}
        placeholder={t('people.city.searchPlaceholder')}
        hint={t('people.city.searchHint')}
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {canUseDeviceLocation && !deferredQuery && <DeviceLocationButton onSelect={selectCity} />}
      {cities.length > 0 && (
        <ListCard>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              title={formatCityName(city, language)}
              subtitle={formatCityRegion(city, language)}
              leading={<Icon name="location-outline" color="primary" />}
              trailing={null}
              onPress={() => selectCity(city)}
            />
          ))}
        </ListCard>
      )}
      {deferredQuery !== '' && cities.length === 0 && (
        <EmptyState
          icon="map-outline"
          title={t('people.city.noMatchTitle')}
          message={t('people.city.noMatchMessage')}
          action={noMatchAction}
        />
      )}
    </Sheet>
  );
}
