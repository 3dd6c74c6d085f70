import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { SqlConnection, SqlValue } from '@/device/sql/SqlConnection';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

/** Real SQLite through `node:sqlite`. Foreign keys start off, as in expo-sqlite. */
export class NodeSqlConnection implements SqlConnection {
  private readonly database: DatabaseSync;
  private readonly statements = new Map<string, StatementSync>();
  private areWritesFailing = false;
  private isTerminated = false;

  constructor(source: string | DatabaseSync = ':memory:') {
    this.database = typeof source === 'string' ? new DatabaseSync(source) : source;
    this.database.exec('PRAGMA foreign_keys = OFF');
  }

  execute(sql: string): Promise<void> {
    return this.runStatement(sql, () => this.database.exec(sql));
  }

  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    return this.runStatement(sql, () => {
      const rows = this.getStatement(sql).all(...parameters) as unknown as SqlValue[][];
      // Arrays from node:sqlite belong to another realm under Jest, which fails strict equality.
      return Array.from(rows, (row) => [...row]);
    });
  }

  /** While true, every write statement fails with the message of SQLITE_FULL. */
  setWritesFailing(areWritesFailing: boolean): void {
    this.areWritesFailing = areWritesFailing;
  }

  /**
   * Returns a new connection to the same data, as after a process kill: an open transaction is
   * rolled back, and later calls on this connection never settle.
   */
  reopen(): NodeSqlConnection {
    this.isTerminated = true;
    if (this.database.isTransaction) this.database.exec('ROLLBACK');
    return new NodeSqlConnection(this.database);
  }

  close(): void {
    this.isTerminated = true;
    this.database.close();
  }

  private getStatement(sql: string): StatementSync {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.database.prepare(sql);
      statement.setReturnArrays(true);
      this.statements.set(sql, statement);
    }
    return statement;
  }

  private runStatement<Result>(sql: string, run: () => Result): Promise<Result> {
    if (this.isTerminated) return new Promise<never>(() => undefined);
    if (this.areWritesFailing && WRITE_STATEMENT.test(sql)) {
      return Promise.reject(new Error('database or disk is full'));
    }
    try {
      return Promise.resolve(run());
    } catch (error) {
      // The original is not an `instanceof Error` in Jest's realm.
      return Promise.reject(new Error((error as Error).message));
    }
  }
}
