import type { SqlConnection } from '@/device/sql/SqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already; ROLLBACK then fails and would hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
