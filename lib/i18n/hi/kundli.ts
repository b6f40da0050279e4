import type { kundli as english } from '../en/kundli';

export const kundli: typeof english = {};
