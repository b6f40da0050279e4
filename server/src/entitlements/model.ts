import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { StoreName } from '../billing/products.js';
import type { Plan } from './plans.js';

export class Entitlement extends Model<
  InferAttributes<Entitlement>,
  InferCreationAttributes<Entitlement>
> {
  declare userId: string;
  /** The plan last granted, which may have ended. Read it through getActivePlan. */
  declare plan: CreationOptional<Plan>;
  declare store: StoreName | null;
  declare willRenew: CreationOptional<boolean>;
  declare periodStart: Date | null;
  declare periodEnd: Date | null;
  // Reset at periodStart.
  declare questionsUsed: CreationOptional<number>;
  declare readingsUsed: CreationOptional<number>;
  declare compatibilityReportsUsed: CreationOptional<number>;
  // Never reset.
  declare freeQuestionsUsed: CreationOptional<number>;
  declare palmScansUsed: CreationOptional<number>;
}

export function initializeEntitlementModel(sequelize: Sequelize): void {
  Entitlement.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      plan: { type: DataTypes.TEXT, defaultValue: 'free' },
      store: DataTypes.TEXT,
      willRenew: { type: DataTypes.BOOLEAN, defaultValue: false },
      periodStart: DataTypes.DATE,
      periodEnd: DataTypes.DATE,
      questionsUsed: { type: DataTypes.INTEGER, defaultValue: 0 },
      readingsUsed: { type: DataTypes.INTEGER, defaultValue: 0 },
      compatibilityReportsUsed: { type: DataTypes.INTEGER, defaultValue: 0 },
      freeQuestionsUsed: { type: DataTypes.INTEGER, defaultValue: 0 },
      palmScansUsed: { type: DataTypes.INTEGER, defaultValue: 0 },
    },
    { sequelize, tableName: 'entitlements' },
  );
}
