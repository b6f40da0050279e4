import { View } from 'react-native';
import type { PalmLineType } from '@/lib/api/scans';
import { PALM_LINE_COLORS } from '@/lib/theme/tokens';

/** Hollow for a line that was not found. */
export function LineDot({ type, isFound = true }: { type: PalmLineType; isFound?: boolean }) {
  const color = PALM_LINE_COLORS[type];
  return (
    <View
      className="h-2 w-2 rounded-full border-[1.5px]"
      style={{ borderColor: color, backgroundColor: isFound ? color : undefined }}
    />
  );
}
