import type { SqlConnection } from '@/device/sql/SqlConnection';

import { runInTransaction } from './runInTransaction';

/** Applies each migration past `PRAGMA user_version` in a transaction of its own. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.execute(sql);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
