import type { Sqlite, SqliteConnection } from '../../apps/mobile/src/services/sqlite.ts';
import { createNodeSqlite } from '../../apps/mobile/test/node-sqlite.ts';

class InjectedStorageError extends Error {}

/** drizzle wraps the error of a statement. */
export function isInjectedError(error: unknown) {
  return [error, (error as Error).cause].some((cause) => cause instanceof InjectedStorageError);
}

interface StorageFault {
  /** How many statements succeed first. */
  statementCount: number;
  /** Whether every later statement of the connection fails too, a rollback included. */
  isPermanent: boolean;
  onTrigger(): void;
}

/** Real SQLite that can fail at any statement. */
export class FaultyStorage implements Sqlite {
  scheduledFault: StorageFault | undefined;
  private readonly sqlite = createNodeSqlite();
  private readonly fileNames = new Set<string>();

  async openConnection(fileName: string): Promise<SqliteConnection> {
    this.fileNames.add(fileName);
    const connection = await this.sqlite.openConnection(fileName);
    return {
      ...connection,
      executeRaw: async (statement, parameters) => {
        const fault = this.scheduledFault;
        if (!fault || fault.statementCount-- > 0) return connection.executeRaw(statement, parameters);
        this.scheduledFault = undefined;
        if (fault.isPermanent) await connection.close();
        fault.onTrigger();
        throw new InjectedStorageError('disk I/O error');
      },
    };
  }

  /** Frees the files' native memory, which does not count towards the garbage collector's thresholds. */
  async deleteFiles() {
    for (const fileName of this.fileNames) await (await this.sqlite.openConnection(fileName)).deleteFile();
  }

  /** Suspends the scheduled fault while the simulation itself uses the database. */
  async runWithoutFault<Result>(operation: () => Promise<Result>) {
    const fault = this.scheduledFault;
    this.scheduledFault = undefined;
    const result = await operation();
    this.scheduledFault = fault;
    return result;
  }
}
