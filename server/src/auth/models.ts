import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare tokenHash: string;
  declare userId: string;
  declare createdAt: Date;
  declare expiresAt: Date;
}

/** The one valid code of an address. A new code replaces it. */
export class EmailCode extends Model<
  InferAttributes<EmailCode>,
  InferCreationAttributes<EmailCode>
> {
  declare emailHash: string;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

/** A Google or Apple account that signs in to a user. */
export class Identity extends Model<InferAttributes<Identity>, InferCreationAttributes<Identity>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare provider: 'google' | 'apple';
  declare subject: string;
  /** Apple's, kept only to be revoked when the account is deleted. */
  declare refreshToken: string | null;
}

export class UsedNonce extends Model<
  InferAttributes<UsedNonce>,
  InferCreationAttributes<UsedNonce>
> {
  declare nonceHash: string;
  declare expiresAt: Date;
}

export function initializeAuthModels(sequelize: Sequelize): void {
  Identity.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      provider: DataTypes.TEXT,
      subject: DataTypes.TEXT,
      refreshToken: DataTypes.TEXT,
    },
    { sequelize, tableName: 'identities' },
  );
  UsedNonce.init(
    { nonceHash: { type: DataTypes.TEXT, primaryKey: true }, expiresAt: DataTypes.DATE },
    { sequelize, tableName: 'used_nonces' },
  );
  Session.init(
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );
  EmailCode.init(
    {
      emailHash: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'email_codes' },
  );
}
