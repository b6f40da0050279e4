import { useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MAX_NAME_LENGTH } from '@/lib/people/person-form';
import { BirthDateField } from './BirthDateField';
import { NumerologyResult } from './NumerologyResult';

export function NumerologyScreen() {
  const { t } = useI18n();
  const [name, setName] = useState('');
  const [birthDate, setBirthDate] = useState<string | null>(null);
  const isNameTooLong = name.trim().length > MAX_NAME_LENGTH;
  const acceptedName = isNameTooLong ? '' : name.trim();
  return (
    <Screen header={<StackHeader title={t('tools.numerology.title')} />}>
      <TextField
        label={t('tools.numerology.name')}
        hint={t('tools.numerology.nameHint')}
        error={
          isNameTooLong ? t('tools.numerology.nameTooLong', { max: MAX_NAME_LENGTH }) : undefined
        }
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <BirthDateField value={birthDate} initialValue="1995-01-01" onChange={setBirthDate} />
      {acceptedName === '' && birthDate === null ? (
        <EmptyState
          icon="calculator-outline"
          title={t('tools.numerology.empty.title')}
          message={t('tools.numerology.empty.message')}
        />
      ) : (
        <NumerologyResult name={acceptedName} birthDate={birthDate} />
      )}
    </Screen>
  );
}
