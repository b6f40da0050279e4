import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/lib/i18n/use-i18n';

interface PasswordFieldProps {
  label: string;
  value: string;
  error?: string;
  isNew?: boolean;
  onChange: (password: string) => void;
  onSubmit: () => void;
}

export function PasswordField({
  label,
  value,
  error,
  isNew = false,
  onChange,
  onSubmit,
}: PasswordFieldProps) {
  const { t } = useI18n();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      hint={isNew ? t('account.password.length') : undefined}
      error={error}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          isPlain
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="mutedForeground"
          label={t(isVisible ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-2.5"
        />
      }
    />
  );
}
