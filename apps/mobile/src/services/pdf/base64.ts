import { strFromU8, strToU8 } from 'fflate';

// `btoa` and `atob` are native in Hermes, and take one Latin-1 character for each byte.

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export function decodeBase64(base64: string): Uint8Array {
  return strToU8(atob(base64), true);
}
