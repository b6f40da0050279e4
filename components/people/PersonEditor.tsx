import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { openPlansIfBlocked } from '@/components/billing/open-plans';
import { StackHeader } from '@/components/navigation/Headers';
import { LanguageControl } from '@/components/settings/LanguageControl';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { ErrorBanner } from '@/components/ui/States';
import { useSavePerson, type Person } from '@/lib/api/people';
import type { City } from '@/lib/geo/city';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createFormValues } from '@/lib/people/person-form';
import { resetChartStyle } from '@/lib/stores/chart-style';
import { setHomeCity, useHomeCityStore } from '@/lib/stores/home-city';
import { DiscardGuard } from './DiscardGuard';
import { PersonFields } from './PersonFields';
import { usePersonForm } from './use-person-form';
import { useAccountHolder } from './use-selected-person';

/** These are in view at the top of the form, and the other fields at its end. */
const TOP_FIELDS = ['name', 'gender', 'birthDate', 'birthTime'];

interface PersonEditorProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** Absent for a new person. */
  person?: Person;
  isSelf: boolean;
  onSaved: (person: Person) => void;
}

export function PersonEditor({
  title,
  subtitle,
  saveLabel,
  person,
  isSelf,
  onSaved,
}: PersonEditorProps) {
  const { t } = useI18n();
  const form = usePersonForm(createFormValues(person, useAccountHolder()?.chartStyle), isSelf);
  const savePerson = useSavePerson();
  // The id outlives a failed attempt, so a retry cannot create the person twice.
  const [id] = useState(() => person?.id ?? randomUUID());
  const [birthCity, setBirthCity] = useState<City | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  const finishEditing = useEffectEvent((savedPerson: Person) => {
    if (isSelf && birthCity && !useHomeCityStore.getState().city) setHomeCity(birthCity);
    if (savedPerson.chartStyle !== person?.chartStyle) resetChartStyle(savedPerson);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onSaved(savedPerson);
  });

  // An effect, so that the discard guard is off before `onSaved` navigates.
  useEffect(() => {
    if (savePerson.data) finishEditing(savePerson.data);
  }, [savePerson.data]);

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit(
      (input) =>
        savePerson.mutate({ id, input }, { onError: (error) => openPlansIfBlocked(error) }),
      (errors) => {
        if (TOP_FIELDS.some((field) => field in errors)) scrollViewRef.current?.scrollTo({ y: 0 });
        else scrollViewRef.current?.scrollToEnd();
      },
    )();
  }

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} />}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {form.hasErrors && <Banner tone="error" message={t('people.editor.hasErrors')} />}
          <ErrorBanner error={savePerson.error} onRetry={submitForm} />
          <Button label={saveLabel} isBusy={savePerson.isPending} onPress={submitForm} />
        </>
      }
    >
      <PersonFields form={form} onSelectCity={setBirthCity} />
      {isSelf && (
        <Field label={t('common.language')}>
          <LanguageControl />
        </Field>
      )}
      <DiscardGuard hasUnsavedInput={form.isDirty && !savePerson.isSuccess} />
    </Screen>
  );
}
