import { sqlite as opSqlite, type Sqlite } from '../../src/services/sqlite.ts';
import { waitUntilFilesUnlocked } from '../file-locks.ts';
import { acquireSingleTabLock } from '../single-tab-lock.ts';

const SLOTS_STORAGE_KEY = 'sqliteSlots';
const RESET_STATEMENTS = [
  // Without shared memory, a WAL file can be read only under an exclusive lock.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
];

async function acquireStorage(): Promise<void> {
  await acquireSingleTabLock();
  await waitUntilFilesUnlocked(await navigator.storage.getDirectory());
}

const storageAccess = acquireStorage();

/** Returns the `fileName` that each slot holds, or null for a free slot. */
function readSlots(): (string | null)[] {
  return JSON.parse(localStorage.getItem(SLOTS_STORAGE_KEY) ?? '[]');
}

function writeSlot(slotIndex: number, fileName: string | null): void {
  localStorage.setItem(SLOTS_STORAGE_KEY, JSON.stringify(readSlots().toSpliced(slotIndex, 1, fileName)));
}

function findSlotIndex(fileName: string): number {
  const slots = [...readSlots(), null];
  return slots.indexOf(slots.includes(fileName) ? fileName : null);
}

function callWithoutWarnings<Result>(call: () => Result): Result {
  const { warn } = console;
  console.warn = () => undefined;
  try {
    return call();
  } finally {
    console.warn = warn;
  }
}

/**
 * op-sqlite's browser build holds at most six files and cannot delete one. So each database is stored in a
 * numbered slot, which `deleteFile` empties for the next user who signs in.
 */
export const sqlite: Sqlite = {
  async openConnection(fileName) {
    await storageAccess;
    const slotIndex = findSlotIndex(fileName);
    writeSlot(slotIndex, fileName);
    const connection = await opSqlite.openConnection(`slot-${slotIndex}.sqlite`);
    return {
      ...connection,
      // That build takes the semicolons in a trigger's body for several statements, and warns of them.
      executeRaw: (sql, parameters) =>
        sql.startsWith('create trigger')
          ? callWithoutWarnings(() => connection.executeRaw(sql, parameters))
          : connection.executeRaw(sql, parameters),
      async deleteFile() {
        for (const statement of RESET_STATEMENTS) await connection.executeRaw(statement, []);
        await connection.close();
        writeSlot(slotIndex, null);
      },
    };
  },
};
