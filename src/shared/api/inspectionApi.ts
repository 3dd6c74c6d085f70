import type { AxiosInstance } from 'axios';

import { readBody } from './createHttpClient';
import type { AcceptedConclusion, Conclusion, Delivery, DeliveryList } from './types';

export const MAX_DELIVERY_ID_COUNT = 100;

export async function postConclusion(
  http: AxiosInstance,
  conclusion: Conclusion,
  signal: AbortSignal,
): Promise<AcceptedConclusion> {
  const headers = { 'Idempotency-Key': conclusion.id };
  return readBody(
    await http.post<AcceptedConclusion>('/inspections', conclusion, { headers, signal }),
    'serverRef',
  );
}

/** Takes at most `MAX_DELIVERY_ID_COUNT` ids. */
export async function fetchDeliveries(
  http: AxiosInstance,
  inspectionIds: string[],
  signal: AbortSignal,
): Promise<Delivery[]> {
  const params = { ids: inspectionIds.join(',') };
  return readBody(await http.get<DeliveryList>('/inspections', { params, signal }), 'items').items;
}
