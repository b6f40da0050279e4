import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { ReadingBody, ReadingKind } from './schemas.js';
import type { LocalizedText } from './source-schemas.js';

export class Reading extends Model<InferAttributes<Reading>, InferCreationAttributes<Reading>> {
  declare id: string;
  /** Rises with each row; it orders and pages the list. A bigint, which pg returns as text. */
  declare sequenceNumber: CreationOptional<string>;
  declare userId: string;
  declare kind: ReadingKind;
  declare personId: string;
  declare partnerId: string | null;
  declare birthDetailsVersion: number;
  declare partnerBirthDetailsVersion: number | null;
  declare periodStart: string;
  declare periodEnd: string | null;
  declare headline: LocalizedText;
  declare body: ReadingBody;
  declare createdAt: CreationOptional<Date>;
}

export function initializeReadingModel(sequelize: Sequelize): void {
  Reading.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      sequenceNumber: DataTypes.BIGINT,
      userId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      personId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      birthDetailsVersion: DataTypes.INTEGER,
      partnerBirthDetailsVersion: DataTypes.INTEGER,
      periodStart: DataTypes.DATEONLY,
      periodEnd: DataTypes.DATEONLY,
      headline: DataTypes.JSONB,
      body: DataTypes.JSONB,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'readings' },
  );
}
