import { z } from 'zod';

import { defineRoute } from '../http/define-route.js';
import { DeviceToken, NotificationPreferences } from './models.js';

const PreferencesSchema = z
  .object({
    dailyTip: z.boolean(),
    retrograde: z.boolean(),
    fullMoon: z.boolean(),
    localHour: z.int().min(0).max(23),
  })
  .meta({ id: 'NotificationPreferences' });

const DEFAULT_PREFERENCES = { dailyTip: false, retrograde: false, fullMoon: false, localHour: 7 };

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    operationId: 'getNotificationPreferences',
    summary: 'Get the notification preferences',
    response: PreferencesSchema,
    handler: async ({ user }) =>
      (await NotificationPreferences.findByPk(user.id)) ?? DEFAULT_PREFERENCES,
  }),

  defineRoute({
    method: 'put',
    path: '/me/notification-preferences',
    operationId: 'saveNotificationPreferences',
    summary: 'Replace the notification preferences',
    body: PreferencesSchema,
    response: PreferencesSchema,
    async handler({ user, body }) {
      await NotificationPreferences.upsert({ ...body, userId: user.id });
      return body;
    },
  }),

  defineRoute({
    method: 'put',
    path: '/me/device-token',
    operationId: 'saveDeviceToken',
    summary: "Register this session's push token, until the session ends",
    body: z.object({ token: z.string().min(1).max(4096), platform: z.enum(['ios', 'android']) }),
    async handler({ user, sessionTokenHash, body }) {
      await DeviceToken.upsert({ ...body, sessionTokenHash, userId: user.id });
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/me/device-token',
    operationId: 'deleteDeviceToken',
    summary: "Remove this session's push token",
    async handler({ sessionTokenHash }) {
      await DeviceToken.destroy({ where: { sessionTokenHash } });
    },
  }),
];
