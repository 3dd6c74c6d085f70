import type { Unsubscribe } from '@/device/types';

import type { Services } from './createServices';

/** Migrates the database and loads the stored state. It can run again after a rejection. */
export async function loadServices({ database, settings, access, sync }: Services): Promise<void> {
  await database.open();
  await settings.getState().loadSettings();
  await access.load();
  await sync.load();
}

/** Starts the background work, once `loadServices` has resolved. */
export function startServices({ location, access, sync }: Services): Unsubscribe {
  const stopFunctions = [location.start(), access.start(), sync.start()];
  return () => stopFunctions.forEach((stop) => stop());
}
