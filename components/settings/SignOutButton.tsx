import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/lib/api/auth';
import { useI18n } from '@/lib/i18n/use-i18n';

export function SignOutButton() {
  const { t } = useI18n();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.signOut.title')}
          message={t('auth.signOut.message')}
          confirmLabel={t('auth.signOut.confirm')}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
