import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;

/** Returns the window's width in points, divided by the phone's font scale. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True for large text in a narrow window, where a row has room for one column of text. */
export function useIsTextCramped(): boolean {
  return useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
}
