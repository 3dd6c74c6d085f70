import type { ClipboardGateway } from '@/device/clipboard/ClipboardGateway';

export interface ClipboardState {
  text: string;
}

export class FakeClipboardGateway implements ClipboardGateway {
  constructor(private readonly state: ClipboardState) {}

  getText(): Promise<string> {
    return Promise.resolve(this.state.text);
  }

  setText(text: string): void {
    this.state.text = text;
  }
}
