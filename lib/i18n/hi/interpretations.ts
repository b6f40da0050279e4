import type { interpretations as english } from '../en/interpretations';

export const interpretations: typeof english = {};
