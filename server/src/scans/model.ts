import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { CompletedPalmAnalysis, HandSide } from '../palm/analysis-schemas.js';
import type { ScanFailureCause, ScanStatus } from './schemas.js';

/** The format of `PalmScan.analysis`. Raise it, with a migration, when the format changes. */
const ANALYSIS_VERSION = 1;

export class PalmScan extends Model<InferAttributes<PalmScan>, InferCreationAttributes<PalmScan>> {
  declare id: string;
  /** Rises with each row; it orders and pages the list. A bigint, which pg returns as text. */
  declare sequenceNumber: CreationOptional<string>;
  declare userId: string;
  declare personId: string;
  /** The hand that the user chose, until the analysis replaces it with the hand in the photo. */
  declare hand: HandSide;
  declare status: CreationOptional<ScanStatus>;
  declare failureCause: ScanFailureCause | null;
  declare photoKept: boolean;
  /** Set while the photo store holds this scan's upload or kept photo. */
  declare photoKey: string | null;
  /** Set exactly when `status` is done. */
  declare analysis: CompletedPalmAnalysis | null;
  declare analysisVersion: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
  declare statusChangedAt: CreationOptional<Date>;
}

export type FinishedScan = PalmScan & { analysis: CompletedPalmAnalysis };

export function isFinishedScan(scan: PalmScan): scan is FinishedScan {
  return scan.analysis !== null;
}

export function initializePalmScanModel(sequelize: Sequelize): void {
  PalmScan.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      sequenceNumber: DataTypes.BIGINT,
      userId: DataTypes.UUID,
      personId: DataTypes.UUID,
      hand: DataTypes.TEXT,
      status: { type: DataTypes.TEXT, defaultValue: 'capturing' },
      failureCause: DataTypes.TEXT,
      photoKept: DataTypes.BOOLEAN,
      photoKey: DataTypes.TEXT,
      analysis: DataTypes.JSONB,
      analysisVersion: { type: DataTypes.INTEGER, defaultValue: ANALYSIS_VERSION },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      statusChangedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'palm_scans' },
  );
}
