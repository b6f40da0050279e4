import type { panchang as english } from '../en/panchang';
import { panchangNames } from './panchang-names';

export const panchang: typeof english = { ...panchangNames };
