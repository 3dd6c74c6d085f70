import { openDatabaseAsync } from 'expo-sqlite';

import { ExpoSqlConnection } from './ExpoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const openMock = openDatabaseAsync as jest.Mock;

function mockDatabase() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'a']] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  openMock
    .mockReset()
    .mockResolvedValue({ execAsync: jest.fn(), prepareAsync: async () => statement });
  return statement;
}

it('returns positional rows and finalizes the statement', async () => {
  const statement = mockDatabase();

  expect(await new ExpoSqlConnection().query('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('rejects with the error of the statement when finalizing also fails', async () => {
  const statement = mockDatabase();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(new ExpoSqlConnection().query('INSERT', [])).rejects.toThrow('UNIQUE');
});

it('uses one connection for every call', async () => {
  mockDatabase();
  const connection = new ExpoSqlConnection();
  await connection.execute('BEGIN');
  await connection.query('SELECT 1', []);

  expect(openMock).toHaveBeenCalledTimes(1);
});

it('opens again after a failed open', async () => {
  mockDatabase();
  openMock.mockRejectedValueOnce(new Error('unable to open database file'));
  const connection = new ExpoSqlConnection();

  await expect(connection.execute('BEGIN')).rejects.toThrow('unable to open');
  await expect(connection.execute('BEGIN')).resolves.toBeUndefined();
});
