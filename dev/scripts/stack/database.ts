import { Client, escapeIdentifier } from 'pg';

import { ScriptError } from '../runScript';

/** Connects to the `postgres` database on the server of `databaseUrl`. */
async function withMaintenanceClient(
  databaseUrl: string,
  run: (client: Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new ScriptError(
      `Cannot connect to PostgreSQL at ${url.host}: ${String(error)}\n` +
        'Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/wheeltap_dev ' +
        'with a role that may create databases.',
    );
  }
  try {
    await run(client, databaseName);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  });
}
