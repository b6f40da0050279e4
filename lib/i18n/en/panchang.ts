import { panchangNames } from './panchang-names';

export const panchang = { ...panchangNames };
