import type { panchang as english } from '../en/panchang';

export const panchang: typeof english = {};
