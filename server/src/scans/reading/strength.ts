import { z } from 'zod';

/** The common scale of mounts and planets. A strength lies in [0, 1], and 0.5 is typical. */
export const StrengthLevelSchema = z.enum(['low', 'average', 'high']).meta({ id: 'StrengthLevel' });
export type StrengthLevel = z.infer<typeof StrengthLevelSchema>;

export const MIN_AVERAGE_STRENGTH = 0.35;
export const MAX_AVERAGE_STRENGTH = 0.65;

export function classifyStrength(strength: number): StrengthLevel {
  if (strength < MIN_AVERAGE_STRENGTH) return 'low';
  return strength > MAX_AVERAGE_STRENGTH ? 'high' : 'average';
}
