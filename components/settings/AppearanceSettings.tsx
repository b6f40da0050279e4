import { useState } from 'react';
import { CityPickerSheet } from '@/components/places/CityPickerSheet';
import { Card } from '@/components/ui/Card';
import { Field, PickerField } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatCityLabel } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { setHomeCity, useHomeCity } from '@/lib/stores/home-city';
import { useSettings } from '@/lib/stores/settings';
import { LanguageControl } from './LanguageControl';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSettings() {
  const { t, language } = useI18n();
  const theme = useSettings((settings) => settings.theme);
  const homeCity = useHomeCity();
  const [isPickingCity, setIsPickingCity] = useState(false);
  return (
    <Card className="gap-3">
      <Field label={t('common.language')}>
        <LanguageControl />
      </Field>
      <Field label={t('settings.theme.label')}>
        <SegmentedControl
          label={t('settings.theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => useSettings.setState({ theme: value })}
        />
      </Field>
      <PickerField
        label={t('settings.homeCity')}
        hint={t('settings.homeCityHint')}
        icon="location-outline"
        value={formatCityLabel(homeCity, language)}
        placeholder={t('people.editor.choosePlace')}
        onPress={() => setIsPickingCity(true)}
      />
      {isPickingCity && (
        <CityPickerSheet
          title={t('settings.homeCity')}
          canUseDeviceLocation
          onSelect={(city) => {
            setHomeCity(city);
            setIsPickingCity(false);
          }}
          onClose={() => setIsPickingCity(false)}
        />
      )}
    </Card>
  );
}
