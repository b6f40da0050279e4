import { z } from 'zod';

import { defineStreamResponse } from '../http/bodies.js';
import { defineRoute } from '../http/define-route.js';
import { deleteAccount } from './deletion.js';
import { createExport } from './export.js';
import { serializeUser } from './model.js';
import { UserSchema, UserUpdateSchema } from './schemas.js';
import { lockUser } from './users.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getUser',
    summary: 'Get the signed-in user',
    response: UserSchema,
    handler: async ({ user }) => user,
  }),

  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateUser',
    summary: 'Change the language or the home city',
    body: UserUpdateSchema,
    response: UserSchema,
    handler: ({ user, body, dependencies }) =>
      dependencies.sequelize.transaction(async (transaction) => {
        const stored = await lockUser(user.id, transaction);
        return serializeUser(await stored.update(body, { transaction }));
      }),
  }),

  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account with all its data and photos',
    response: z.object({
      requiresManualAppleRevocation: z
        .boolean()
        .describe(
          "Apple's token was not revoked, so the user should do it in the phone's settings.",
        ),
    }),
    handler: ({ user, dependencies }) => deleteAccount(user.id, dependencies),
  }),

  defineRoute({
    method: 'get',
    path: '/export',
    operationId: 'exportData',
    summary: "Download a zip of the user's data as JSON, with their photos",
    response: defineStreamResponse('application/zip'),
    errors: ['rateLimited'],
    async handler({ user, dependencies }) {
      await dependencies.rateLimits.exportByUser.consume(user.id);
      return { stream: await createExport(user.id, dependencies), fileName: 'tararekha-data.zip' };
    },
  }),
];
