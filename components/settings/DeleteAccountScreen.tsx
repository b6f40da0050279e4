import { useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ErrorBanner } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount, useIsExporting } from '@/lib/api/account';
import { useEntitlement } from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ExportRow } from './ExportRow';

/** Either language's word, in any case, and with either nasal sign that keyboards offer. */
const CONFIRMATION_PATTERN = /^\s*(delete|हटा(ए[ँं]|ये[ँं]))\s*$/i;

export function DeleteAccountScreen() {
  const { t } = useI18n();
  const { data: entitlement } = useEntitlement();
  const deleteAccount = useDeleteAccount();
  const isExporting = useIsExporting();
  const [confirmation, setConfirmation] = useState('');
  return (
    <Screen
      header={<StackHeader title={t('settings.deletion.title')} />}
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            variant="danger"
            label={t(isExporting ? 'settings.deletion.waitForExport' : 'settings.deletion.confirm')}
            disabled={isExporting || !CONFIRMATION_PATTERN.test(confirmation)}
            isBusy={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
        </>
      }
    >
      <Text>{t('settings.deletion.message')}</Text>
      {entitlement?.store && entitlement.willRenew && (
        <Banner
          tone="notice"
          message={t('settings.deletion.subscription', {
            store: t(`billing.stores.${entitlement.store}`),
          })}
        />
      )}
      <ListCard>
        <ExportRow />
      </ListCard>
      <TextField
        label={t('settings.deletion.label')}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
