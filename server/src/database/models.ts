import type { Sequelize } from 'sequelize';

import { initializeAccountModels } from '../account/model.js';
import { initializeAuthModels } from '../auth/models.js';
import { initializeBillingModels } from '../billing/models.js';
import { initializeEntitlementModel } from '../entitlements/model.js';
import { initializeNotificationModels } from '../notifications/models.js';
import { initializePersonModel } from '../people/model.js';
import { initializeQuestionModel } from '../questions/model.js';
import { initializeReadingModel } from '../readings/model.js';
import { initializeCombinedReadingModel } from '../scans/hand-and-stars/model.js';
import { initializePalmScanModel } from '../scans/model.js';

export function initializeModels(sequelize: Sequelize): void {
  initializeAccountModels(sequelize);
  initializeAuthModels(sequelize);
  initializeNotificationModels(sequelize);
  initializePersonModel(sequelize);
  initializePalmScanModel(sequelize);
  initializeQuestionModel(sequelize);
  initializeCombinedReadingModel(sequelize);
  initializeReadingModel(sequelize);
  initializeEntitlementModel(sequelize);
  initializeBillingModels(sequelize);
}
