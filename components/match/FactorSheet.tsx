import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Text } from '@/components/ui/Text';
import type { FactorDescription } from '@/lib/i18n/descriptions/kootas';
import { useI18n } from '@/lib/i18n/use-i18n';
import { SIDES, type Couple } from '@/lib/jyotish/match/moon-profile';

interface FactorSheetProps {
  description: FactorDescription;
  names: Couple<string>;
  /** The score or the status, shown between the two values. */
  result: ReactNode;
  /** Another time on a day of birth gives another result. */
  isUncertain: boolean;
  onClose: () => void;
}

/** Explains one koota or porutham for one couple. */
export function FactorSheet({
  description,
  names,
  result,
  isUncertain,
  onClose,
}: FactorSheetProps) {
  const { t } = useI18n();
  const { title, theme, meaning, values, reason, reading, cancellation } = description;
  return (
    <Sheet title={title} subtitle={theme} onClose={onClose}>
      <Card className="py-3">
        <View className="flex-row gap-2">
          {SIDES.map((side) => (
            <View key={side} accessible className="flex-1 items-center">
              <Caption numberOfLines={1}>{names[side]}</Caption>
              <Text weight="semibold" className="text-center">
                {values[side]}
              </Text>
            </View>
          ))}
        </View>
        <Divider />
        <View className="items-center pt-1">{result}</View>
      </Card>
      {isUncertain && (
        <Banner tone="notice" icon="time-outline" message={t('match.factor.noonNote')} />
      )}
      <View>
        <Caption weight="semibold">{t('match.factor.why')}</Caption>
        <Text>{reason}</Text>
      </View>
      {cancellation !== null && (
        <Banner tone="success" title={t('match.factor.cancelled')} message={cancellation} />
      )}
      <View>
        <Caption weight="semibold">{t('match.factor.reading')}</Caption>
        <Text>{reading}</Text>
      </View>
      <Divider />
      <Caption>{meaning}</Caption>
    </Sheet>
  );
}
