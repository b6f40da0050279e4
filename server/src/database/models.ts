import type { Sequelize } from 'sequelize';

import { initializeUserModel } from '../account/model.js';
import { initializeAuthModels } from '../auth/models.js';
import { initializeBillingModels } from '../billing/models.js';
import { initializeEntitlementModel } from '../entitlements/model.js';
import { initializePersonModel } from '../people/model.js';

export function initializeModels(sequelize: Sequelize): void {
  initializeUserModel(sequelize);
  initializeAuthModels(sequelize);
  initializePersonModel(sequelize);
  initializeEntitlementModel(sequelize);
  initializeBillingModels(sequelize);
}
