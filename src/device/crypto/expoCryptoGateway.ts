import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoGateway } from './CryptoGateway';

export const expoCryptoGateway: CryptoGateway = {
  createUuid: () => randomUUID(),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
