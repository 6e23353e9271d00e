import { randomUUID } from 'expo-crypto';

export interface Ids {
  /** Returns a random version 4 UUID. */
  createId(): string;
}

export const ids: Ids = { createId: randomUUID };
