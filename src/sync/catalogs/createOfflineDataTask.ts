import { millisecondsInMinute } from 'date-fns/constants';

import type { CoreServices } from '@/services/createServices';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import { createRefreshTask, hasIntervalElapsed } from '../createRefreshTask';
import type { RefreshTask } from '../createRefreshTask';
import type { UserScope } from '../UserScope';
import { storeUpdateTime } from './catalogStore';
import type { CatalogStore } from './catalogStore';
import { refreshDetachedCars } from './refreshCars';
import { refreshFaultCodes, refreshStations } from './refreshCatalogs';

const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;

export interface OfflineDataTask extends RefreshTask {
  /** Makes the next run download the cars even when they are recent. */
  expireCars(): void;
}

/** An unchanged catalog costs one 304, but cars are downloaded in full, so only they are throttled. */
export function createOfflineDataTask(
  services: CoreServices,
  scope: UserScope,
  store: CatalogStore,
): OfflineDataTask {
  const {
    device: { clock },
    repositories,
  } = services;
  let carsRefreshedAt: number | null = null;
  let areCarsExpired = false;

  async function refreshCatalogs(): Promise<void> {
    await refreshFaultCodes(services, scope.signal);
    store.setState({ progress: 0.3 });
    await refreshStations(services, scope.signal);
    store.setState({ progress: 0.7 });
    await storeUpdateTime(store, repositories, { updatedAt: getTimestamp(clock) });
  }

  async function refreshCarsIfDue(): Promise<void> {
    if (!areCarsExpired && !hasIntervalElapsed(clock, carsRefreshedAt, REFRESH_INTERVAL_MS)) return;
    areCarsExpired = false;
    carsRefreshedAt = null;
    if (!(await refreshDetachedCars(services, scope))) return;
    await storeUpdateTime(store, repositories, { carsUpdatedAt: getTimestamp(clock) });
    carsRefreshedAt = clock.getTime();
  }

  const task = createRefreshTask(clock, REFRESH_INTERVAL_MS, async () => {
    store.setState({ isRefreshing: true, progress: 0.05, hasFailed: false });
    try {
      // A catalog that is too large for the link must not keep the cars from arriving.
      try {
        await refreshCatalogs();
      } finally {
        await refreshCarsIfDue();
      }
      store.setState({ isRefreshing: false, progress: 1 });
    } catch (error) {
      store.setState({ isRefreshing: false, hasFailed: !scope.signal.aborted });
      throw error;
    }
  });

  return {
    ...task,
    expireCars() {
      areCarsExpired = true;
    },
  };
}
