import type { match as english } from '../en/match';

export const match: typeof english = {};
