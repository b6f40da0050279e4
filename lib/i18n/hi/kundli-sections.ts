import type { kundliSections as english } from '../en/kundli-sections';

export const kundliSections: typeof english = {};
