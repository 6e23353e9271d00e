import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Native hashing, for text that is too long to hash in JavaScript without a JIT compiler. */
export interface Hashing {
  /** Returns the SHA-256 of `text` in UTF-8, as lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
}

export const hashing: Hashing = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
