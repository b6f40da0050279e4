import { ascendants } from './interpretations/ascendants';
import { avasthas } from './interpretations/avasthas';
import { dashaLords } from './interpretations/dasha-lords';
import { debts } from './interpretations/debts';
import { houses } from './interpretations/houses';
import { kaalSarpTypes } from './interpretations/kaal-sarp-types';
import { nakshatras } from './interpretations/nakshatras';
import { planetInHouse } from './interpretations/planet-in-house';
import { planetInSign } from './interpretations/planet-in-sign';
import { planetRemedies } from './interpretations/planet-remedies';
import { planets } from './interpretations/planets';
import { sadeSatiPhases } from './interpretations/sade-sati-phases';
import { yogas } from './interpretations/yogas';

export const interpretations = {
  ascendants,
  avasthas,
  dashaLords,
  debts,
  houses,
  kaalSarpTypes,
  nakshatras,
  planetInHouse,
  planetInSign,
  planetRemedies,
  planets,
  sadeSatiPhases,
  yogas,
};
