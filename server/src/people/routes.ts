import { z } from 'zod';

import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import type { Person } from './model.js';
import { PersonInputSchema, PersonSchema } from './schemas.js';
import { deletePerson, listPeople, savePerson } from './service.js';

function serializePerson(person: Person) {
  return { ...person.get(), timeKnown: person.birthTime !== null };
}

export const peopleRoutes = [
  defineRoute({
    method: 'get',
    path: '/people',
    operationId: 'listPeople',
    summary: "List the account's people, the account holder first",
    response: z.object({ people: z.array(PersonSchema) }),
    handler: async ({ user }) => ({ people: (await listPeople(user.id)).map(serializePerson) }),
  }),

  defineRoute({
    method: 'put',
    path: '/people/:id',
    operationId: 'savePerson',
    summary: 'Create or update a person under a client-generated id',
    params: IdParamsSchema,
    body: PersonInputSchema,
    response: PersonSchema,
    errors: ['planLimitReached', 'selfUnderage', 'selfRequired', 'selfAlreadyExists', 'conflict'],
    handler: async ({ user, params, body, dependencies }) =>
      serializePerson(await savePerson(user.id, params.id, body, dependencies)),
  }),

  defineRoute({
    method: 'delete',
    path: '/people/:id',
    operationId: 'deletePerson',
    summary: 'Delete a person with their scans, photos, readings and questions',
    params: IdParamsSchema,
    errors: ['selfRequired'],
    handler: ({ user, params, dependencies }) => deletePerson(user.id, params.id, dependencies),
  }),
];
