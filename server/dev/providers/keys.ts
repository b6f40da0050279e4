import 'reflect-metadata';

import { generateKeyPair, KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';

import * as x509 from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

import {
  APPLE_INTERMEDIATE_OID,
  APPLE_RECEIPT_SIGNER_OID,
} from '../../src/billing/apple-signature.js';
import { DAY_MS, getInstantFromNow } from '../../src/time.js';

const ECDSA_P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export function generateRsaKeys() {
  return promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
}

export function generateEcKeys() {
  return promisify(generateKeyPair)('ec', { namedCurve: 'P-256' });
}

interface CertifiedKey {
  certificate: x509.X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

async function issueCertificate(
  name: string,
  extensions: x509.Extension[],
  issuer?: CertifiedKey,
): Promise<CertifiedKey> {
  const keys = await webcrypto.subtle.generateKey(ECDSA_P256, true, ['sign', 'verify']);
  const subject = `CN=Mock App Store ${name}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: getInstantFromNow(-DAY_MS),
    notAfter: getInstantFromNow(365 * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ECDSA_P256,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Signs as the App Store does, under a new root. The options produce a defective chain. */
export async function createAppStoreSigner({
  intermediateOid = APPLE_INTERMEDIATE_OID,
  leafOid = APPLE_RECEIPT_SIGNER_OID,
} = {}) {
  const authority = new x509.BasicConstraintsExtension(true);
  const createMarker = (oid: string) => new x509.Extension(oid, false, DER_NULL);
  const root = await issueCertificate('Root', [authority]);
  const intermediate = await issueCertificate(
    'CA',
    [authority, createMarker(intermediateOid)],
    root,
  );
  const leaf = await issueCertificate('Signer', [createMarker(leafOid)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    sign: (payload: JWTPayload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(leaf.privateKey)),
  };
}
