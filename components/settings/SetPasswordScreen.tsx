import { useState } from 'react';
import { isValidPassword } from '@/components/auth/auth-input';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { PasswordField } from '@/components/auth/PasswordField';
import { navigateBack, StackHeader } from '@/components/navigation/Headers';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorBanner } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSetPassword, useUser } from '@/lib/api/account';
import { hasErrorCode } from '@/lib/api/errors';
import { useI18n } from '@/lib/i18n/use-i18n';

export function SetPasswordScreen() {
  const { t } = useI18n();
  const hasPassword = useUser().data?.hasPassword ?? false;
  const savePassword = useSetPassword();
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isCurrentWrong = hasErrorCode(savePassword.error, 'credentialsIncorrect');

  function submitPassword() {
    if (savePassword.isPending) return;
    setHasSubmitted(true);
    if (isValidPassword(password))
      savePassword.mutate({ password, currentPassword: currentPassword || undefined });
  }

  if (savePassword.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle"
          title={t('account.password.savedTitle')}
          message={t('account.password.savedMessage')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t(hasPassword ? 'account.password.change' : 'account.password.set')} />
      }
      footer={
        <Button label={t('common.save')} isBusy={savePassword.isPending} onPress={submitPassword} />
      }
    >
      <Text color="mutedForeground">{t('account.password.setMessage')}</Text>
      {hasPassword && (
        <PasswordField
          label={t('account.password.currentLabel')}
          value={currentPassword}
          error={isCurrentWrong ? t('account.password.currentWrong') : undefined}
          onChange={setCurrentPassword}
          onSubmit={submitPassword}
        />
      )}
      <NewPasswordField
        value={password}
        hasSubmitted={hasSubmitted}
        onChange={setPassword}
        onSubmit={submitPassword}
      />
      {!isCurrentWrong && <ErrorBanner error={savePassword.error} onRetry={submitPassword} />}
    </Screen>
  );
}
