import type { muhurat as english } from '../en/muhurat';

export const muhurat: typeof english = {};
