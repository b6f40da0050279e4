import type { InferAttributes, Transaction } from 'sequelize';

import { lockUser } from '../account/users.js';
import { defineBatchedQuery, formatColumnList } from '../database/batched-query.js';
import type { Dependencies } from '../dependencies.js';
import { assertPersonAllowed } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import { getPersonPhotoPrefix } from '../photos/photo-store.js';
import { isAdult } from './age.js';
import { Person } from './model.js';
import type { PersonInput } from './schemas.js';

const BIRTH_DETAIL_FIELDS = [
  'gender',
  'birthDate',
  'birthTime',
  'lat',
  'lon',
  'utcOffsetMinutes',
  'tzName',
] as const;

/** Throws notFound for another user's person, exactly as for an unknown id. */
export async function getOwnedPerson(
  userId: string,
  personId: string,
  transaction?: Transaction,
): Promise<Person> {
  const person = await Person.findOne({ where: { id: personId, userId }, transaction });
  if (!person) throw new ApiError('notFound', `Person ${personId} does not exist.`);
  return person;
}

/** The account holder first, then in the order of creation. */
export const selectPeople = defineBatchedQuery<InferAttributes<Person>>(
  'selectPeople',
  () => `
    SELECT ${formatColumnList(Person)}, user_id AS "batchKey" FROM people
    WHERE user_id = ANY($1) ORDER BY is_self DESC, created_at, id`,
);

function assertExactlyOneSelf(people: readonly { isSelf: boolean }[]): void {
  const selfCount = people.filter(({ isSelf }) => isSelf).length;
  if (selfCount === 0) throw new ApiError('selfRequired', 'One person must have isSelf true.');
  if (selfCount > 1) throw new ApiError('selfAlreadyExists', 'Another person has isSelf true.');
}

export async function savePerson(
  userId: string,
  id: string,
  input: PersonInput,
  { sequelize }: Dependencies,
): Promise<Person> {
  if (input.isSelf && !isAdult(input)) {
    throw new ApiError('selfUnderage', 'The account holder must be 18 or over.');
  }
  const values = { ...input, hindiPlaceName: input.hindiPlaceName ?? null };

  return sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    const people = await Person.findAll({ where: { userId }, transaction });
    const existing = people.find((person) => person.id === id);
    assertExactlyOneSelf([...people.filter((person) => person !== existing), input]);

    if (!existing) {
      await assertPersonAllowed(userId, people.length, transaction);
      return Person.create({ ...values, id, userId }, { transaction });
    }
    const hasNewBirthDetails = BIRTH_DETAIL_FIELDS.some((name) => existing[name] !== input[name]);
    const birthDetailsVersion = existing.birthDetailsVersion + (hasNewBirthDetails ? 1 : 0);
    return existing.update({ ...values, birthDetailsVersion }, { transaction });
  });
}

/** Succeeds for an unknown id, so that a retry is safe. Scans and readings go by cascade. */
export async function deletePerson(
  userId: string,
  id: string,
  { photoStore }: Dependencies,
): Promise<void> {
  const person = await Person.findOne({ where: { id, userId } });
  if (person?.isSelf) throw new ApiError('selfRequired', 'The account holder cannot be deleted.');

  await person?.destroy();
  await photoStore.remove(getPersonPhotoPrefix({ id, userId }));
}
