import type { palm as english } from '../en/palm';

export const palm: typeof english = {};
