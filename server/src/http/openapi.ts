import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { getContentType, isBinarySchema } from './bodies.js';
import type { Route } from './define-route.js';
import { ERROR_STATUSES, ErrorSchema, type ErrorCode } from './errors.js';

function describeContent(schema: z.ZodType) {
  const binarySchema = { type: 'string', format: 'binary' } as const;
  return { [getContentType(schema)]: { schema: isBinarySchema(schema) ? binarySchema : schema } };
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const content = describeContent(ErrorSchema);
  const responses: RouteConfig['responses'] = route.response
    ? { 200: { description: 'Success', content: describeContent(route.response) } }
    : { 204: { description: 'Success' } };

  const codes: ErrorCode[] = [...(route.errors ?? [])];
  if (route.requiresSession) codes.push('unauthenticated');
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    const description = codes.filter((code) => ERROR_STATUSES[code] === status).join(', ');
    responses[status] = { description, content };
  }
  return { ...responses, default: { description: 'Any other error', content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.requiresSession ? [{ session: [] }] : [],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: describeContent(route.body) },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: readonly Route[]) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tararekha API', version: '1.1.0' },
  });
}
