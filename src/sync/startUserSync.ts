import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { NetworkState } from '@/device/network/NetworkGateway';
import type { CoreServices } from '@/services/createServices';
import type { LiveUpdate } from '@/shared/api/types';

import type { CatalogStore } from './catalogs/catalogStore';
import { createOfflineDataTask } from './catalogs/createOfflineDataTask';
import { refreshStoredCar } from './catalogs/refreshCars';
import { watchRelocation } from './catalogs/watchRelocation';
import { createRefreshTask } from './createRefreshTask';
import { refreshDeliveries } from './deliveries/refreshDeliveries';
import { connectLiveUpdates } from './live/connectLiveUpdates';
import { deleteExpiredMedia } from './media/deleteExpiredMedia';
import type { ActiveSendStore } from './queue/activeSendStore';
import { createSendQueue } from './queue/createSendQueue';
import type { SendQueue } from './queue/createSendQueue';
import { renewToken } from './renewToken';
import { disposeWithScope } from './UserScope';
import type { UserScope } from './UserScope';

const DUE_CHECK_INTERVAL_MS = millisecondsInMinute;
const DELIVERY_POLL_INTERVAL_MS = 5 * millisecondsInMinute;

export interface SyncStores {
  catalogStore: CatalogStore;
  activeSendStore: ActiveSendStore;
}

export interface UserSync {
  queue: SendQueue;
  refreshAll(): Promise<boolean>;
}

function hasReconnected(state: NetworkState, previous: NetworkState): boolean {
  if (!state.isConnected) return false;
  return !previous.isConnected || (state.isReachable === true && previous.isReachable === false);
}

/** Decides when each kind of background work runs for one user, until `scope` ends. */
export function startUserSync(
  services: CoreServices,
  scope: UserScope,
  stores: SyncStores,
): UserSync {
  const { connectivity, device, location } = services;
  const offlineData = createOfflineDataTask(services, scope, stores.catalogStore);
  const deliveries = createRefreshTask(device.clock, DELIVERY_POLL_INTERVAL_MS, () =>
    refreshDeliveries(services, scope),
  );
  const maintenance = createRefreshTask(device.clock, millisecondsInHour, async () => {
    await renewToken(services);
    await deleteExpiredMedia(services);
  });
  const queue = createSendQueue(
    services,
    scope,
    stores.activeSendStore,
    () => void deliveries.runNow(),
  );

  function runDueTasks(): void {
    if (!connectivity.getState().isConnected) return;
    for (const task of [offlineData, deliveries, maintenance]) task.runIfDue();
  }

  function resumeWork(): void {
    void queue.startAllRetryCycles();
    runDueTasks();
  }

  function catchUp(): void {
    void queue.startAllRetryCycles();
    void deliveries.runNow();
    void offlineData.runNow();
  }

  function reloadCars(): void {
    offlineData.expireCars();
    if (connectivity.getState().isConnected) void offlineData.runNow();
  }

  function applyUpdate({ kind, id }: LiveUpdate): void {
    if (kind === 'delivery') void deliveries.runNow();
    if (kind === 'catalog') reloadCars();
    // After a failure, the next download of detached cars brings the change.
    if (kind === 'car' && id !== null) refreshStoredCar(services, id).catch(() => undefined);
  }

  const dueCheckTimer = setInterval(runDueTasks, DUE_CHECK_INTERVAL_MS);
  disposeWithScope(
    scope,
    () => clearInterval(dueCheckTimer),
    watchRelocation(location, reloadCars),
    connectivity.subscribe((state, previous) => {
      if (hasReconnected(state, previous)) resumeWork();
    }),
    device.lifecycle.subscribe((visibility) => {
      if (visibility !== 'foreground') return;
      // iOS delivers no network change while the app is suspended.
      void device.network.refresh();
      resumeWork();
    }),
  );
  connectLiveUpdates(services, scope, { onConnect: catchUp, onUpdate: applyUpdate });
  resumeWork();

  return {
    queue,
    async refreshAll() {
      await queue.startAllRetryCycles();
      offlineData.expireCars();
      const results = await Promise.all([offlineData.runNow(), deliveries.runNow()]);
      return results.every(Boolean);
    },
  };
}
