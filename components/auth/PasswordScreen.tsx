import { router } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { useSignIn } from '@/lib/api/auth';
import { useI18n } from '@/lib/i18n/use-i18n';
import { AuthScreen } from './AuthScreen';
import { EmailField, useEmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useResendSecondsLeft } from './sign-in-state';
import { useCodeRequest } from './use-code-request';

export function PasswordScreen() {
  const { t } = useI18n();
  const signIn = useSignIn();
  const reset = useCodeRequest('reset');
  const { email, submitEmail, fieldProps } = useEmailField();
  const [password, setPassword] = useState('');
  const secondsLeft = useResendSecondsLeft(email ?? '');

  function submitPassword() {
    if (signIn.isPending) return;
    const validEmail = submitEmail();
    if (validEmail && password) signIn.mutate({ method: 'password', email: validEmail, password });
  }

  function resetPassword() {
    signIn.reset();
    const validEmail = submitEmail();
    if (validEmail) reset.requestCode(validEmail, () => router.navigate('/sign-in/reset'));
  }

  return (
    <AuthScreen
      icon="key-outline"
      title={t('account.password.signInTitle')}
      message={t('account.password.signInMessage')}
      footer={
        <Button
          label={t('account.password.signIn')}
          disabled={password === ''}
          isBusy={signIn.isPending}
          onPress={submitPassword}
        />
      }
    >
      <EmailField {...fieldProps} />
      <PasswordField
        label={t('account.password.label')}
        value={password}
        onChange={setPassword}
        onSubmit={submitPassword}
      />
      <ErrorBanner error={signIn.error ?? reset.error} />
      <Button
        variant="plain"
        label={
          secondsLeft > 0
            ? t('account.password.resetIn', { seconds: secondsLeft })
            : t('account.password.reset')
        }
        disabled={secondsLeft > 0}
        isBusy={reset.isSending}
        onPress={resetPassword}
      />
      {secondsLeft > 0 && (
        <Banner
          icon="file-tray-outline"
          message={t('auth.code.spamHint')}
          action={{ label: t('auth.code.title'), onPress: resetPassword }}
        />
      )}
    </AuthScreen>
  );
}
