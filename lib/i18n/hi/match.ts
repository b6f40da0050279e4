import type { match as english } from '../en/match';
import { matchAttributes } from './match-attributes';
import { matchManglik } from './match-manglik';

export const match: typeof english = { attributes: matchAttributes, manglik: matchManglik };
