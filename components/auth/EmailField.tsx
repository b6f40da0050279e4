import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/lib/i18n/use-i18n';
import { parseEmail } from './auth-input';
import { useSignInState } from './sign-in-state';

export function useEmailField() {
  const { t } = useI18n();
  const [text, setText] = useState(() => useSignInState.getState().email);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmail(text);

  /** Returns the address and shares it with the next step; null, with an error shown, if invalid. */
  function submitEmail(): string | null {
    setHasSubmitted(true);
    if (email !== null) useSignInState.setState({ email, pendingCredential: null });
    return email;
  }

  const error = hasSubmitted && email === null ? t('auth.email.invalid') : undefined;
  return { text, email, submitEmail, fieldProps: { value: text, onChangeText: setText, error } };
}

export function EmailField(props: TextInputProps & { error?: string }) {
  const { t } = useI18n();
  return (
    <TextField
      label={t('auth.email.label')}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
