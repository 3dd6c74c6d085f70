import { createHash, randomUUID } from 'node:crypto';

import type { CryptoGateway } from '@/device/crypto/CryptoGateway';

/** Runs on Node only. The browser preview uses expo-crypto. */
export class FakeCryptoGateway implements CryptoGateway {
  createUuid(): string {
    return randomUUID();
  }

  hashSha256(text: string): Promise<string> {
    return Promise.resolve(createHash('sha256').update(text).digest('hex'));
  }
}
