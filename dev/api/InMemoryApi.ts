import type { Unsubscribe } from '@/device/types';
import type { Delivery } from '@/shared/api/types';

import { ApiState } from './ApiState';
import { createAdapter } from './createAdapter';
import type { ApiRequest, ApiResponse } from './http';
import { InMemoryLiveUpdates } from './InMemoryLiveUpdates';
import { routeRequest } from './routeRequest';

/**
 * - `dropRequest`: a network error, and the API does not process the request.
 * - `dropResponse`: a network error after the API has processed the request.
 * - `hang`: no response until the client aborts or times out.
 * - An ApiResponse: that response, and the API does not process the request.
 * - undefined: normal processing.
 */
type Interception = 'dropRequest' | 'dropResponse' | 'hang' | ApiResponse | undefined;

type RequestInterceptor = (request: ApiRequest) => Interception | Promise<Interception>;

/** The server's routes over in-memory state. `e2e/contract` checks that the two agree. */
export class InMemoryApi extends ApiState {
  readonly adapter = createAdapter((request) => this.handleRequest(request));
  readonly liveUpdates = new InMemoryLiveUpdates(this);
  /** Every request that the client made, intercepted or not, oldest first. */
  readonly requests: ApiRequest[] = [];
  private interceptor: RequestInterceptor | null = null;

  /** Replaces the previous interceptor. The returned function removes this one. */
  interceptRequests(interceptor: RequestInterceptor): Unsubscribe {
    this.interceptor = interceptor;
    return () => {
      if (this.interceptor === interceptor) this.interceptor = null;
    };
  }

  /** Records accounting's answer to an accepted conclusion, and notifies its author. */
  setDelivery(inspectionId: string, changes: Pick<Delivery, 'state'> & Partial<Delivery>): void {
    const stored = this.conclusions.get(inspectionId);
    if (!stored) throw new Error(`No conclusion was accepted for inspectionId ${inspectionId}`);
    const deliveredAt =
      changes.state === 'delivered' ? new Date(this.getTime()).toISOString() : null;
    stored.delivery = { ...stored.delivery, deliveredAt, ...changes };
    this.liveUpdates.emitUpdate({ kind: 'delivery', id: inspectionId }, stored.conclusion.authorId);
  }

  private async handleRequest(request: ApiRequest): Promise<ApiResponse | null> {
    this.requests.push(request);
    const interception = await this.interceptor?.(request);
    switch (interception) {
      case undefined:
        return routeRequest(this, request);
      case 'dropRequest':
        return null;
      case 'dropResponse':
        await routeRequest(this, request);
        return null;
      case 'hang':
        return new Promise(() => {});
      default:
        return interception;
    }
  }
}
