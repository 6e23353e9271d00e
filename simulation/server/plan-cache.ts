import { hash } from 'node:crypto';

import type pg from 'pg';

const cachingClients = new WeakSet<pg.ClientBase>();

export function getStatementName(statement: string) {
  return hash('sha1', statement);
}

/**
 * Makes `client` send each parameterized query as a named statement, which PostgreSQL plans once. On the few
 * rows of a run, planning a query takes three times as long as running it.
 */
export function enablePlanCache(client: pg.ClientBase) {
  if (cachingClients.has(client)) return;
  cachingClients.add(client);
  const runQuery = client.query.bind(client) as (...parameters: unknown[]) => unknown;
  Object.assign(client, {
    query(query: string | pg.QueryConfig, values: unknown, ...rest: unknown[]) {
      const config = typeof query === 'string' ? { text: query } : query;
      const hasValues = Array.isArray(values) && values.length > 0;
      return runQuery(
        hasValues ? { ...config, name: getStatementName(config.text) } : query,
        values,
        ...rest,
      );
    },
  });
}
