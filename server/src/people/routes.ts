import type { InferAttributes } from 'sequelize';
import { z } from 'zod';

import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import type { Person } from './model.js';
import { PersonInputSchema, PersonSchema } from './schemas.js';
import { deletePerson, savePerson, selectPeople } from './service.js';

function serializePerson(person: InferAttributes<Person>) {
  return { ...person, timeKnown: person.birthTime !== null };
}

export const peopleRoutes = [
  defineRoute({
    method: 'get',
    path: '/people',
    operationId: 'listPeople',
    summary: "List the account's people, the account holder first",
    response: z.object({ people: z.array(PersonSchema) }),
    async handler({ user, dependencies }) {
      const people = await selectPeople(dependencies.sequelize, user.id);
      return { people: people.map(serializePerson) };
    },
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
    async handler({ user, params, body, dependencies }) {
      const person = await savePerson(user.id, params.id, body, dependencies);
      return serializePerson(person.get());
    },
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
