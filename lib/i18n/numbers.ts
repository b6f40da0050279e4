const DEVANAGARI_ZERO = 0x0966;

export type AnglePrecision = 'degree' | 'minute' | 'second';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a non-negative angle. It truncates, so 29°59′50″ never reads 30°. */
export function formatAngle(degrees: number, precision: AnglePrecision = 'minute'): string {
  // The epsilon keeps an exact boundary such as 3°20′ from truncating to 3°19′59″.
  const totalSeconds = Math.floor(degrees * 3600 + 1e-7);
  const degreeText = `${Math.floor(totalSeconds / 3600)}°`;
  if (precision === 'degree') return degreeText;
  const minuteText = `${degreeText}${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}′`;
  return precision === 'minute' ? minuteText : `${minuteText}${padTwoDigits(totalSeconds % 60)}″`;
}

/** Formats an offset as `+5:30`, with seconds only when it has them. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const totalSeconds = Math.round(Math.abs(utcOffsetMinutes) * 60);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = totalSeconds % 60 === 0 ? '' : `:${padTwoDigits(totalSeconds % 60)}`;
  return `${utcOffsetMinutes < 0 ? '−' : '+'}${hours}:${minutes}${seconds}`;
}

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}
