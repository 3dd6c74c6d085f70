import { QueryClient } from '@tanstack/react-query';

import { createDatabase } from '@/database/createDatabase';
import type { SqlConnection } from '@/device/sql/SqlConnection';
import { createRepositories } from '@/services/createRepositories';
import type { Repositories } from '@/services/createRepositories';

import { FakeClock } from '../gateways/FakeClock';
import { NodeSqlConnection } from './NodeSqlConnection';

/** The app's repositories on a migrated database. */
export async function openRepositories(
  connection: SqlConnection = new NodeSqlConnection(),
): Promise<Repositories> {
  const database = createDatabase(connection);
  await database.open();
  // A finite gcTime starts a timer that keeps the process alive.
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return createRepositories(database, new FakeClock({ offsetMs: 0 }), queryClient);
}
