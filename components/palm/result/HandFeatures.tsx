import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import type { PalmAnalysis, PalmReading } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ColorName } from '@/lib/theme/tokens';

type HandShape = PalmAnalysis['handShape'];

const ELEMENT_TILES: Record<HandShape['element'], { name: IconName; color: ColorName }> = {
  earth: { name: 'leaf-outline', color: 'success' },
  air: { name: 'cloud-outline', color: 'saturn' },
  fire: { name: 'flame-outline', color: 'accent' },
  water: { name: 'water-outline', color: 'moon' },
};

export function HandShapeSection({ shape, text }: { shape: HandShape; text: string }) {
  const { t } = useI18n();
  const palmShape = t(`palm.result.palmShapes.${shape.palm}`);
  const fingerShape = t(`palm.result.fingerShapes.${shape.fingers}`);
  return (
    <>
      <SectionHeading title={t('palm.result.handShape')} />
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile {...ELEMENT_TILES[shape.element]} />
          <View className="flex-1">
            <Text weight="semibold">{t(`palm.result.elements.${shape.element}`)}</Text>
            <Caption>{`${palmShape} · ${fingerShape}`}</Caption>
          </View>
        </View>
        <Text>{text}</Text>
      </Card>
    </>
  );
}

export function MountsSection({ mounts }: Pick<PalmReading, 'mounts'>) {
  const { t, language } = useI18n();
  return (
    <>
      <SectionHeading title={t('palm.result.mounts')} term="mount" />
      <ListCard>
        {mounts.map(({ planet, level, evidence, text }) => (
          <View key={planet} className="flex-row gap-3 py-3">
            <PlanetTile body={planet} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text weight="semibold">{t(`zodiac.bodies.${planet}`)}</Text>
                <Badge
                  label={t(`palm.result.mountLevels.${level}`)}
                  color={level === 'high' ? 'primary' : 'mutedForeground'}
                />
              </View>
              <Text>{text[language]}</Text>
              <Caption>{evidence[language]}</Caption>
            </View>
          </View>
        ))}
      </ListCard>
      <Caption>{t('palm.result.mountMethod')}</Caption>
    </>
  );
}
