import type { StoreApi } from 'zustand';

import type { Unsubscribe } from '@/device/types';
import type { SessionState } from '@/store/sessionStore';

/**
 * The lifetime of one user's sign-in. `signal` aborts in the same tick as the user changes, so a request
 * that carries it is never sent with another user's token.
 */
export interface UserScope {
  userId: string;
  signal: AbortSignal;
}

/** Calls `onSignIn` for the current user and for each later one. A renewed token keeps the scope. */
export function watchUserScopes(
  session: StoreApi<SessionState>,
  onSignIn: (scope: UserScope) => void,
): Unsubscribe {
  let currentUserId: string | undefined;
  let controller = new AbortController();

  function applySession(state: SessionState): void {
    const userId = state.session?.user.id;
    if (userId === currentUserId) return;
    currentUserId = userId;
    controller.abort();
    controller = new AbortController();
    if (userId !== undefined) onSignIn({ userId, signal: controller.signal });
  }

  applySession(session.getState());
  const unsubscribe = session.subscribe(applySession);
  return () => {
    unsubscribe();
    controller.abort();
  };
}

export function disposeWithScope({ signal }: UserScope, ...disposers: Unsubscribe[]): void {
  signal.addEventListener('abort', () => disposers.forEach((dispose) => dispose()));
}
