import { sources } from './readings/sources';

export const readings = { sources };
