import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IconName } from '@/shared/theme/IconName';
import type { Tone } from '@/shared/theme/palettes';

export interface AlertOptions {
  tone?: Tone;
  icon?: IconName;
  title: string;
  message?: string;
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Draws the cancel button first and filled, for a confirmation that advises against going on. */
  isCancelPrimary?: boolean;
}

export type DialogContent =
  ({ kind: 'alert' } & AlertOptions) | ({ kind: 'confirm' } & ConfirmOptions);

export interface DialogRequest {
  id: number;
  content: DialogContent;
  result: Promise<boolean>;
  /** Closes this dialog and resolves `result`. Later calls have no effect. */
  close(isConfirmed: boolean): void;
}

export interface DialogActions {
  /**
   * Resolves to true only if the user confirms. A repeat of a pending confirmation resolves to
   * false at once, so that a double tap does not run the action twice.
   */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves when the dialog closes. A repeat of a pending alert shares that dialog. */
  alert(options: AlertOptions): Promise<void>;
  /** Cancels every dialog and closes every sheet. */
  dismissAll(): void;
}

interface DialogState extends DialogActions {
  /** The first request is on screen. */
  queue: DialogRequest[];
  /** The number of `dismissAll` calls. An open sheet closes when it changes. */
  dismissalCount: number;
  openSheetCount: number;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet(): () => void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let nextId = 0;

  return createStore<DialogState>()((set, get) => {
    function findRequest({ kind, title, message }: DialogContent): DialogRequest | undefined {
      return get().queue.find(
        ({ content }) =>
          content.kind === kind && content.title === title && content.message === message,
      );
    }

    function enqueueRequest(content: DialogContent): DialogRequest {
      const id = nextId++;
      let resolveResult: (isConfirmed: boolean) => void;
      const request: DialogRequest = {
        id,
        content,
        result: new Promise((resolve) => {
          resolveResult = resolve;
        }),
        close(isConfirmed) {
          set(({ queue }) => ({ queue: queue.filter((queued) => queued.id !== id) }));
          resolveResult(isConfirmed);
        },
      };
      set(({ queue }) => ({ queue: [...queue, request] }));
      return request;
    }

    return {
      queue: [],
      dismissalCount: 0,
      openSheetCount: 0,
      registerSheet() {
        set({ openSheetCount: get().openSheetCount + 1 });
        return () => set({ openSheetCount: get().openSheetCount - 1 });
      },
      async confirm(options) {
        const content: DialogContent = { kind: 'confirm', ...options };
        return findRequest(content) ? false : enqueueRequest(content).result;
      },
      async alert(options) {
        const content: DialogContent = { kind: 'alert', ...options };
        await (findRequest(content) ?? enqueueRequest(content)).result;
      },
      dismissAll() {
        get().queue.forEach((request) => request.close(false));
        set(({ dismissalCount }) => ({ dismissalCount: dismissalCount + 1 }));
      },
    };
  });
}
