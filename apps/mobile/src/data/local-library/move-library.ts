import { z } from 'zod';

import { splitIntoChunks } from '../../database/chunks.ts';
import { deleteDatabaseFile, type Database } from '../../database/database.ts';
import { localValues, songDrafts, songViews } from '../../database/local-tables.ts';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/local-values.ts';
import { prepareInsert, prepareUpsert } from '../../database/prepared-statements.ts';
import type { Services } from '../../services/services.ts';
import { appendMutations } from '../../sync/outbox.ts';
import { rebuildViews } from '../../sync/rebuild-views.ts';
import { runWithUserFile } from '../account/deleted-account.ts';
import { isLive, readLibraryContent, type LibraryContent } from './library-content.ts';
import {
  deleteLibraryRecord,
  LOCAL_CREDENTIAL,
  readLibraryRecord,
  saveLibraryRecord,
} from './library-record.ts';
import { planMove } from './plan-move.ts';

const MUTATIONS_PER_INSERT = 200;

/** Written to the account's file in the transaction that adds the library, so that a resumed move skips it. */
const COMMITTED_MOVE_ID: LocalValue<string> = {
  key: 'committedMoveId',
  schema: z.string(),
  defaultValue: '',
};

const upsertSongViews = prepareUpsert(songViews, songViews.songId);
const upsertLocalValues = prepareUpsert(localValues, localValues.key);
const insertDrafts = prepareInsert(songDrafts);

interface MoveTarget {
  userId: string;
  database: Database;
}

/** What the library with no account holds, for the question of whether to move it. */
export interface LibraryOffer {
  songCount: number;
  setlistCount: number;
}

function readLocalContent(services: Services): Promise<LibraryContent> {
  return runWithUserFile(services, LOCAL_CREDENTIAL.userId, (database) => database.read(readLibraryContent));
}

/** The account's page queue adds the row of each file when it next starts. */
async function copyPageImages({ pageStore }: Services, userId: string): Promise<void> {
  const source = pageStore.openDirectory(LOCAL_CREDENTIAL.userId);
  const target = pageStore.openDirectory(userId);
  for (const hash of await source.listHashes()) await target.writeFile(hash, await source.readFile(hash));
}

async function commitContent(
  services: Services,
  { userId, database }: MoveTarget,
  moveId: string,
): Promise<void> {
  const content = await readLocalContent(services);
  const context = { userId, ids: services.ids, getTime: () => Date.now() };
  await database.write(async (executor) => {
    const plan = await planMove(executor, context, content);
    const documentIds: string[] = [];
    for (const chunk of splitIntoChunks(plan.mutations, MUTATIONS_PER_INSERT))
      documentIds.push(...(await appendMutations(executor, context, chunk)));
    await rebuildViews(executor, userId, documentIds);
    await upsertSongViews(executor, plan.viewRows);
    await upsertLocalValues(executor, plan.valueRows);
    await insertDrafts(executor, plan.draftRows);
    await writeLocalValue(executor, COMMITTED_MOVE_ID, moveId);
  });
}

/**
 * Moves the library with no account into `target`, or resumes that move. Every step can be repeated after a kill,
 * and nothing is deleted before the account's file has all of it.
 */
export async function moveLibrary(services: Services, target: MoveTarget): Promise<void> {
  const { userId, database } = target;
  const record = await readLibraryRecord(services);
  const isResumed = record?.status === 'moving' && record.userId === userId;
  const moveId = isResumed ? record.moveId : services.ids.createId();
  await saveLibraryRecord(services, { status: 'moving', userId, moveId });

  if ((await database.read((executor) => readLocalValue(executor, COMMITTED_MOVE_ID))) !== moveId) {
    await copyPageImages(services, userId);
    await commitContent(services, target, moveId);
  }
  await deleteDatabaseFile(services.sqlite, LOCAL_CREDENTIAL.userId);
  await services.pageStore.deleteDirectory(LOCAL_CREDENTIAL.userId);
  await deleteLibraryRecord(services);
}

/** Returns undefined for a library that holds only settings. */
async function readOffer(services: Services): Promise<LibraryOffer | undefined> {
  const { artists, songs, setlists, draftRows } = await readLocalContent(services);
  if ([artists, songs, setlists, draftRows].every((list) => list.length === 0)) return undefined;
  return { songCount: songs.filter(isLive).length, setlistCount: setlists.length };
}

/**
 * Runs as the account `target` opens. Completes a move that needs no question, which is an interrupted one or one of
 * settings only, and otherwise returns the offer. A failure does not keep the account closed.
 */
export async function resumeMoveOrReadOffer(
  services: Services,
  target: MoveTarget,
): Promise<LibraryOffer | undefined> {
  const record = await readLibraryRecord(services);
  if (!record) return undefined;
  try {
    const isAccepted = record.status === 'moving' && record.userId === target.userId;
    const offer = isAccepted ? undefined : await readOffer(services);
    if (!offer) await moveLibrary(services, target);
    return offer;
  } catch (error) {
    services.monitoring.reportError(error);
    return readOffer(services).catch(() => undefined);
  }
}
