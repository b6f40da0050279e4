import { Readable } from 'node:stream';

import { defineBinaryBody, defineStreamResponse } from '../http/bodies.js';
import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import { MAX_PHOTO_BYTES } from '../palm/photo.js';
import { analyzeScan } from './analysis.js';
import type { FinishedScan, PalmScan } from './model.js';
import { deleteScanPhoto, readKeptPhoto, saveScanPhoto } from './photos.js';
import { composePalmReading } from './reading/palm-reading.js';
import { ScanInputSchema, ScanListQuerySchema, ScanPageSchema, ScanSchema } from './schemas.js';
import { createScan, deleteScan, getOwnedScan, listFinishedScans } from './service.js';

function serializeScan(scan: PalmScan) {
  const { analysis } = scan;
  return { ...scan.get(), result: analysis && { analysis, reading: composePalmReading(analysis) } };
}

function summarizeScan(scan: FinishedScan) {
  const foundLines = scan.analysis.lines.filter(({ found }) => found).map(({ type }) => type);
  return { ...scan.get(), foundLines };
}

export const scanRoutes = [
  defineRoute({
    method: 'get',
    path: '/scans',
    operationId: 'listScans',
    summary: 'List one page of finished scans, newest first',
    query: ScanListQuerySchema,
    response: ScanPageSchema,
    async handler({ user, query }) {
      const { pageRows, nextCursor } = await listFinishedScans(user.id, query);
      return { scans: pageRows.map(summarizeScan), nextCursor };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/scans/:id',
    operationId: 'getScan',
    summary: 'Get a scan with its lines and its reading in both languages',
    params: IdParamsSchema,
    response: ScanSchema,
    errors: ['notFound'],
    handler: async ({ user, params }) => serializeScan(await getOwnedScan(user.id, params.id)),
  }),

  defineRoute({
    method: 'put',
    path: '/scans/:id',
    operationId: 'createScan',
    summary: 'Start a palm scan under a client-generated id',
    params: IdParamsSchema,
    body: ScanInputSchema,
    response: ScanSchema,
    errors: ['notFound', 'personUnderage', 'planLimitReached', 'conflict'],
    handler: async ({ user, params, body }) =>
      serializeScan(await createScan(user.id, params.id, body)),
  }),

  defineRoute({
    method: 'delete',
    path: '/scans/:id',
    operationId: 'deleteScan',
    summary: 'Delete a scan with its photo and its Hand and Stars report',
    params: IdParamsSchema,
    handler: ({ user, params, dependencies }) => deleteScan(user.id, params.id, dependencies),
  }),

  defineRoute({
    method: 'put',
    path: '/scans/:id/photo',
    operationId: 'uploadScanPhoto',
    summary: 'Upload the photo to analyze: a JPEG of at most 12 MB and 50 megapixels',
    params: IdParamsSchema,
    body: defineBinaryBody('image/jpeg', MAX_PHOTO_BYTES),
    errors: ['notFound', 'photoInvalid', 'conflict', 'rateLimited'],
    handler: ({ user, params, body, dependencies }) =>
      saveScanPhoto(user.id, params.id, body, dependencies),
  }),

  defineRoute({
    method: 'post',
    path: '/scans/:id/analyze',
    operationId: 'analyzeScan',
    summary: 'Analyze the uploaded photo, then delete it unless the scan keeps it',
    params: IdParamsSchema,
    response: ScanSchema,
    errors: ['notFound', 'conflict', 'photoInvalid', 'planLimitReached', 'serviceUnavailable'],
    handler: async ({ user, params, dependencies }) =>
      serializeScan(await analyzeScan(user.id, params.id, dependencies)),
  }),

  defineRoute({
    method: 'get',
    path: '/scans/:id/photo',
    operationId: 'getScanPhoto',
    summary: 'Download a kept photo: upright and without metadata',
    params: IdParamsSchema,
    response: defineStreamResponse('image/jpeg'),
    errors: ['notFound'],
    handler: async ({ user, params, dependencies }) => ({
      stream: Readable.from(await readKeptPhoto(user.id, params.id, dependencies)),
    }),
  }),

  defineRoute({
    method: 'delete',
    path: '/scans/:id/photo',
    operationId: 'deleteScanPhoto',
    summary: "Delete a scan's photo and keep its result",
    params: IdParamsSchema,
    handler: ({ user, params, dependencies }) => deleteScanPhoto(user.id, params.id, dependencies),
  }),
];
