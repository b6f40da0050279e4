import { pipeline } from 'node:stream/promises';

import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';

import { requireSession, type SessionContext } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { getErrorCode } from '../logger.js';
import { createBodyReader, getContentType, isBinarySchema, type StreamReply } from './bodies.js';
import { ApiError, type ErrorCode } from './errors.js';

const MAX_REPORTED_FIELDS = 20;

interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Reply = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/people/:id`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Sent with status 200. A route without it answers 204. */
  response?: z.ZodType<unknown, Reply>;
  /** The codes that the handler throws, beyond those that any route can return. */
  errors?: readonly ErrorCode[];
}

interface RequestContext<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  clientAddress: string;
  dependencies: Dependencies;
}

interface RouteDefinition<Caller, Params, Query, Body, Reply> extends RouteContract<
  Params,
  Query,
  Body,
  Reply
> {
  handler(context: RequestContext<Params, Query, Body> & Caller): Promise<NoInfer<Reply>>;
}

export interface Route extends RouteContract {
  requiresSession: boolean;
  handle(request: Request, response: Response, dependencies: Dependencies): Promise<void>;
}

function parseInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  // Without a schema, Output is inferred as unknown.
  if (!schema) return undefined as Output;

  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS);
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  throw new ApiError('invalidRequest', 'The request does not match its schema.', { fields });
}

async function sendStream(response: Response, contentType: string, reply: StreamReply) {
  if (reply.fileName) response.attachment(reply.fileName);
  try {
    await pipeline(reply.stream, response.type(contentType));
  } catch (error) {
    const hasClientDisconnected = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  }
}

async function sendReply(response: Response, schema: z.ZodType | undefined, reply: unknown) {
  response.setHeader('Cache-Control', 'no-store');
  if (!schema) {
    response.status(204).end();
  } else if (isBinarySchema(schema)) {
    await sendStream(response, getContentType(schema), reply as StreamReply);
  } else {
    // Parsing drops every property that the schema does not declare.
    response.json(schema.parse(reply));
  }
}

function createHandler<Caller, Params, Query, Body, Reply>(
  definition: RouteDefinition<Caller, Params, Query, Body, Reply>,
  identifyCaller: (request: Request, dependencies: Dependencies) => Promise<Caller>,
): Route['handle'] {
  const readBody = definition.body && createBodyReader(definition.body);

  return async (request, response, dependencies) => {
    const caller = await identifyCaller(request, dependencies);
    const reply = await definition.handler({
      params: parseInput<Params>(definition.params, request.params),
      query: parseInput<Query>(definition.query, request.query),
      body: parseInput(definition.body, await readBody?.(request, response)),
      clientAddress: request.ip ?? '',
      dependencies,
      ...caller,
    });
    await sendReply(response, definition.response, reply);
  };
}

/** One definition gives a route its session check, validation, types and OpenAPI operation. */
export function defineRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<SessionContext, Params, Query, Body, Reply>,
): Route {
  const handle = createHandler(definition, requireSession);
  return { ...definition, requiresSession: true, handle };
}

/** As defineRoute, for a route that needs no session. */
export function definePublicRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<object, Params, Query, Body, Reply>,
): Route {
  const handle = createHandler(definition, async () => ({}));
  return { ...definition, requiresSession: false, handle };
}

export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const { method, path, handle } of routes) {
    router[method](path, (request, response) => handle(request, response, dependencies));
  }
  return router;
}
