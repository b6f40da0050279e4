import { format } from 'date-fns/format';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import { EARLIEST_BIRTH_DATE } from '@/lib/people/person-form';

interface BirthDateFieldProps {
  value: string | null;
  /** Where the picker starts; today by default. */
  initialValue?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function BirthDateField({ initialValue, ...fieldProps }: BirthDateFieldProps) {
  const { t } = useI18n();
  const today = format(useNow(), 'yyyy-MM-dd');
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      label={t('people.editor.birthDate')}
      initialValue={initialValue ?? today}
      minimumDate={EARLIEST_BIRTH_DATE}
      maximumDate={today}
      startsOnYear={initialValue !== undefined}
    />
  );
}
