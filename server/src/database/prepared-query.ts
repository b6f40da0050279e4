import type { Client } from 'pg';
import type { Model, ModelStatic, Sequelize } from 'sequelize';

/** The model's columns under their attribute names, for a SELECT list. */
export function formatColumnList(model: ModelStatic<Model>): string {
  return Object.entries(model.getAttributes())
    .map(([attribute, { field }]) => `${field} AS "${attribute}"`)
    .join(', ');
}

/**
 * For the few reads that every request or app launch makes. Sequelize cannot prepare statements,
 * and planning one of these queries takes PostgreSQL longer than running it.
 */
export function definePreparedQuery<Row extends object>(name: string, buildSql: () => string) {
  // Built on first use, since the models are initialized after this module is loaded.
  let text: string | undefined;

  return async ({ connectionManager }: Sequelize, ...values: string[]): Promise<Row[]> => {
    text ??= buildSql();
    const client = (await connectionManager.getConnection({ type: 'write' })) as Client;
    try {
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      connectionManager.releaseConnection(client);
    }
  };
}
