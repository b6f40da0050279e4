import DataLoader from 'dataloader';
import type { Client } from 'pg';
import type { Model, ModelStatic, Sequelize } from 'sequelize';

const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: 100,
  // Runs after the event loop has read every socket that is ready, so an idle server adds no delay.
  batchScheduleFn: setImmediate,
};

/** The model's columns under their attribute names, for a SELECT list. */
export function formatColumnList(model: ModelStatic<Model>): string {
  return Object.entries(model.getAttributes())
    .map(([attribute, { field }]) => `${field} AS "${attribute}"`)
    .join(', ');
}

/**
 * For the few reads that every request or app launch makes. Their cost is the round trip, so the
 * calls of one event loop iteration share one. Nothing is cached: a call's query starts after it.
 *
 * The SQL takes the array of keys as $1 and selects each row's key as "batchKey". It runs as a
 * prepared statement, which Sequelize cannot send.
 */
export function defineBatchedQuery<Row extends object>(name: string, buildSql: () => string) {
  function createLoader({ connectionManager }: Sequelize) {
    const text = buildSql();
    return new DataLoader(async (keys: readonly string[]) => {
      const client = (await connectionManager.getConnection({ type: 'write' })) as Client;
      try {
        const query = { name, text, values: [keys] };
        const { rows } = await client.query<Row & { batchKey: string }>(query);
        return keys.map((key) => rows.filter(({ batchKey }) => batchKey === key));
      } finally {
        connectionManager.releaseConnection(client);
      }
    }, LOADER_OPTIONS);
  }

  // Created on first use, since the models are initialized after this module is loaded.
  const loaders = new WeakMap<Sequelize, DataLoader<string, Row[]>>();
  return (sequelize: Sequelize, key: string): Promise<Row[]> => {
    const loader = loaders.get(sequelize) ?? createLoader(sequelize);
    loaders.set(sequelize, loader);
    return loader.load(key);
  };
}
