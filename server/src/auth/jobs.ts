import { Op } from 'sequelize';

import type { Job } from '../jobs/scheduler.js';
import { EmailCode, Session } from './models.js';

export const removeExpiredCredentialsJob: Job = {
  name: 'remove-expired-credentials',
  cron: '7 * * * *',
  async run({ sequelize }) {
    const where = { expiresAt: { [Op.lt]: new Date() } };
    await Session.destroy({ where });
    await EmailCode.destroy({ where });
    await sequelize.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
  },
};
