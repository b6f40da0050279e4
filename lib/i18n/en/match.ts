import { matchAttributes } from './match-attributes';
import { matchManglik } from './match-manglik';

export const match = { attributes: matchAttributes, manglik: matchManglik };
