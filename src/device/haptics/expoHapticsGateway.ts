import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsGateway } from './HapticsGateway';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHapticsGateway: HapticsGateway = {
  play(feedback) {
    // A phone without a vibrator must not fail the action that the feedback accompanies.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
