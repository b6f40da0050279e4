import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Plan } from '../entitlements/plans.js';
import type { OneOffType, PurchaseStatus, StoreName } from './products.js';

/** The last known state of a store subscription. The user's Entitlement is derived from these. */
export class Subscription extends Model<
  InferAttributes<Subscription>,
  InferCreationAttributes<Subscription>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare store: StoreName;
  declare storeKey: string;
  declare orderId: string | null;
  declare plan: Plan;
  declare status: PurchaseStatus | 'replaced';
  declare willRenew: boolean;
  declare periodStart: Date;
  declare periodEnd: Date | null;
  declare nextCheckAt: Date | null;
}

export class OneOffPurchase extends Model<
  InferAttributes<OneOffPurchase>,
  InferCreationAttributes<OneOffPurchase>
> {
  declare id: string;
  declare userId: string;
  declare type: OneOffType;
  declare personIds: string[];
  declare status: 'pending' | 'paid' | 'failed' | 'refunded';
  /** The app gives it to the store, so the receipt names the purchase that it pays for. */
  declare accountToken: CreationOptional<string>;
  declare store: StoreName | null;
  /** Apple's transactionId or Google's purchaseToken. */
  declare storeKey: string | null;
  declare orderId: string | null;
  declare needsAcknowledgement: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initializeBillingModels(sequelize: Sequelize): void {
  Subscription.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      store: DataTypes.TEXT,
      storeKey: DataTypes.TEXT,
      orderId: DataTypes.TEXT,
      plan: DataTypes.TEXT,
      status: DataTypes.TEXT,
      willRenew: DataTypes.BOOLEAN,
      periodStart: DataTypes.DATE,
      periodEnd: DataTypes.DATE,
      nextCheckAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'subscriptions' },
  );
  OneOffPurchase.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      type: DataTypes.TEXT,
      personIds: DataTypes.ARRAY(DataTypes.UUID),
      status: DataTypes.TEXT,
      accountToken: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4 },
      store: DataTypes.TEXT,
      storeKey: DataTypes.TEXT,
      orderId: DataTypes.TEXT,
      needsAcknowledgement: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'one_off_purchases' },
  );
}
