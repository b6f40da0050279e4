import { defineRoute } from '../http/define-route.js';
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
];
