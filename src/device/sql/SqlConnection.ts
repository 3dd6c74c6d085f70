export type SqlValue = string | number | null;

/** One SQLite connection, opened on first use. The caller runs one call at a time. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves to its rows, each as values in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
