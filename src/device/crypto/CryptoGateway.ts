export interface CryptoGateway {
  /** A version 4 UUID from a cryptographic source. */
  createUuid(): string;
  /** Lower-case hexadecimal SHA-256 of the UTF-8 text. */
  hashSha256(text: string): Promise<string>;
}
