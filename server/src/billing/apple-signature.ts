import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import * as x509 from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { createInvalidReceiptError } from './store-purchase.js';

export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
export const APPLE_RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';

const ChainSchema = z.tuple([z.string(), z.string(), z.string()]);
const SignedDateSchema = z.object({ signedDate: z.number() });

function parseCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

async function verifySignature(jws: string, root: X509Certificate): Promise<unknown> {
  // The third certificate is the sender's own root, which is never trusted.
  const [leafText, intermediateText] = ChainSchema.parse(decodeProtectedHeader(jws).x5c);
  const leaf = parseCertificate(leafText);
  const intermediate = parseCertificate(intermediateText);
  const payload = decodeJwt(jws);
  const { signedDate } = SignedDateSchema.parse(payload);

  const isChainTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, APPLE_INTERMEDIATE_OID) &&
    hasExtension(leaf, APPLE_RECEIPT_SIGNER_OID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate));
  if (!isChainTrusted) throw new Error('The x5c chain is not trusted');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}

/** Returns the payload of a JWS that the App Store signed under `root`, or throws receiptInvalid. */
export async function verifyAppleJws<Payload>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    return schema.parse(await verifySignature(jws, root));
  } catch {
    throw createInvalidReceiptError('it is not signed by the App Store for this app');
  }
}
