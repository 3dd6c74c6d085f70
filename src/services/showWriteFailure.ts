import type { Services } from './createServices';

// The messages of SQLite, Android and iOS. None of the native modules reports an error code for it.
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|no space left|enough space|out of space/i;

function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (STORAGE_FULL_MESSAGE.test(error.message) || isStorageFullError(error.cause))
  );
}

/** Tells the user that a database or file write failed. */
export function showWriteFailure(
  { dialog, i18n }: Pick<Services, 'dialog' | 'i18n'>,
  error: unknown,
): void {
  const cause = isStorageFullError(error) ? 'storageFull' : 'saveFailed';
  void dialog.getState().alert({
    tone: 'red',
    icon: 'content-save-alert',
    title: i18n.t(`errors.${cause}.title`),
    message: i18n.t(`errors.${cause}.message`),
  });
}
