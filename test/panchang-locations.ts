import type { GeoLocation } from '../lib/geo/location';

export const DELHI: GeoLocation = { tzName: 'Asia/Kolkata', latitude: 28.6139, longitude: 77.209 };
export const TROMSO: GeoLocation = { tzName: 'Europe/Oslo', latitude: 69.6492, longitude: 18.9553 };
export const SYDNEY: GeoLocation = {
  tzName: 'Australia/Sydney',
  latitude: -33.8688,
  longitude: 151.2093,
};
export const ORINDA: GeoLocation = {
  tzName: 'America/Los_Angeles',
  latitude: 37.877,
  longitude: -122.18,
};
export const HONOLULU: GeoLocation = {
  tzName: 'Pacific/Honolulu',
  latitude: 21.3069,
  longitude: -157.858,
};
/** On Honolulu's meridian, but a calendar day ahead of it. */
export const KIRITIMATI: GeoLocation = {
  tzName: 'Pacific/Kiritimati',
  latitude: 1.872,
  longitude: -157.43,
};
export const REYKJAVIK: GeoLocation = {
  tzName: 'Atlantic/Reykjavik',
  latitude: 64.1466,
  longitude: -21.9426,
};

export const TEST_LOCATIONS = [DELHI, TROMSO, SYDNEY, ORINDA, HONOLULU, KIRITIMATI, REYKJAVIK];
