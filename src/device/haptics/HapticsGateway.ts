export type HapticFeedback = 'selection' | 'success' | 'error';

export interface HapticsGateway {
  /** Never throws. */
  play(feedback: HapticFeedback): void;
}
