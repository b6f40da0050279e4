import type { kundliSections as english } from '../en/kundli-sections';
import { chakras } from './kundli-sections/chakras';
import { dashas } from './kundli-sections/dashas';
import { houses } from './kundli-sections/houses';
import { kaalSarp } from './kundli-sections/kaal-sarp';
import { lalKitab } from './kundli-sections/lal-kitab';
import { sadeSati } from './kundli-sections/sade-sati';
import { shared } from './kundli-sections/shared';
import { timing } from './kundli-sections/timing';
import { western } from './kundli-sections/western';
import { yearAhead } from './kundli-sections/year-ahead';
import { yogas } from './kundli-sections/yogas';

export const kundliSections: typeof english = {
  chakras,
  dashas,
  houses,
  kaalSarp,
  lalKitab,
  sadeSati,
  shared,
  timing,
  western,
  yearAhead,
  yogas,
};
