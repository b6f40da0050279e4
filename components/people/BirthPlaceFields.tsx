import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { CityPickerSheet } from '@/components/places/CityPickerSheet';
import { PickerField } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { SwitchRow } from '@/components/ui/Toggles';
import type { City } from '@/lib/geo/city';
import { useI18n } from '@/lib/i18n/use-i18n';
import { formatPlaceName } from '@/lib/people/person';
import { createTownValues, toBirthPlace } from '@/lib/people/person-form';
import type { PersonFormState } from './use-person-form';

function ManualFields({ form: { values, getError, changeValues } }: { form: PersonFormState }) {
  const { t } = useI18n();

  // The default keyboard, because these values need °, N, E, a colon and a sign.
  function getFieldProps(field: 'placeName' | 'latitude' | 'longitude' | 'utcOffset') {
    return {
      value: values[field],
      error: getError(field),
      autoCorrect: false,
      onChangeText: (text: string) => changeValues({ [field]: text }),
    };
  }

  return (
    <>
      <TextField label={t('people.editor.placeName')} {...getFieldProps('placeName')} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            label={t('people.editor.latitude')}
            placeholder="26°55′N"
            {...getFieldProps('latitude')}
          />
        </View>
        <View className="flex-1">
          <TextField
            label={t('people.editor.longitude')}
            placeholder="75°47′E"
            {...getFieldProps('longitude')}
          />
        </View>
      </View>
      <TextField
        label={t('people.editor.offset')}
        hint={t('people.editor.offsetHint')}
        placeholder={t('people.editor.offsetPlaceholder')}
        {...getFieldProps('utcOffset')}
      />
    </>
  );
}

export function BirthPlaceFields({
  form,
  onSelectCity,
}: {
  form: PersonFormState;
  onSelectCity: (city: City) => void;
}) {
  const formatter = useI18n();
  const { t } = formatter;
  const { values, getError, changeValues } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectCity(city: City) {
    setIsPickerOpen(false);
    changeValues({ ...createTownValues(toBirthPlace(city)), chosenOffsetMinutes: null });
    onSelectCity(city);
  }

  function enterManually() {
    setIsPickerOpen(false);
    changeValues({ isManual: true });
  }

  return (
    <>
      <View>
        <PickerField
          label={t('people.editor.birthPlace')}
          placeholder={t('people.editor.choosePlace')}
          icon="location-outline"
          value={values.town && formatPlaceName(values.town, formatter)}
          error={getError('town')}
          onPress={openPicker}
        />
        <SwitchRow
          label={t('people.editor.manual')}
          description={t('people.editor.manualHint')}
          value={values.isManual}
          onChange={(isManual) => changeValues({ isManual })}
        />
      </View>
      {values.isManual && <ManualFields form={form} />}
      {isPickerOpen && (
        <CityPickerSheet
          title={t('people.editor.birthPlace')}
          noMatchAction={{ label: t('people.editor.manual'), onPress: enterManually }}
          onSelect={selectCity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
