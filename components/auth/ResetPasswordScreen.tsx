import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { useSignIn } from '@/lib/api/auth';
import { describeError } from '@/lib/api/errors';
import { useI18n } from '@/lib/i18n/use-i18n';
import { CODE_LENGTH, isCodeError, isValidPassword } from './auth-input';
import { AuthScreen } from './AuthScreen';
import { CodeInput } from './CodeInput';
import { NewPasswordField } from './NewPasswordField';
import { ResendPanel } from './ResendPanel';
import { useSignInState } from './sign-in-state';

export function ResetPasswordScreen() {
  const { t } = useI18n();
  const email = useSignInState((state) => state.email);
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isCodeRejected = isCodeError(signIn.error);

  function changeCode(typedCode: string) {
    setCode(typedCode);
    if (signIn.isError) signIn.reset();
  }

  function submitReset() {
    if (signIn.isPending) return;
    setHasSubmitted(true);
    if (code.length === CODE_LENGTH && isValidPassword(password))
      signIn.mutate({ method: 'reset', email, code, password });
  }

  return (
    <AuthScreen
      icon="key-outline"
      title={t('account.password.reset')}
      message={t('auth.code.message', { email })}
      footer={
        <Button
          label={t('account.password.saveAndSignIn')}
          disabled={code.length < CODE_LENGTH}
          isBusy={signIn.isPending}
          onPress={submitReset}
        />
      }
    >
      <CodeInput
        code={code}
        error={isCodeRejected ? describeError(signIn.error, t) : undefined}
        onChange={changeCode}
      />
      <NewPasswordField
        value={password}
        hasSubmitted={hasSubmitted}
        onChange={setPassword}
        onSubmit={submitReset}
      />
      {!isCodeRejected && <ErrorBanner error={signIn.error} onRetry={submitReset} />}
      <ResendPanel email={email} purpose="reset" onSent={() => changeCode('')} />
    </AuthScreen>
  );
}
