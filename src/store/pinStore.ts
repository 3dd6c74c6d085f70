import { z } from 'zod/v3';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Device } from '@/device/Device';
import { PIN_MAX_ATTEMPT_COUNT } from '@/domain/pin';

/** The keystore and the attempt limit protect a PIN this short. A slower hash would not. */
const pinRecordSchema = z.object({
  algorithm: z.literal('sha256'),
  salt: z.string(),
  hash: z.string(),
  userId: z.string(),
  length: z.number(),
  remainingAttemptCount: z.number(),
});

type PinRecord = z.infer<typeof pinRecordSchema>;

export interface PinState {
  /** The phone holds one PIN, which belongs to the user who set it. */
  record: PinRecord | null;
  loadPin(): Promise<void>;
  storePin(userId: string, pin: string): Promise<void>;
  /** Uses one attempt. The right PIN restores all of them. */
  checkPin(pin: string): Promise<boolean>;
  restoreAttempts(): Promise<void>;
  deletePin(): Promise<void>;
}

export function createPinStore({
  secureStore,
  crypto,
}: Pick<Device, 'secureStore' | 'crypto'>): StoreApi<PinState> {
  function hashPin(pin: string, salt: string): Promise<string> {
    return crypto.hashSha256(`${salt}:${pin}`);
  }

  async function writeRecord(record: PinRecord): Promise<PinRecord> {
    await secureStore.setItem('pin', JSON.stringify(record));
    return record;
  }

  return createStore<PinState>((set, get) => ({
    record: null,

    async loadPin() {
      const json = await secureStore.getItem('pin');
      set({ record: pinRecordSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null });
    },

    async storePin(userId, pin) {
      const salt = crypto.createUuid();
      const record = await writeRecord({
        algorithm: 'sha256',
        salt,
        hash: await hashPin(pin, salt),
        userId,
        length: pin.length,
        remainingAttemptCount: PIN_MAX_ATTEMPT_COUNT,
      });
      set({ record });
    },

    async checkPin(pin) {
      const { record } = get();
      if (!record || record.remainingAttemptCount === 0) return false;
      // Stored before the comparison, so that neither a force-quit nor a failed write saves an attempt.
      const decrementedRecord = await writeRecord({
        ...record,
        remainingAttemptCount: record.remainingAttemptCount - 1,
      });
      const isMatch = (await hashPin(pin, record.salt)) === record.hash;
      if (isMatch) await get().restoreAttempts();
      else set({ record: decrementedRecord });
      return isMatch;
    },

    async restoreAttempts() {
      const { record } = get();
      if (!record) return;
      set({
        record: await writeRecord({ ...record, remainingAttemptCount: PIN_MAX_ATTEMPT_COUNT }),
      });
    },

    async deletePin() {
      await secureStore.deleteItem('pin');
      set({ record: null });
    },
  }));
}
