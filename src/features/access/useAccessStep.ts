import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

export type AccessStep = 'signIn' | 'pinSetup' | 'pinEntry' | 'unlocked';

export function useAccessStep(): AccessStep {
  const { session, access } = useServices();
  const userId = useStore(session, (state) => state.session?.user.id);
  const pinUserId = useStore(access.pin, (state) => state.record?.userId);
  const lockStatus = useStore(access.lock, (state) => state.status);

  if (userId === undefined || lockStatus === 'resettingPin') return 'signIn';
  if (pinUserId !== userId) return 'pinSetup';
  return lockStatus === 'locked' ? 'pinEntry' : 'unlocked';
}
