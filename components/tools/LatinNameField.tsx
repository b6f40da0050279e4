import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MAX_NAME_LENGTH } from '@/lib/people/person-form';

function isNameTooLong(text: string): boolean {
  return text.trim().length > MAX_NAME_LENGTH;
}

/** Returns the name to count, which is empty while the field shows an error. */
export function getAcceptedName(text: string): string {
  return isNameTooLong(text) ? '' : text.trim();
}

interface LatinNameFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function LatinNameField({ value, onChange }: LatinNameFieldProps) {
  const { t } = useI18n();
  return (
    <TextField
      label={t('tools.numerology.name')}
      hint={t('tools.numerology.nameHint')}
      error={
        isNameTooLong(value)
          ? t('tools.numerology.nameTooLong', { max: MAX_NAME_LENGTH })
          : undefined
      }
      value={value}
      onChangeText={onChange}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
