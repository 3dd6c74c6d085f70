import { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { SecureStoreGateway } from '@/device/secureStore/SecureStoreGateway';
import type { Session } from '@/shared/api/types';

export interface UserSession extends Session {
  /** E.164. */
  phone: string;
}

const sessionSchema: z.ZodType<UserSession> = z.object({
  accessToken: z.string(),
  expiresAt: z.string(),
  phone: z.string(),
  user: z.object({ id: z.string(), employeeId: z.string(), displayName: z.string() }),
});

export type SignOutReason = 'requested' | 'unauthorized' | 'pinAttemptsExhausted';

export interface SessionState {
  session: UserSession | null;
  /** Why the last session of this launch ended. */
  signOutReason: SignOutReason | null;
  loadSession(): Promise<void>;
  storeSession(session: UserSession): Promise<void>;
  /** Does nothing when the session of `accessToken` has ended since the renewal was requested. */
  replaceToken(accessToken: string, renewed: Session): Promise<void>;
  /** Deletes the token and nothing else. */
  endSession(reason: SignOutReason): Promise<void>;
}

export function createSessionStore(secureStore: SecureStoreGateway): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    session: null,
    signOutReason: null,

    async loadSession() {
      const json = await secureStore.getItem('session');
      set({ session: sessionSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null });
    },

    async storeSession(session) {
      await secureStore.setItem('session', JSON.stringify(session));
      set({ session, signOutReason: null });
    },

    async replaceToken(accessToken, renewed) {
      const current = get().session;
      if (current?.accessToken !== accessToken) return;
      // The state changes before the write, so that a sign-out during the write stays in force.
      const session = { ...current, ...renewed };
      set({ session });
      await secureStore.setItem('session', JSON.stringify(session));
    },

    async endSession(reason) {
      set({ session: null, signOutReason: reason });
      await secureStore.deleteItem('session');
    },
  }));
}
