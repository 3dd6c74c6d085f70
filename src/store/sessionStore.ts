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
  /** Starts a session, or replaces the token of the current one. */
  storeSession(session: UserSession): Promise<void>;
  /** Deletes the token and nothing else. */
  endSession(reason: SignOutReason): Promise<void>;
}

export function createSessionStore(secureStore: SecureStoreGateway): StoreApi<SessionState> {
  return createStore<SessionState>((set) => ({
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

    async endSession(reason) {
      set({ session: null, signOutReason: reason });
      await secureStore.deleteItem('session');
    },
  }));
}
