import { useI18n } from '@/lib/i18n/use-i18n';
import { isValidPassword } from './auth-input';
import { PasswordField } from './PasswordField';

interface NewPasswordFieldProps {
  value: string;
  /** The length error shows only after the first attempt to submit. */
  hasSubmitted: boolean;
  onChange: (password: string) => void;
  onSubmit: () => void;
}

export function NewPasswordField({ hasSubmitted, ...props }: NewPasswordFieldProps) {
  const { t } = useI18n();
  const error =
    hasSubmitted && !isValidPassword(props.value) ? t('account.password.length') : undefined;
  return <PasswordField isNew label={t('account.password.newLabel')} error={error} {...props} />;
}
