import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { InfoIcon, TermButton } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { describeTip } from '@/lib/i18n/descriptions/today';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getTip } from '@/lib/today/tips';

export function TipCard({ today }: { today: string }) {
  const formatter = useI18n();
  const { t, formatDate } = formatter;
  const tip = getTip(today);
  const { title, body } = describeTip(formatter, tip);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={tip.kind === 'upay' ? 'flame-outline' : 'home-outline'} color={tip.lord} />
        <View className="flex-1">
          <TermButton term={tip.kind} className="flex-row items-center gap-1.5">
            <Text weight="semibold" className="shrink">
              {title}
            </Text>
            <InfoIcon />
          </TermButton>
          <Caption>
            {t('today.tip.weekdayLord', {
              weekday: formatDate(today, 'weekday'),
              planet: t(`zodiac.bodies.${tip.lord}`),
            })}
          </Caption>
        </View>
      </View>
      <Text>{body}</Text>
    </Card>
  );
}
