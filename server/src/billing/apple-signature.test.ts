import { expect, test } from 'vitest';
import { z } from 'zod';

import { createAppStoreSigner } from '../../dev/providers/keys.js';
import { verifyAppleJws } from './apple-signature.js';

const signer = await createAppStoreSigner();
const PAYLOAD = { transactionId: '1' };
const INVALID_RECEIPT = { code: 'receiptInvalid' };

function verifySignature(jws, root = signer.rootCertificate) {
  return verifyAppleJws(jws, root, z.object({ transactionId: z.string() }));
}

test('returns the payload of a JWS signed under the root', async () => {
  expect(await verifySignature(await signer.sign(PAYLOAD))).toEqual(PAYLOAD);
});

test('refuses a chain under another root of the same name', async () => {
  const jws = await (await createAppStoreSigner()).sign(PAYLOAD);

  await expect(verifySignature(jws)).rejects.toMatchObject(INVALID_RECEIPT);
});

test.each(['intermediateOid', 'leafOid'])("refuses a chain without Apple's %s", async (option) => {
  const { sign, rootCertificate } = await createAppStoreSigner({ [option]: '1.2.3.4' });

  await expect(verifySignature(await sign(PAYLOAD), rootCertificate)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

test("refuses a signedDate outside the certificates' validity", async () => {
  const jws = await signer.sign({ ...PAYLOAD, signedDate: 0 });

  await expect(verifySignature(jws)).rejects.toMatchObject(INVALID_RECEIPT);
});

test('refuses an altered payload', async () => {
  const [header, , signature] = (await signer.sign(PAYLOAD)).split('.');
  const [, payload] = (await signer.sign({ transactionId: '2' })).split('.');

  await expect(verifySignature(`${header}.${payload}.${signature}`)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});
