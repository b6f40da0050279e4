import { Op, type Transaction, type WhereOptions } from 'sequelize';

import { lockUser } from '../account/users.js';
import type { Dependencies } from '../dependencies.js';
import { consumeCompatibilityQuota, consumeReadingQuota } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import { assertAdult, getLatestCurrentDate, isAdult } from '../people/age.js';
import type { Person } from '../people/model.js';
import { getOwnedPerson } from '../people/service.js';
import { getShortName } from '../people/short-name.js';
import { findLatestFinishedScan } from '../scans/service.js';
import { toEpochDay } from './chart-lookup.js';
import type { ComposerContext } from './composer/context.js';
import { composeCompatibilityReport } from './kinds/compatibility.js';
import { composeDailyReading } from './kinds/daily.js';
import type { Draft } from './kinds/draft.js';
import { composeNatalReading } from './kinds/natal.js';
import { composeWeeklyReading } from './kinds/weekly.js';
import { composeYearAheadReading } from './kinds/year-ahead.js';
import { Reading } from './model.js';
import { whereCurrentOn } from './queries.js';
import type { ChartedPerson, PersonalKind, ReadingInput } from './schemas.js';
import type { ChartSnapshot } from './snapshot-schemas.js';

export const READING_COMPOSERS: Record<PersonalKind, (context: ComposerContext) => Draft> = {
  daily: composeDailyReading,
  weekly: composeWeeklyReading,
  natal: composeNatalReading,
  yearAhead: composeYearAheadReading,
};

/** Time zones span just over a day. The bound also limits how many free readings can be stored. */
const MAX_DATE_DIFFERENCE_DAYS = 2;

interface SaveRequest {
  id: string;
  userId: string;
  transaction: Transaction;
}

async function getChartedPerson(
  { id, birthDetailsVersion, snapshot }: ChartedPerson,
  { userId, transaction }: SaveRequest,
): Promise<Person> {
  const person = await getOwnedPerson(userId, id, transaction);
  if (birthDetailsVersion !== person.birthDetailsVersion) {
    throw new ApiError(
      'conflict',
      `birthDetailsVersion ${birthDetailsVersion} is not the current one.`,
    );
  }
  if (
    Math.abs(toEpochDay(snapshot.date) - toEpochDay(getLatestCurrentDate())) >
    MAX_DATE_DIFFERENCE_DAYS
  ) {
    throw new ApiError('dateIncorrect', `snapshot.date ${snapshot.date} is not today's date.`);
  }
  return person;
}

function identifyPeople(person: Person, partner: Person | null) {
  return {
    personId: person.id,
    birthDetailsVersion: person.birthDetailsVersion,
    partnerId: partner?.id ?? null,
    partnerBirthDetailsVersion: partner?.birthDetailsVersion ?? null,
  };
}

function findSaved(conditions: WhereOptions<Reading>[], { transaction }: SaveRequest) {
  return Reading.findOne({
    where: { [Op.and]: conditions },
    order: [['sequenceNumber', 'DESC']],
    transaction,
  });
}

export async function createComposerContext(
  person: Person,
  snapshot: ChartSnapshot,
  transaction: Transaction,
): Promise<ComposerContext> {
  const scan = await findLatestFinishedScan(person.id, transaction);
  return {
    snapshot,
    palm: scan && { scanId: scan.id, analysis: scan.analysis },
    isAdult: isAdult(person),
  };
}

/** Of the five kinds, only the natal reading draws on the palm. */
async function lacksLatestScan(reading: Reading, transaction: Transaction): Promise<boolean> {
  if (reading.kind !== 'natal') return false;
  const scan = await findLatestFinishedScan(reading.personId, transaction);
  return scan !== null && scan.createdAt > reading.createdAt;
}

async function savePersonalReading(
  kind: PersonalKind,
  charted: ChartedPerson,
  request: SaveRequest,
): Promise<Reading> {
  const { id, userId, transaction } = request;
  const { snapshot } = charted;
  const person = await getChartedPerson(charted, request);
  const identity = { kind, ...identifyPeople(person, null) };
  const saved = await findSaved([identity, whereCurrentOn(snapshot.date)], request);
  if (saved && !(await lacksLatestScan(saved, transaction))) return saved;

  if (!saved) await consumeReadingQuota(person, kind, transaction);
  const draft = READING_COMPOSERS[kind](await createComposerContext(person, snapshot, transaction));
  return Reading.create(
    { id, userId, ...identity, ...draft, periodStart: snapshot.date },
    { transaction },
  );
}

async function saveCompatibilityReport(
  input: Extract<ReadingInput, { kind: 'compatibility' }>,
  request: SaveRequest,
): Promise<Reading> {
  const { id, userId, transaction } = request;
  const { kind, person, partner, match } = input;
  const bride = await getChartedPerson(person, request);
  const groom = await getChartedPerson(partner, request);
  assertAdult(bride);
  assertAdult(groom);
  const eitherOrder = { [Op.or]: [identifyPeople(bride, groom), identifyPeople(groom, bride)] };
  const saved = await findSaved([{ kind }, eitherOrder], request);
  if (saved) return saved;

  await consumeCompatibilityQuota(userId, [bride.id, groom.id], transaction);
  const draft = composeCompatibilityReport(
    [
      { side: 'bride', name: getShortName(bride.name, groom.name), snapshot: person.snapshot },
      { side: 'groom', name: getShortName(groom.name, bride.name), snapshot: partner.snapshot },
    ],
    match,
  );
  const identity = { id, userId, kind, ...identifyPeople(bride, groom) };
  return Reading.create(
    { ...identity, ...draft, periodStart: person.snapshot.date },
    { transaction },
  );
}

/**
 * Charges only for a new reading. A retry of `id`, or a request for a reading that is still current
 * for the same birth details, returns the saved one, whose id may then differ from `id`. A current
 * natal reading that predates the person's latest scan is written again without a charge.
 */
export function saveReading(
  userId: string,
  id: string,
  input: ReadingInput,
  { sequelize }: Dependencies,
): Promise<Reading> {
  return sequelize.transaction(async (transaction) => {
    const request = { id, userId, transaction };
    await lockUser(userId, transaction);
    const saved = await findSaved([{ id, userId }], request);
    if (saved) return saved;
    return input.kind === 'compatibility'
      ? saveCompatibilityReport(input, request)
      : savePersonalReading(input.kind, input.person, request);
  });
}
