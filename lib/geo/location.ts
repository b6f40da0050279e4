/** A point on Earth with its IANA time zone. North and east are positive, in degrees. */
export interface GeoLocation {
  tzName: string;
  latitude: number;
  longitude: number;
}
