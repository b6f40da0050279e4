import { getSignIndex, isOddSign } from './zodiac';

export type Varga = 'd1' | 'd9' | 'd10';

/** The nine parts of each sign take consecutive signs, from Aries at 0°. */
export function getNavamsaLongitude(longitude: number): number {
  return (longitude * 9) % 360;
}

/** The ten parts start from the sign itself in an odd sign, and from its 9th in an even sign. */
function getDashamsaLongitude(longitude: number): number {
  const signIndex = getSignIndex(longitude);
  const firstSignIndex = isOddSign(signIndex) ? signIndex : signIndex + 8;
  return (firstSignIndex * 30 + (longitude % 30) * 10) % 360;
}

export function getVargaLongitude(longitude: number, varga: Varga): number {
  if (varga === 'd1') return longitude;
  return varga === 'd9' ? getNavamsaLongitude(longitude) : getDashamsaLongitude(longitude);
}

export function getVargaSignIndex(longitude: number, varga: Varga): number {
  return getSignIndex(getVargaLongitude(longitude, varga));
}

export function isVargottama(longitude: number): boolean {
  return getSignIndex(getNavamsaLongitude(longitude)) === getSignIndex(longitude);
}
