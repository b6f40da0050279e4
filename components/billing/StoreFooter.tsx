import { useState } from 'react';
import { Linking } from 'react-native';
import { NoticeSheet, type NoticeName } from '@/components/settings/NoticeSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { ErrorBanner } from '@/components/ui/States';
import { Caption } from '@/components/ui/Text';
import { useRestorePurchases } from '@/lib/api/billing';
import type { Entitlement } from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';
import { clearBlockedFeature } from './open-plans';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Restore, cancellation and the terms that the stores require beside a subscription. */
export function StoreFooter({ store }: Pick<Entitlement, 'store'>) {
  const { t } = useI18n();
  const restorePurchases = useRestorePurchases();
  const [notice, setNotice] = useState<NoticeName>();

  function restoreFromStore() {
    restorePurchases.mutate(undefined, {
      onSuccess: (paidCount) => paidCount > 0 && clearBlockedFeature(),
    });
  }

  return (
    <>
      <Caption className="px-1">{t('billing.renewalTerms')}</Caption>
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t('billing.restore')}
        isBusy={restorePurchases.isPending}
        onPress={restoreFromStore}
      />
      {restorePurchases.isSuccess && (
        <Banner
          tone={restorePurchases.data > 0 ? 'success' : 'info'}
          message={t(restorePurchases.data > 0 ? 'billing.restored' : 'billing.nothingToRestore')}
        />
      )}
      <ErrorBanner error={restorePurchases.error} />
      <ListCard>
        {store && (
          <ListRow
            title={t('billing.manage')}
            subtitle={t(`billing.stores.${store}`)}
            onPress={() => void Linking.openURL(SUBSCRIPTION_URLS[store])}
          />
        )}
        <ListRow title={t('settings.notices.terms.title')} onPress={() => setNotice('terms')} />
        <ListRow title={t('settings.notices.privacy.title')} onPress={() => setNotice('privacy')} />
      </ListCard>
      {notice && <NoticeSheet name={notice} onClose={() => setNotice(undefined)} />}
    </>
  );
}
