import type { components } from './generated/schema';

export type Source = components['schemas']['Source'];
export type CitedParagraph = components['schemas']['CitedParagraph'];
