import { TINT_OPACITY } from './tokens';

/** Splits `#rrggbb` into channels from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
}

export function tintColor(hexColor: string, opacity = TINT_OPACITY): string {
  return `rgba(${parseHexColor(hexColor).join(',')},${opacity})`;
}
