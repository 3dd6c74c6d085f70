import type {
  AcceptedConclusion,
  Conclusion,
  Delivery,
  DeliveryList,
  User,
} from '@/shared/api/types';

import type { ApiState, StoredConclusion } from '../ApiState';
import { HttpError, type ApiRequest } from '../http';
import { checkConclusionRules } from './conclusionRules';

function repeatAcceptance(
  stored: StoredConclusion,
  user: User,
  conclusion: Conclusion,
): AcceptedConclusion {
  const { serverRef } = stored.delivery;
  const conflict = { code: 'already_accepted', text: 'This inspection has already been accepted.' };
  if (stored.conclusion.authorId !== user.id) throw new HttpError(409, conflict);
  if (JSON.stringify(stored.conclusion) !== JSON.stringify(conclusion)) {
    throw new HttpError(409, { ...conflict, serverRef });
  }
  return { serverRef };
}

function createPendingDelivery(state: ApiState, inspectionId: string): Delivery {
  const receivedAt = new Date(state.getTime());
  return {
    inspectionId,
    serverRef: `WT-${receivedAt.getUTCFullYear()}-${String(state.conclusions.size + 1).padStart(6, '0')}`,
    state: 'pending',
    receivedAt: receivedAt.toISOString(),
    deliveredAt: null,
    accountingReference: null,
    refusalText: null,
  };
}

export function acceptConclusion(
  state: ApiState,
  user: User,
  request: ApiRequest,
): AcceptedConclusion {
  const conclusion = request.body as Conclusion;
  if (request.headers['idempotency-key'] !== conclusion.id) {
    throw new HttpError(422, {
      code: 'invalid_request',
      text: 'Idempotency-Key must equal the inspection id.',
    });
  }
  const stored = state.conclusions.get(conclusion.id);
  if (stored) return repeatAcceptance(stored, user, conclusion);

  checkConclusionRules(state, user, conclusion);
  const delivery = createPendingDelivery(state, conclusion.id);
  state.conclusions.set(conclusion.id, { conclusion, delivery });
  return { serverRef: delivery.serverRef };
}

export function listDeliveries(
  state: ApiState,
  user: User,
  query: ApiRequest['query'],
): DeliveryList {
  const ids = query.ids?.split(',') ?? [];
  const items = [...state.conclusions.values()]
    .filter(({ conclusion }) => conclusion.authorId === user.id && ids.includes(conclusion.id))
    .map(({ delivery }) => delivery);
  return { items };
}
