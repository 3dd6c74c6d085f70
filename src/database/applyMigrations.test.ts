import { NodeSqlConnection } from '@dev/testing/NodeSqlConnection';
import { openRepositories } from '@dev/testing/openRepositories';
import { buildInspection, completeInspection } from '@dev/testing/sampleData';

import { applyMigrations } from './applyMigrations';
import { createDatabase } from './createDatabase';
import { createInspectionRows } from './inspectionRows';
import migrations from './migrations/bundle.json';

test('a later migration keeps a stored inspection whole', async () => {
  const connection = new NodeSqlConnection();
  const inspection = completeInspection(buildInspection());
  await (await openRepositories(connection)).inspections.addInspection(inspection);

  await applyMigrations(connection, [
    ...migrations,
    'ALTER TABLE inspections ADD COLUMN added TEXT',
  ]);

  expect(
    await createInspectionRows(createDatabase(connection)).findInspection(inspection.id),
  ).toEqual(inspection);
});

test('a failed migration is rolled back and can run again', async () => {
  const connection = new NodeSqlConnection();
  await expect(applyMigrations(connection, ['CREATE TABLE first (id); INVALID'])).rejects.toThrow(
    'INVALID',
  );

  await applyMigrations(connection, ['CREATE TABLE first (id)']);

  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database of a newer release is refused', async () => {
  const connection = new NodeSqlConnection();
  await connection.execute('PRAGMA user_version = 2');

  await expect(applyMigrations(connection, ['SELECT 1'])).rejects.toThrow('version 2 is newer');
});
