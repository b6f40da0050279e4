import type { Model, ModelStatic } from 'sequelize';

import { Identity, Session } from '../auth/models.js';
import { OneOffPurchase, Subscription } from '../billing/models.js';
import { Entitlement } from '../entitlements/model.js';
import { DeviceToken, NotificationPreferences } from '../notifications/models.js';
import { Person } from '../people/model.js';
import { Question } from '../questions/model.js';
import { Reading } from '../readings/model.js';
import { CombinedReading } from '../scans/hand-and-stars/model.js';
import { PalmScan } from '../scans/model.js';
import { User } from './model.js';

export interface UserDataTable {
  /** Its rows are exported as `<table name>.json`. */
  model: ModelStatic<Model>;
  /** The attribute that holds the user's id; `userId` by default. */
  ownerAttribute?: string;
  /** Credentials, which stay out of the export. */
  secretAttributes?: readonly string[];
}

/**
 * Every table with user data. Export reads these, and deletion reaches them through
 * `REFERENCES users ON DELETE CASCADE`. A test compares both with the database's tables.
 */
export const USER_DATA_TABLES: readonly UserDataTable[] = [
  { model: User, ownerAttribute: 'id', secretAttributes: ['passwordHash'] },
  { model: Session, secretAttributes: ['tokenHash'] },
  { model: Identity, secretAttributes: ['refreshToken'] },
  { model: NotificationPreferences },
  { model: DeviceToken, secretAttributes: ['sessionTokenHash'] },
  { model: Subscription, secretAttributes: ['storeKey'] },
  { model: Person },
  { model: PalmScan },
  { model: Question },
  { model: CombinedReading },
  { model: Reading },
  { model: Entitlement },
  { model: OneOffPurchase, secretAttributes: ['storeKey'] },
];
