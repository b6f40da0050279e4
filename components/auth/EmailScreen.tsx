import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { useSendEmailCode } from '@/lib/api/auth';
import { useI18n } from '@/lib/i18n/use-i18n';
import { parseEmail } from './auth-input';
import { AuthScreen } from './AuthScreen';
import { isResendCountdownRunning, startResendCountdown, useSignInState } from './sign-in-state';

export function EmailScreen() {
  const { t } = useI18n();
  const sendCode = useSendEmailCode();
  const [text, setText] = useState(() => useSignInState.getState().email);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmail(text);

  function submitEmail() {
    setHasSubmitted(true);
    if (email === null) return;
    useSignInState.setState({ email });
    // The code that was sent within the last minute still works.
    if (isResendCountdownRunning(email)) return router.push('/sign-in/code');
    sendCode.mutate(email, {
      onSuccess: () => {
        startResendCountdown(email);
        router.push('/sign-in/code');
      },
    });
  }

  return (
    <AuthScreen
      icon="mail-outline"
      title={t('auth.email.title')}
      message={t('auth.email.message')}
      footer={
        <Button label={t('auth.email.submit')} isBusy={sendCode.isPending} onPress={submitEmail} />
      }
    >
      <TextField
        label={t('auth.email.label')}
        placeholder="name@example.com"
        error={hasSubmitted && email === null ? t('auth.email.invalid') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
      />
      <ErrorBanner error={sendCode.error} onRetry={submitEmail} />
    </AuthScreen>
  );
}
