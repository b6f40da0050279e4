import { useState } from 'react';
import { NoticeSheet } from '@/components/settings/NoticeSheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';

const POINTS = [
  { key: 'adults', icon: 'person-outline', color: 'primary' },
  { key: 'purpose', icon: 'sparkles-outline', color: 'accent' },
  { key: 'privacy', icon: 'lock-closed-outline', color: 'success' },
] as const;

/** The age gate and the disclaimer, which precede every way to sign in. */
export function TermsSheet({ onAccept, onClose }: { onAccept: () => void; onClose: () => void }) {
  const { t } = useI18n();
  const [isUnderage, setIsUnderage] = useState(false);
  const [isShowingPrivacy, setIsShowingPrivacy] = useState(false);
  if (isShowingPrivacy)
    return <NoticeSheet name="privacy" onClose={() => setIsShowingPrivacy(false)} />;
  return (
    <Sheet title={t('auth.terms.title')} onClose={onClose}>
      {isUnderage ? (
        <EmptyState
          icon="hourglass-outline"
          title={t('auth.terms.underageTitle')}
          message={t('auth.terms.underageMessage')}
        />
      ) : (
        <>
          <ListCard>
            {POINTS.map(({ key, icon, color }) => (
              <ListRow
                key={key}
                title={t(`auth.terms.${key}.title`)}
                subtitle={t(`auth.terms.${key}.text`)}
                leading={<IconTile name={icon} color={color} />}
              />
            ))}
            <ListRow
              title={t('settings.notices.privacy.title')}
              onPress={() => setIsShowingPrivacy(true)}
            />
          </ListCard>
          <Button label={t('auth.terms.accept')} onPress={onAccept} />
          <Button
            variant="plain"
            label={t('auth.terms.decline')}
            onPress={() => setIsUnderage(true)}
          />
        </>
      )}
    </Sheet>
  );
}
