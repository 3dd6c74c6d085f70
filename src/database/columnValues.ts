import { getTableColumns, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** One placeholder per column, named after the row's property, for a prepared INSERT. */
export function createPlaceholders<Table extends SQLiteTable>(
  table: Table,
): Record<keyof Table['$inferInsert'], Placeholder> {
  const entries = Object.keys(getTableColumns(table)).map((key) => [key, sql.placeholder(key)]);
  return Object.fromEntries(entries) as Record<keyof Table['$inferInsert'], Placeholder>;
}

/** The SET clause of an upsert that replaces every column but the primary key. */
export function createUpsertValues(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
}

/**
 * A SELECT of the rows in the JSON array `rowsJson`, in the column order of `table`. SQLite unpacks
 * them, which spares the JavaScript thread one bound parameter per value.
 */
export function selectJsonRows(table: SQLiteTable, rowsJson: string): SQL {
  const values = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
  return sql`select ${sql.join(values, sql`, `)} from json_each(${rowsJson})`;
}
