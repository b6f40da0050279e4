import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { OneOffType, StoreName } from './products.js';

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
