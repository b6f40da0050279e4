import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { useSendEmailCode, useVerifyEmailCode } from '@/lib/api/auth';
import { describeError, hasErrorCode } from '@/lib/api/errors';
import { useI18n } from '@/lib/i18n/use-i18n';
import { CODE_LENGTH } from './auth-input';
import { AuthScreen } from './AuthScreen';
import { CodeInput } from './CodeInput';
import { ResendPanel } from './ResendPanel';
import { startResendCountdown, useSignInState } from './sign-in-state';

export function CodeScreen() {
  const { t } = useI18n();
  const email = useSignInState((state) => state.email);
  const sendCode = useSendEmailCode();
  const verifyCode = useVerifyEmailCode();
  const [code, setCode] = useState('');
  const isCodeRejected = hasErrorCode(
    verifyCode.error,
    'codeIncorrect',
    'codeExpired',
    'codeLocked',
  );
  const submitCode = () => verifyCode.mutate({ email, code });

  function changeCode(typedCode: string) {
    if (typedCode === code || verifyCode.isPending) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: typedCode });
    else verifyCode.reset();
  }

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess: () => {
        startResendCountdown(email);
        changeCode('');
      },
    });
  }

  return (
    <AuthScreen
      icon="keypad-outline"
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      footer={
        <Button
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          isBusy={verifyCode.isPending}
          onPress={submitCode}
        />
      }
    >
      <CodeInput
        code={code}
        error={isCodeRejected ? describeError(verifyCode.error, t) : undefined}
        onChange={changeCode}
      />
      {!isCodeRejected && <ErrorBanner error={verifyCode.error} onRetry={submitCode} />}
      <ErrorBanner error={sendCode.error} />
      <ResendPanel countdownKey={email} isBusy={sendCode.isPending} onResend={resendCode} />
    </AuthScreen>
  );
}
