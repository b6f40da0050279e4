import { Op } from 'sequelize';

import { ExportLease } from '../account/model.js';
import { EmailCode, Session, UsedNonce } from '../auth/models.js';
import type { Job } from './scheduler.js';

export const removeExpiredRowsJob: Job = {
  name: 'remove-expired-rows',
  cron: '7 * * * *',
  async run({ sequelize }) {
    const where = { expiresAt: { [Op.lt]: new Date() } };
    await Session.destroy({ where });
    await EmailCode.destroy({ where });
    await UsedNonce.destroy({ where });
    await ExportLease.destroy({ where });
    await sequelize.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
  },
};
