export interface ClipboardGateway {
  getText(): Promise<string>;
}
