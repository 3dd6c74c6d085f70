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
