import { documentSchema, mutationSchema, songFieldsSchema } from '@setlist/protocol';
import { eq, like, sql } from 'drizzle-orm';
import { z } from 'zod';
import { openDatabase, type Database, type Executor } from '../database/database.ts';
import { prepareUpsert } from '../database/prepared-statements.ts';
import {
  outbox,
  outboxDocuments,
  rejectedSongEdits,
  serverDocuments,
  storedFormats,
} from '../database/sync-tables.ts';
import { RECREATE_VIEW_TABLES } from '../database/view-schema.ts';
import type { Sqlite } from '../services/sqlite.ts';
import { rebuildViews } from './rebuild-views.ts';
import { parseStoredDocuments } from './server-documents.ts';

/** Increase it when a reducer or a view writer, such as `extractSearchText`, gives other rows for the same data. */
const VIEW_WRITER_VERSION = 2;

type Format = typeof storedFormats.$inferSelect;

const upsertFormats = prepareUpsert(storedFormats, storedFormats.name);
const upsertOutboxRows = prepareUpsert(outbox, outbox.mutationId);

function describeSchema(schema: z.ZodType): string {
  return JSON.stringify(z.toJSONSchema(schema, { io: 'input' }));
}

/** The descriptions are derived from the schemas and tables, so no change of those can be overlooked. */
const CURRENT_FORMATS: Format[] = [
  { name: 'views', description: [VIEW_WRITER_VERSION, ...RECREATE_VIEW_TABLES].join(';') },
  ...documentSchema.options.map((schema) => ({
    name: schema.shape.kind.value,
    description: describeSchema(schema),
  })),
];

async function findChangedFormats(executor: Executor): Promise<Format[]> {
  const rows = await executor.select().from(storedFormats);
  const descriptions = new Map(rows.map(({ name, description }) => [name, description]));
  return CURRENT_FORMATS.filter(({ name, description }) => descriptions.get(name) !== description);
}

/** A mutation that its schema refuses stays as it is: the server decides on it, and its text is then kept. */
async function parseOutbox(executor: Executor): Promise<void> {
  const rows = await executor.select().from(outbox);
  await upsertOutboxRows(
    executor,
    rows.map((row) => ({ ...row, mutation: mutationSchema.safeParse(row.mutation).data ?? row.mutation })),
  );
}

async function parseRejectedSongEdits(executor: Executor): Promise<void> {
  // An edit of a song that the phone no longer stored has no title.
  const fieldsSchema = songFieldsSchema.extend({ title: z.string() });
  for (const { mutationId, fields } of await executor.select().from(rejectedSongEdits)) {
    await executor
      .update(rejectedSongEdits)
      .set({ fields: fieldsSchema.safeParse(fields).data ?? fields })
      .where(eq(rejectedSongEdits.mutationId, mutationId));
  }
}

async function recreateViews(executor: Executor, userId: string): Promise<void> {
  for (const statement of RECREATE_VIEW_TABLES) await executor.run(sql.raw(statement));
  const rows = await executor
    .select({ documentId: serverDocuments.documentId })
    .from(serverDocuments)
    .union(executor.select({ documentId: outboxDocuments.documentId }).from(outboxDocuments));
  const documentIds = rows.map((row) => row.documentId);
  await rebuildViews(executor, userId, documentIds);
}

/** Passes the stored JSON through the current schemas, which add their defaults, and rebuilds the views from it. */
async function upgradeStoredData(executor: Executor, userId: string, formats: Format[]): Promise<void> {
  // The previous app dropped the fields that it did not know. An empty version is downloaded again.
  for (const { name } of formats) {
    await executor
      .update(serverDocuments)
      .set({ version: '' })
      .where(like(serverDocuments.documentId, `${name}:%`));
  }
  await parseStoredDocuments(executor);
  await parseOutbox(executor);
  await parseRejectedSongEdits(executor);
  await recreateViews(executor, userId);
  await upsertFormats(executor, formats);
}

/** Opens the file of `userId` with its JSON and its view tables in the formats of this version of the app. */
export async function openSyncedDatabase(sqlite: Sqlite, userId: string): Promise<Database> {
  const database = await openDatabase(sqlite, userId);
  try {
    const formats = await database.read(findChangedFormats);
    if (formats.length > 0) await database.write((executor) => upgradeStoredData(executor, userId, formats));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
