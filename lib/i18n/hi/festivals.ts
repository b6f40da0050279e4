import type { festivals as english } from '../en/festivals';

export const festivals: typeof english = {};
