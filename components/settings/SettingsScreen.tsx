import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { StackHeader } from '@/components/navigation/Headers';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption } from '@/components/ui/Text';
import { useUser } from '@/lib/api/account';
import { useI18n } from '@/lib/i18n/use-i18n';
import { AppearanceSettings } from './AppearanceSettings';
import { ExportRow } from './ExportRow';
import { NoticeSheet, type NoticeName } from './NoticeSheet';
import { SignOutButton } from './SignOutButton';

const NOTICES = [
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'credits', icon: 'library-outline' },
] as const;

export function SettingsScreen() {
  const { t } = useI18n();
  const { data: user } = useUser();
  const [notice, setNotice] = useState<NoticeName>();
  return (
    <Screen
      header={<StackHeader title={t('navigation.menu.settings.title')} subtitle={user?.email} />}
    >
      <AppearanceSettings />

      <SectionHeading title={t('alerts.title')} />
      <AlertSettings />

      <SectionHeading title={t('settings.accountTitle')} />
      <ListCard>
        {user?.email && (
          <ListRow
            title={t(user.hasPassword ? 'account.password.change' : 'account.password.set')}
            leading={<IconTile name="key-outline" color="jupiter" />}
            onPress={() => router.navigate('/settings/password')}
          />
        )}
        <ListRow
          title={t('palm.keptPhotos.title')}
          leading={<IconTile name="images-outline" color="venus" />}
          onPress={() => router.navigate('/palm/photos')}
        />
        <ExportRow />
      </ListCard>

      <SectionHeading title={t('settings.aboutTitle')} />
      <ListCard>
        {NOTICES.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`settings.notices.${name}.title`)}
            leading={<IconTile name={icon} />}
            onPress={() => setNotice(name)}
          />
        ))}
      </ListCard>

      <SignOutButton />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deletion.title')}
        onPress={() => router.navigate('/settings/delete-account')}
      />
      <Caption className="text-center">{`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`}</Caption>
      {notice && <NoticeSheet name={notice} onClose={() => setNotice(undefined)} />}
    </Screen>
  );
}
