import { z } from 'zod/v3';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { KeyValueRepository } from '@/database/keyValueRepository';
import type { SecureStoreGateway } from '@/device/secureStore/SecureStoreGateway';
import type { Session } from '@/shared/api/types';

export interface UserSession extends Session {
  /** E.164. */
  phone: string;
}

const sessionSchema: z.ZodType<UserSession> = z.object({
  accessToken: z.string(),
  issuedAt: z.string(),
  expiresAt: z.string(),
  phone: z.string(),
  user: z.object({ id: z.string(), employeeId: z.string(), displayName: z.string() }),
});

const SIGN_OUT_KEY = 'signOut';

const signOutSchema = z.object({
  signOutReason: z.enum(['requested', 'unauthorized', 'pinAttemptsExhausted']),
  signedOutPhone: z.string(),
});

export type SignOutReason = z.infer<typeof signOutSchema>['signOutReason'];

export interface SessionState {
  session: UserSession | null;
  /** Why the last session ended. It survives a restart, so that sign-in can explain it. */
  signOutReason: SignOutReason | null;
  signedOutPhone: string | null;
  loadSession(): Promise<void>;
  storeSession(session: UserSession): Promise<void>;
  /** Does nothing when the session of `accessToken` has ended since the renewal was requested. */
  replaceToken(accessToken: string, renewed: Session): Promise<void>;
  /** Deletes the token and nothing else. Has no effect without a session. */
  endSession(reason: SignOutReason): Promise<void>;
}

export function createSessionStore(
  secureStore: SecureStoreGateway,
  keyValues: KeyValueRepository,
): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    session: null,
    signOutReason: null,
    signedOutPhone: null,

    async loadSession() {
      const json = await secureStore.getItem('session');
      const session = sessionSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
      const signOut = session ? null : await keyValues.getValue(SIGN_OUT_KEY, signOutSchema);
      set({ session, ...signOut });
    },

    async storeSession(session) {
      await secureStore.setItem('session', JSON.stringify(session));
      set({ session, signOutReason: null, signedOutPhone: null });
    },

    async replaceToken(accessToken, renewed) {
      const current = get().session;
      if (current?.accessToken !== accessToken) return;
      // The state changes before the write, so that a sign-out during the write stays in force.
      const session = { ...current, ...renewed };
      set({ session });
      await secureStore.setItem('session', JSON.stringify(session));
    },

    async endSession(signOutReason) {
      const { session } = get();
      if (!session) return;
      const signOut = { signOutReason, signedOutPhone: session.phone };
      set({ session: null, ...signOut });
      await secureStore.deleteItem('session');
      // Without this record, sign-in only lacks its explanation after a restart.
      await keyValues.setValue(SIGN_OUT_KEY, signOut).catch(() => undefined);
    },
  }));
}
