import { View } from 'react-native';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Text } from '@/components/ui/Text';
import type { Planet } from '@/lib/jyotish/zodiac';

export function PlanetNote({ planet, text }: { planet: Planet; text: string }) {
  return (
    <View className="flex-row gap-3">
      <PlanetTile body={planet} size={30} />
      <Text size="caption" className="flex-1 self-center">
        {text}
      </Text>
    </View>
  );
}
