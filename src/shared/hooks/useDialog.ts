import { useServices } from '@/services/ServicesContext';
import type { DialogActions } from '@/store/dialogStore';

/** Returns the dialog actions. Each keeps its identity, and opening a dialog causes no render. */
export function useDialog(): DialogActions {
  return useServices().dialog.getInitialState();
}
