import type { MutationInput } from '@setlist/protocol';
import { and, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Executor } from '../../database/database.ts';
import type { LocalValue } from '../../database/local-values.ts';
import { setlistItems, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { listSetlistItems } from '../export/export-queries.ts';
import { listSongIds } from '../setlists/setlist-items.ts';

const sampleIdsSchema = z.object({ setlistId: z.string(), songIds: z.array(z.string()) });
type SampleIds = z.infer<typeof sampleIdsSchema>;

/** The sample songs and setlist that were last added on this phone. */
export const SAMPLE_IDS: LocalValue<SampleIds> = {
  key: 'sampleIds',
  schema: sampleIdsSchema,
  defaultValue: { setlistId: '', songIds: [] },
};

/** A deleted setlist cannot be restored, so one that the user has added their own songs to is kept. */
async function planSampleRemoval(
  executor: Executor,
  { setlistId, songIds }: SampleIds,
): Promise<MutationInput[]> {
  if (songIds.length === 0) return [];
  const rows = await executor
    .select({ songId: songs.id })
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)));
  const deletions = rows.map(({ songId }): MutationInput => ({ name: 'deleteSong', songId }));
  const listedIds = listSongIds(await listSetlistItems(executor, setlistId));
  const hasOnlySamples = listedIds.length > 0 && listedIds.every((songId) => songIds.includes(songId));
  return hasOnlySamples ? [{ name: 'deleteSetlist', setlistId }, ...deletions] : deletions;
}

export function buildSampleRemovalQuery(sampleIds: SampleIds): DatabaseQuery<MutationInput[]> {
  return {
    key: ['sampleRemoval', sampleIds.setlistId],
    tables: [songs, setlistItems],
    read: (executor) => planSampleRemoval(executor, sampleIds),
  };
}
