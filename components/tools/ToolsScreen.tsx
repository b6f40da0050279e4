import { router } from 'expo-router';
import { View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/lib/i18n/use-i18n';
import { CompassFace } from './vastu/CompassFace';

const CARD_TOOLS = [
  { key: 'names', icon: 'happy-outline', color: 'saturn' },
  { key: 'numerology', icon: 'calculator-outline', color: 'accent' },
] as const;

function ToolLabel({ tool }: { tool: 'vastu' | 'names' | 'numerology' }) {
  const { t } = useI18n();
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View className="flex-1">
        <Text size="title" weight="serif">
          {t(`tools.${tool}.title`)}
        </Text>
        <Caption>{t(`tools.${tool}.summary`)}</Caption>
      </View>
      <Icon name="chevron-forward" size={18} color="mutedForeground" />
    </View>
  );
}

export function ToolsScreen() {
  const { t } = useI18n();
  return (
    <Screen header={<StackHeader title={t('navigation.menu.tools.title')} />}>
      <Touchable onPress={() => router.navigate('/tools/vastu')}>
        <HeroCard className="items-center gap-3">
          <CompassFace size={232}>
            <Icon name="home-outline" size={40} color="primary" />
          </CompassFace>
          <View className="w-full flex-row">
            <ToolLabel tool="vastu" />
          </View>
        </HeroCard>
      </Touchable>
      {CARD_TOOLS.map(({ key, icon, color }) => (
        <Touchable key={key} onPress={() => router.navigate(`/tools/${key}`)}>
          <Card className="flex-row items-center gap-3">
            <IconTile name={icon} color={color} size={52} />
            <ToolLabel tool={key} />
          </Card>
        </Touchable>
      ))}
      <Caption className="text-center">{t('tools.offlineNote')}</Caption>
    </Screen>
  );
}
