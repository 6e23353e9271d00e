import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/chord_sheet_setlist';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const address = URL.parse(databaseUrl)?.host || 'DATABASE_URL';
    const reason = cause instanceof Error && cause.message ? ` (${cause.message})` : '';
    super(
      `Cannot connect to PostgreSQL at ${address}${reason}. Start PostgreSQL, or set DATABASE_URL in .env to ` +
        `its address, user and password, as in ${DEFAULT_DATABASE_URL}`,
      { cause },
    );
  }
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns the URL of the database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function isUnknownDatabaseError(error: unknown): boolean {
  const cause = error instanceof DatabaseUnreachableError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!isUnknownDatabaseError(error)) throw error;
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await runStatement(
      maintenanceUrl,
      `create database ${quoteDatabaseName(databaseUrl)} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runStatement(
    maintenanceUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
