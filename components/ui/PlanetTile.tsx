import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Planet } from '@/lib/jyotish/zodiac';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import { Text } from './Text';

export function PlanetTile({ body, size = 38 }: { body: Planet | 'ascendant'; size?: number }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const color = body === 'ascendant' ? 'primary' : body;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tintColor(colors[color]),
      }}
    >
      <Text
        size={size < 36 ? 'caption' : 'body'}
        weight="bold"
        color={color}
        allowFontScaling={false}
      >
        {t(`zodiac.abbreviations.${body}`)}
      </Text>
    </View>
  );
}
