import { format } from 'date-fns/format';
import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { SwitchRow } from '@/components/ui/Toggles';
import type { City } from '@/lib/geo/city';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import { EARLIEST_BIRTH_DATE } from '@/lib/people/person-form';
import { BirthPlaceFields } from './BirthPlaceFields';
import { ClockField } from './ClockField';
import type { PersonFormState } from './use-person-form';

const GENDERS = ['female', 'male', 'other'] as const;
const CHART_STYLES = ['north', 'south'] as const;

export function PersonFields({
  form,
  onSelectCity,
}: {
  form: PersonFormState;
  onSelectCity: (city: City) => void;
}) {
  const { t } = useI18n();
  const { values, getError, changeValues } = form;
  const today = format(useNow(), 'yyyy-MM-dd');
  return (
    <>
      <TextField
        label={t('people.editor.name')}
        value={values.name}
        error={getError('name')}
        onChangeText={(name) => changeValues({ name })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('people.editor.gender')} error={getError('gender')}>
        <SegmentedControl
          label={t('people.editor.gender')}
          options={GENDERS.map((value) => ({ value, label: t(`people.genders.${value}`) }))}
          value={values.gender}
          onChange={(gender) => changeValues({ gender })}
        />
      </Field>
      <DateTimeField
        mode="date"
        label={t('people.editor.birthDate')}
        value={values.birthDate}
        error={getError('birthDate')}
        initialValue="1995-01-01"
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
        startsOnYear
        onChange={(birthDate) => changeValues({ birthDate, chosenOffsetMinutes: null })}
      />
      <View>
        {!values.isTimeUnknown && (
          <DateTimeField
            mode="time"
            label={t('people.editor.birthTime')}
            value={values.birthTime}
            error={getError('birthTime')}
            initialValue="12:00"
            onChange={(birthTime) => changeValues({ birthTime, chosenOffsetMinutes: null })}
          />
        )}
        <SwitchRow
          label={t('people.editor.timeUnknown')}
          description={values.isTimeUnknown ? t('people.editor.timeUnknownHint') : undefined}
          value={values.isTimeUnknown}
          onChange={(isTimeUnknown) => changeValues({ isTimeUnknown })}
        />
      </View>
      <BirthPlaceFields form={form} onSelectCity={onSelectCity} />
      <ClockField form={form} />
      <Field label={t('people.editor.chartStyle')}>
        <SegmentedControl
          label={t('people.editor.chartStyle')}
          options={CHART_STYLES.map((value) => ({
            value,
            label: t(`people.editor.${value}Style`),
          }))}
          value={values.chartStyle}
          onChange={(chartStyle) => changeValues({ chartStyle })}
        />
      </Field>
    </>
  );
}
