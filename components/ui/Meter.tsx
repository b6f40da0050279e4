import { View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

interface MeterProps {
  /** From 0 to 1. The bar is decorative, so state the value in text beside it. */
  fraction: number;
  color?: ColorName;
  /** Replaces `color` with a token that is the same in both themes. */
  fillColor?: string;
  className?: string;
}

export function Meter({ fraction, color = 'primary', fillColor, className }: MeterProps) {
  const { colors } = useTheme();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      aria-hidden
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-foreground/10', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: fillColor ?? colors[color] }}
      />
    </View>
  );
}
