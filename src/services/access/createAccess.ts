import { z } from 'zod/v3';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Unsubscribe } from '@/device/types';
import { createPinStore } from '@/store/pinStore';
import type { PinState } from '@/store/pinStore';
import type { UserSession } from '@/store/sessionStore';

import type { CoreServices } from '../createServices';
import { startAutoLock } from './startAutoLock';

const INSTALL_MARKER_KEY = 'isInstalled';

export class SecureStoreUnavailableError extends Error {}

/** `resettingPin` is sign-in by SMS code for a forgotten PIN, with the session and the PIN intact. */
export type LockStatus = 'locked' | 'resettingPin' | 'unlocked';

export interface Access {
  pin: StoreApi<PinState>;
  lock: StoreApi<{ status: LockStatus }>;
  load(): Promise<void>;
  start(): Unsubscribe;
  /** Starts the session that a verified SMS code has given. */
  signIn(session: UserSession): Promise<void>;
  /** Sets the PIN of the signed-in user. */
  setPin(pin: string): Promise<void>;
  /** The right PIN unlocks the app. The last wrong attempt deletes the token and the PIN. */
  enterPin(pin: string): Promise<boolean>;
  startPinReset(): void;
  cancelPinReset(): void;
}

export function createAccess({ device, repositories, session, dialog }: CoreServices): Access {
  const pin = createPinStore(device);
  const lock = createStore<{ status: LockStatus }>(() => ({ status: 'locked' }));

  async function enforceAttemptLimit(): Promise<void> {
    if (pin.getState().record?.remainingAttemptCount !== 0) return;
    // The token goes first, because a session without a PIN lets anyone set a new one.
    await session.getState().endSession('pinAttemptsExhausted');
    await pin.getState().deletePin();
  }

  async function loadSecrets(isFreshInstall: boolean): Promise<void> {
    // The iOS keychain outlives an uninstall, and the database does not.
    if (isFreshInstall) {
      await device.secureStore.deleteItem('session');
      await device.secureStore.deleteItem('pin');
    }
    await session.getState().loadSession();
    await pin.getState().loadPin();
    await enforceAttemptLimit();
  }

  return {
    pin,
    lock,

    async load() {
      const isInstalled = await repositories.keyValues.getValue(INSTALL_MARKER_KEY, z.boolean());
      try {
        await loadSecrets(!isInstalled);
      } catch (cause) {
        throw new SecureStoreUnavailableError('Loading the session and PIN failed', { cause });
      }
      if (!isInstalled) await repositories.keyValues.setValue(INSTALL_MARKER_KEY, true);
    },

    start() {
      const stopAutoLock = startAutoLock(device, () => {
        if (lock.getState().status === 'unlocked') lock.setState({ status: 'locked' });
      });
      // A pending dialog can name an inspection, which the next user must not see.
      const unsubscribeSession = session.subscribe((state, previousState) => {
        const previousUser = previousState.session?.user;
        if (previousUser && previousUser.id !== state.session?.user.id)
          dialog.getState().dismissAll();
      });
      return () => {
        stopAutoLock();
        unsubscribeSession();
      };
    },

    async signIn(newSession) {
      // A session still exists when the user left the PIN reset while its code was being verified.
      if (lock.getState().status === 'resettingPin' || session.getState().session) {
        lock.setState({ status: 'resettingPin' });
        await session.getState().storeSession(newSession);
        await pin.getState().deletePin();
        lock.setState({ status: 'unlocked' });
        return;
      }
      if (pin.getState().record?.userId === newSession.user.id)
        await pin.getState().restoreAttempts();
      // No session exists yet, so this opens nothing. It keeps the PIN screen from flashing.
      lock.setState({ status: 'unlocked' });
      await session.getState().storeSession(newSession);
    },

    async setPin(newPin) {
      const user = session.getState().session?.user;
      if (!user) throw new Error('setPin was called without a session');
      await pin.getState().storePin(user.id, newPin);
      lock.setState({ status: 'unlocked' });
    },

    async enterPin(enteredPin) {
      const isMatch = await pin.getState().checkPin(enteredPin);
      if (isMatch) lock.setState({ status: 'unlocked' });
      else await enforceAttemptLimit();
      return isMatch;
    },

    startPinReset: () => lock.setState({ status: 'resettingPin' }),
    cancelPinReset: () => lock.setState({ status: 'locked' }),
  };
}
