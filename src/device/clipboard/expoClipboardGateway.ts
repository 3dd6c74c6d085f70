import { getStringAsync } from 'expo-clipboard';

import type { ClipboardGateway } from './ClipboardGateway';

export const expoClipboardGateway: ClipboardGateway = {
  getText: () => getStringAsync(),
};
