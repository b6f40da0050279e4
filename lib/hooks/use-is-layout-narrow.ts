import { useWindowDimensions } from 'react-native';

/** A 320-point phone stays above this at normal text size, and a 390-point one up to 125%. */
const MIN_WIDE_LAYOUT_WIDTH = 310;

/** True when large text leaves too little width for two columns of text, which then stack. */
export function useIsLayoutNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}
