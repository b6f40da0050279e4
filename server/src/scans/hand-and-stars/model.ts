import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { CombinedRow } from './schemas.js';

/** The format of `CombinedReading.rows`. Raise it, with a migration, when the format changes. */
const ROWS_VERSION = 1;

/** The Hand and Stars report of one scan. */
export class CombinedReading extends Model<
  InferAttributes<CombinedReading>,
  InferCreationAttributes<CombinedReading>
> {
  declare palmScanId: string;
  declare userId: string;
  declare personId: string;
  declare birthDetailsVersion: number;
  declare rows: CombinedRow[];
  declare rowsVersion: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

export function initializeCombinedReadingModel(sequelize: Sequelize): void {
  CombinedReading.init(
    {
      palmScanId: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      personId: DataTypes.UUID,
      birthDetailsVersion: DataTypes.INTEGER,
      rows: DataTypes.JSONB,
      rowsVersion: { type: DataTypes.INTEGER, defaultValue: ROWS_VERSION },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'combined_readings' },
  );
}
