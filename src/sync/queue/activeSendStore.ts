import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

/** The attempt in progress. Everything else about the queue is in the database. */
interface ActiveSendState {
  inspectionId: string | null;
  /** The uploaded part of the current file, from 0 to 1. */
  fileProgress: number;
}

export type ActiveSendStore = StoreApi<ActiveSendState>;

export function createActiveSendStore(): ActiveSendStore {
  return createStore<ActiveSendState>(() => ({ inspectionId: null, fileProgress: 0 }));
}
