import { useServices } from '@/services/ServicesContext';

/** Ends the session. Inspections, the queue and the PIN stay on the phone. */
export function useSignOut(): () => void {
  const { session } = useServices();
  return () => {
    // A token that could not be deleted is still protected by the PIN at the next launch.
    session
      .getState()
      .endSession('requested')
      .catch(() => undefined);
  };
}
