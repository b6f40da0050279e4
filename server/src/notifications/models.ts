import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class NotificationPreferences extends Model<
  InferAttributes<NotificationPreferences>,
  InferCreationAttributes<NotificationPreferences>
> {
  declare userId: string;
  declare dailyTip: boolean;
  declare retrograde: boolean;
  declare fullMoon: boolean;
  declare localHour: number;
}

/** Belongs to a session, so signing out removes it. */
export class DeviceToken extends Model<
  InferAttributes<DeviceToken>,
  InferCreationAttributes<DeviceToken>
> {
  declare sessionTokenHash: string;
  declare userId: string;
  declare token: string;
  declare platform: 'ios' | 'android';
}

export function initializeNotificationModels(sequelize: Sequelize): void {
  NotificationPreferences.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      dailyTip: DataTypes.BOOLEAN,
      retrograde: DataTypes.BOOLEAN,
      fullMoon: DataTypes.BOOLEAN,
      localHour: DataTypes.INTEGER,
    },
    { sequelize, tableName: 'notification_preferences' },
  );
  DeviceToken.init(
    {
      sessionTokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      token: DataTypes.TEXT,
      platform: DataTypes.TEXT,
    },
    { sequelize, tableName: 'device_tokens' },
  );
}
