import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';
import { AuthScreen } from './AuthScreen';
import { EmailField, useEmailField } from './EmailField';
import { useSignInState } from './sign-in-state';
import { useCodeRequest } from './use-code-request';

export function EmailScreen() {
  const { t } = useI18n();
  const { requestCode, isSending, error } = useCodeRequest('signIn');
  const { text, submitEmail, fieldProps } = useEmailField();

  function sendCode() {
    const email = submitEmail();
    if (email) requestCode(email, () => router.navigate('/sign-in/code'));
  }

  function openPasswordScreen() {
    useSignInState.setState({ email: text });
    router.navigate('/sign-in/password');
  }

  return (
    <AuthScreen
      icon="mail-outline"
      title={t('auth.email.title')}
      message={t('auth.email.message')}
      footer={<Button label={t('auth.email.submit')} isBusy={isSending} onPress={sendCode} />}
    >
      <EmailField {...fieldProps} autoFocus returnKeyType="send" onSubmitEditing={sendCode} />
      <ErrorBanner error={error} onRetry={sendCode} />
      <Button
        variant="plain"
        label={t('account.password.useInstead')}
        onPress={openPasswordScreen}
      />
    </AuthScreen>
  );
}
