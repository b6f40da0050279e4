import { Op, type WhereOptions } from 'sequelize';

import { splitPage } from '../database/paging.js';
import { ApiError } from '../http/errors.js';
import { Reading } from './model.js';
import type { ReadingListQuery } from './schemas.js';

export const PAGE_SIZE = 50;

export async function getOwnedReading(userId: string, id: string): Promise<Reading> {
  const reading = await Reading.findOne({ where: { id, userId } });
  if (!reading) throw new ApiError('notFound', `Reading ${id} does not exist.`);
  return reading;
}

/** Matches the readings whose period includes `date`. */
export function whereCurrentOn(date: string): WhereOptions<Reading> {
  return {
    [Op.or]: [
      { periodEnd: null },
      { periodStart: { [Op.lte]: date }, periodEnd: { [Op.gte]: date } },
    ],
  };
}

/** Newest first, without bodies. */
export async function listReadings(
  userId: string,
  { group, personId, currentOn, cursor }: ReadingListQuery,
) {
  const conditions: WhereOptions<Reading>[] = [
    { userId, kind: group === 'daily' ? 'daily' : { [Op.ne]: 'daily' } },
  ];
  if (personId) conditions.push({ [Op.or]: [{ personId }, { partnerId: personId }] });
  if (currentOn) conditions.push(whereCurrentOn(currentOn));
  if (cursor) conditions.push({ sequenceNumber: { [Op.lt]: cursor } });

  const rows = await Reading.findAll({
    attributes: { exclude: ['body'] },
    where: { [Op.and]: conditions },
    order: [['sequenceNumber', 'DESC']],
    limit: PAGE_SIZE + 1,
  });
  const { pageRows, nextCursor } = splitPage(rows, PAGE_SIZE);
  return { readings: pageRows, nextCursor };
}
