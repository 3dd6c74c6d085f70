import type { HapticFeedback, HapticsGateway } from '@/device/haptics/HapticsGateway';

export class FakeHapticsGateway implements HapticsGateway {
  readonly playedFeedback: HapticFeedback[] = [];

  play(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}
