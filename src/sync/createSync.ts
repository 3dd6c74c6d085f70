import type { Unsubscribe } from '@/device/types';
import type { SendDetails } from '@/domain/conclusion';
import type { CoreServices } from '@/services/createServices';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import { createCatalogStore, loadCatalogState } from './catalogs/catalogStore';
import { createCorrector, discardUnfinishedCorrection } from './deliveries/createCorrector';
import { deleteOrphanFiles } from './media/deleteOrphanFiles';
import { createActiveSendStore } from './queue/activeSendStore';
import { startUserSync } from './startUserSync';
import type { SyncStores, UserSync } from './startUserSync';
import { disposeWithScope, watchUserScopes } from './UserScope';

export interface Sync extends SyncStores {
  /** Must resolve before the first screen, because it deletes files that have no record. */
  load(): Promise<void>;
  /** Works for whichever user is signed in, also while the PIN screen or the location gate is shown. */
  start(): Unsubscribe;
  /** Resolves once the inspection is queued. Does nothing when it is already queued or sent. */
  sendInspection(id: string, details: SendDetails): Promise<void>;
  /** Queues a failed inspection, unedited. */
  sendAgain(id: string): Promise<void>;
  /** Starts a new retry cycle for a queued inspection. */
  retryInspection(id: string): Promise<void>;
  /** Resolves to the id of the one editable copy of an inspection that accounting refused. */
  correctInspection(refusedId: string): Promise<string>;
  /** Retries the queue, and resolves to whether catalogs, cars and delivery states are now current. */
  refreshAll(): Promise<boolean>;
}

export function createSync(services: CoreServices): Sync {
  const { device, repositories, session } = services;
  const stores = { catalogStore: createCatalogStore(), activeSendStore: createActiveSendStore() };
  let userSync: UserSync | null = null;

  async function retryInspection(id: string): Promise<void> {
    await userSync?.queue.startRetryCycle(id);
  }

  return {
    ...stores,
    retryInspection,
    correctInspection: createCorrector(services),

    async load() {
      await loadCatalogState(stores.catalogStore, repositories);
      // Files that cannot be deleted must not keep the app from opening.
      await Promise.allSettled([
        discardUnfinishedCorrection(services),
        deleteOrphanFiles(services),
      ]);
    },

    start: () =>
      watchUserScopes(session, (scope) => {
        userSync = startUserSync(services, scope, stores);
        disposeWithScope(scope, () => (userSync = null));
      }),

    async sendInspection(id, details) {
      await repositories.sendQueue.enqueueInspection(id, details);
      await retryInspection(id);
    },

    async sendAgain(id) {
      await repositories.sendQueue.requeueInspection(id, getTimestamp(device.clock));
      await retryInspection(id);
    },

    refreshAll: async () => userSync?.refreshAll() ?? false,
  };
}
