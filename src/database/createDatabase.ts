import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/device/sql/SqlConnection';
import { createSerialQueue } from '@/shared/utils/createSerialQueue';

import { applyMigrations } from './applyMigrations';
import migrations from './migrations/bundle.json';
import { runInTransaction } from './runInTransaction';

export interface Database {
  /** Builds queries. Run them only inside `runExclusive` or `runTransaction`, which do not nest. */
  orm: SqliteRemoteDatabase;
  /** Configures the connection and applies pending migrations. */
  open(): Promise<void>;
  /** Runs `work` after all earlier work, with nothing in between. For at most one write statement. */
  runExclusive<Result>(work: () => PromiseLike<Result>): Promise<Result>;
  runTransaction<Result>(work: () => PromiseLike<Result>): Promise<Result>;
}

// synchronous stays FULL, because NORMAL can lose the last commits on power loss.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;`;

export function createDatabase(connection: SqlConnection): Database {
  const orm = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, the driver expects the one row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  const runExclusive = createSerialQueue();

  return {
    orm,
    runExclusive,
    runTransaction: (work) => runExclusive(() => runInTransaction(connection, work)),
    open: () =>
      runExclusive(async () => {
        await connection.execute(CONNECTION_SETTINGS);
        await applyMigrations(connection, migrations);
      }),
  };
}
