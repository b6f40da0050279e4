import { Op, type WhereOptions } from 'sequelize';

import { lockUser } from '../account/users.js';
import type { Dependencies } from '../dependencies.js';
import { consumeQuestionQuota } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import { isAdult } from '../people/age.js';
import { getOwnedPerson } from '../people/service.js';
import { findLatestFinishedScan } from '../scans/service.js';
import { Question } from './model.js';
import { composeReply } from './reply.js';
import type { HistoryQuery, QuestionInput, UnchargedReply } from './schemas.js';

export const PAGE_SIZE = 10;

export async function askQuestion(
  userId: string,
  id: string,
  input: QuestionInput,
  { sequelize }: Dependencies,
): Promise<{ outcome: 'answered'; question: Question } | UnchargedReply> {
  return sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    const storedQuestion = await Question.findOne({ where: { id, userId }, transaction });
    if (storedQuestion) return { outcome: 'answered', question: storedQuestion };

    const person = await getOwnedPerson(userId, input.personId, transaction);
    const scan = await findLatestFinishedScan(person.id, transaction);
    const reply = composeReply(input, {
      palm: scan && { scanId: scan.id, analysis: scan.analysis },
      isAdult: isAdult(person),
    });
    if (reply.outcome !== 'answered') return reply;

    await consumeQuestionQuota(userId, transaction);
    const question = await Question.create(
      {
        id,
        userId,
        personId: person.id,
        mode: input.mode,
        text: input.text,
        topic: reply.topic,
        moment: input.mode === 'prashna' ? input.moment : null,
        answer: reply.answer,
        birthDetailsVersion: person.birthDetailsVersion,
      },
      { transaction },
    );
    return { outcome: 'answered', question };
  });
}

async function createCursorFilter(userId: string, id: string): Promise<WhereOptions<Question>> {
  const cursor = await Question.findOne({ where: { id, userId }, attributes: ['askedAt'] });
  if (!cursor) throw new ApiError('notFound', `Question ${id} does not exist.`);
  const { askedAt } = cursor;
  return { [Op.or]: [{ askedAt: { [Op.lt]: askedAt } }, { askedAt, id: { [Op.lt]: id } }] };
}

export async function listQuestions(userId: string, { personId, mode, before }: HistoryQuery) {
  await getOwnedPerson(userId, personId);
  const rows = await Question.findAll({
    where: { personId, mode, ...(before && (await createCursorFilter(userId, before))) },
    order: [
      ['askedAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_SIZE + 1,
  });
  const questions = rows.slice(0, PAGE_SIZE);
  const lastQuestion = rows.length > PAGE_SIZE ? questions.at(-1) : undefined;
  return { questions, nextCursor: lastQuestion?.id ?? null };
}
