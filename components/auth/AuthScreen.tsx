import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { navigateBack } from '@/components/navigation/Headers';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useSignInState } from './sign-in-state';

interface AuthScreenProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of each sign-in step. A link cannot reach a step without the age gate. */
export function AuthScreen({ icon, title, message, footer, children }: AuthScreenProps) {
  const { t } = useI18n();
  const hasAcceptedTerms = useSignInState((state) => state.hasAcceptedTerms);
  if (!hasAcceptedTerms) return <Redirect href="/sign-in" />;
  return (
    <Screen
      header={<IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />}
      footer={footer}
    >
      <View className="gap-1 pb-2">
        <View className="flex-row items-center gap-3">
          <Heading size="display" className="flex-1">
            {title}
          </Heading>
          <IconTile name={icon} size={48} />
        </View>
        <Text color="mutedForeground">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
