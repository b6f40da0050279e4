import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { z } from 'zod';

import type { Language } from '../http/schemas.js';
import type { UserSchema } from './schemas.js';

export type UserProfile = z.infer<typeof UserSchema>;

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  /** Always a verified address. Null when the identity provider gave none. */
  declare email: string | null;
  /** How the account was created. */
  declare provider: UserProfile['provider'];
  declare passwordHash: string | null;
  declare language: Language;
  declare homeCityId: string | null;
  declare ageConfirmedAt: CreationOptional<Date>;
  declare createdAt: CreationOptional<Date>;
}

/** Marks a running export, on any instance, so that the user's photos are not removed under it. */
export class ExportLease extends Model<
  InferAttributes<ExportLease>,
  InferCreationAttributes<ExportLease>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare expiresAt: Date;
}

export function initializeAccountModels(sequelize: Sequelize): void {
  ExportLease.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'export_leases' },
  );
  User.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      email: DataTypes.TEXT,
      provider: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      language: DataTypes.TEXT,
      homeCityId: DataTypes.TEXT,
      ageConfirmedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'users' },
  );
}

export function serializeUser(user: User): UserProfile {
  const { passwordHash, ...attributes } = user.get();
  return { ...attributes, hasPassword: passwordHash !== null };
}
