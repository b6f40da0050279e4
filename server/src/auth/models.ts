import {
  DataTypes,
  Model,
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

export function initializeAuthModels(sequelize: Sequelize): void {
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
