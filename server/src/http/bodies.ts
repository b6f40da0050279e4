import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import { z } from 'zod';

import { ApiError } from './errors.js';

const JSON_CONTENT_TYPE = 'application/json';
const MAX_JSON_BYTES = 256 * 1024;

export interface StreamReply {
  stream: Readable;
  /** Makes the reply a download. */
  fileName?: string;
}

const binaryFormats = z.registry<{ contentType: string; maxBytes?: number }>();

/** A route's `body` that reaches the handler as a Buffer. */
export function defineBinaryBody(contentType: string, maxBytes: number): z.ZodType<Buffer> {
  const schema = z.custom<Buffer>((value) => Buffer.isBuffer(value) && value.length > 0);
  binaryFormats.add(schema, { contentType, maxBytes });
  return schema;
}

/** A route's `response` that the handler returns as a StreamReply. */
export function defineStreamResponse(contentType: string): z.ZodType<StreamReply, StreamReply> {
  const schema = z.custom<StreamReply>();
  binaryFormats.add(schema, { contentType });
  return schema;
}

export function isBinarySchema(schema: z.ZodType): boolean {
  return binaryFormats.has(schema);
}

export function getContentType(schema: z.ZodType): string {
  return binaryFormats.get(schema)?.contentType ?? JSON_CONTENT_TYPE;
}

/** PostgreSQL stores neither U+0000 nor unpaired surrogates. */
function rejectUnstorableText(key: string, value: unknown): unknown {
  for (const text of [key, value]) {
    if (typeof text === 'string' && (text.includes('\0') || !text.isWellFormed())) {
      throw new SyntaxError('A string contains U+0000 or an unpaired surrogate.');
    }
  }
  return value;
}

export function createBodyReader(schema: z.ZodType) {
  const contentType = getContentType(schema);
  const parseBody = promisify(
    isBinarySchema(schema)
      ? express.raw({ type: contentType, limit: binaryFormats.get(schema)?.maxBytes })
      : express.json({ limit: MAX_JSON_BYTES, reviver: rejectUnstorableText }),
  );

  return async (request: Request, response: Response): Promise<unknown> => {
    if (request.is(contentType) === false) {
      throw new ApiError('unsupportedMediaType', `Content-Type must be ${contentType}.`);
    }
    await parseBody(request, response);
    return request.body;
  };
}
