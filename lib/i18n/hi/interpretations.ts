import type { interpretations as english } from '../en/interpretations';
import { avasthas } from './interpretations/avasthas';
import { houses } from './interpretations/houses';
import { planets } from './interpretations/planets';

export const interpretations: typeof english = {
  avasthas,
  houses,
  planets,
};
