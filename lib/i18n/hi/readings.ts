import type { readings as english } from '../en/readings';
import { sources } from './readings/sources';

export const readings: typeof english = { sources };
