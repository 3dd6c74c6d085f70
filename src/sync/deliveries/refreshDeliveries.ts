import type { CoreServices } from '@/services/createServices';
import { fetchDeliveries, MAX_DELIVERY_ID_COUNT } from '@/shared/api/inspectionApi';

import type { UserScope } from '../UserScope';

/** Asks for the state of each sent inspection that accounting is not known to have received. */
export async function refreshDeliveries(
  { http, repositories: { deliveries } }: CoreServices,
  { userId, signal }: UserScope,
): Promise<void> {
  const ids = await deliveries.listUndeliveredIds(userId);
  for (let start = 0; start < ids.length; start += MAX_DELIVERY_ID_COUNT) {
    const batch = ids.slice(start, start + MAX_DELIVERY_ID_COUNT);
    for (const delivery of await fetchDeliveries(http, batch, signal))
      await deliveries.storeDelivery(delivery);
  }
}
