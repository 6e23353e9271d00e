import type { Database } from '../database/database.ts';
import type { Backend } from '../services/backend/backend.ts';
import type { Hashing } from '../services/hashing.ts';
import type { Ids } from '../services/ids.ts';

/** What every step of the sync needs. */
export interface SyncContext {
  userId: string;
  authToken: string;
  /** True for the library with no account, which sends no request. */
  isLocal?: boolean;
  backend: Backend;
  database: Database;
  hashing: Hashing;
  ids: Ids;
  /** Returns the phone's time in milliseconds since the Unix epoch. */
  getTime: () => number;
}
