import { avasthas } from './interpretations/avasthas';
import { houses } from './interpretations/houses';
import { planets } from './interpretations/planets';

export const interpretations = {
  avasthas,
  houses,
  planets,
};
