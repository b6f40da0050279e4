import { avasthas } from './interpretations/avasthas';
import { houses } from './interpretations/houses';
import { planetInHouse } from './interpretations/planet-in-house';
import { planetInSign } from './interpretations/planet-in-sign';
import { planets } from './interpretations/planets';

export const interpretations = {
  avasthas,
  houses,
  planetInHouse,
  planetInSign,
  planets,
};
