import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import { useSignIn } from '@/lib/api/auth';
import { describeError } from '@/lib/api/errors';
import { useI18n } from '@/lib/i18n/use-i18n';
import { CODE_LENGTH, isCodeError } from './auth-input';
import { AuthScreen } from './AuthScreen';
import { CodeInput } from './CodeInput';
import { ResendPanel } from './ResendPanel';
import { useSignInState } from './sign-in-state';

export function CodeScreen() {
  const { t } = useI18n();
  const { email, pendingCredential } = useSignInState();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const isCodeRejected = isCodeError(signIn.error);

  function submitCode(typedCode: string) {
    signIn.mutate(
      pendingCredential
        ? { method: 'identity', credential: pendingCredential, code: typedCode }
        : { method: 'code', email, code: typedCode },
    );
  }

  function changeCode(typedCode: string) {
    if (typedCode === code || signIn.isPending) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) submitCode(typedCode);
    else signIn.reset();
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
          isBusy={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput
        code={code}
        error={isCodeRejected ? describeError(signIn.error, t) : undefined}
        onChange={changeCode}
      />
      {!isCodeRejected && <ErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />}
      <ResendPanel email={email} purpose="signIn" onSent={() => changeCode('')} />
    </AuthScreen>
  );
}
