import { createHash, createHmac } from 'node:crypto';

/** For random values that are too long to guess. */
export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values with few possibilities, such as codes and addresses, whose plain hash is reversible. */
export function computeHmac(secretKey: string, value: string): string {
  return createHmac('sha256', secretKey).update(value).digest('hex');
}
