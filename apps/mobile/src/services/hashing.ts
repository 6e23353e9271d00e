import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

/** Native hashing, for data that is too long to hash in JavaScript without a JIT compiler. */
export interface Hashing {
  /** Returns the SHA-256 of `text` in UTF-8, as lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
  computeBytesSha256(bytes: Uint8Array): Promise<string>;
}

export const hashing: Hashing = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async computeBytesSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
