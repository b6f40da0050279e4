import type { GeoLocation } from './location';

export interface City extends GeoLocation {
  /** The GeoNames id, which stays the same when the table is regenerated. */
  id: string;
  name: string;
  hindiName: string | null;
  district: string | null;
  state: string | null;
  /** Null outside India. */
  hindiState: string | null;
  /** The English name. */
  country: string;
  hindiCountry: string;
}

export const DEFAULT_CITY: City = {
  id: '1261481',
  name: 'New Delhi',
  hindiName: 'नई दिल्ली',
  district: 'New Delhi',
  state: 'Delhi',
  hindiState: 'दिल्ली',
  country: 'India',
  hindiCountry: 'भारत',
  tzName: 'Asia/Kolkata',
  latitude: 28.6214,
  longitude: 77.2148,
};
