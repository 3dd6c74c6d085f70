import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './SqlConnection';

const DATABASE_NAME = 'wheeltap.db';

export class ExpoSqlConnection implements SqlConnection {
  private database: SQLiteDatabase | null = null;

  async execute(sql: string): Promise<void> {
    const database = await this.openDatabase();
    await database.execAsync(sql);
  }

  async query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const database = await this.openDatabase();
    const statement = await database.prepareAsync(sql);
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement also rejects, which would replace the original error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await statement.finalizeAsync();
    return rows;
  }

  private async openDatabase(): Promise<SQLiteDatabase> {
    this.database ??= await openDatabaseAsync(DATABASE_NAME);
    return this.database;
  }
}
