import { useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';
import { BirthDateField } from './BirthDateField';
import { getAcceptedName, LatinNameField } from './LatinNameField';
import { NumerologyResult } from './NumerologyResult';

export function NumerologyScreen() {
  const { t } = useI18n();
  const [name, setName] = useState('');
  const [birthDate, setBirthDate] = useState<string | null>(null);
  const acceptedName = getAcceptedName(name);
  return (
    <Screen header={<StackHeader title={t('tools.numerology.title')} />}>
      <LatinNameField value={name} onChange={setName} />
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
