import { EMPTY_SONG_FIELDS } from '@setlist/protocol';
import type { SongVersion } from '@setlist/song-formats';

import type { Executor } from '../../database/database.ts';
import { rejectedNotes } from '../../database/sync-tables.ts';
import { readArtist } from '../artists/artist-queries.ts';
import { listDrafts } from '../drafts/draft-queries.ts';
import { restoreDraft } from '../drafts/restore-draft.ts';
import {
  buildFormValues,
  songFormSchema,
  type EditedSong,
  type SongFormValues,
} from '../drafts/song-form.ts';
import { appendTitleSuffix } from '../songs/song-titles.ts';
import { listConflicts, readConflict } from '../sync/conflict-queries.ts';
import { listRejectedEdits } from '../sync/unsent-queries.ts';

/** The suffix of each kind of version's title, and the title of a version that has none. */
export type VersionLabels = Record<'conflict' | 'rejected' | 'draft' | 'untitled', string>;

/** Returns the song of `values` without its invalid details. The title and body stay as they were typed. */
function convertFormValues({ title, body, ...details }: SongFormValues): EditedSong {
  const validValues = buildFormValues({ title: '-' });
  const issues = songFormSchema.safeParse({ ...validValues, ...details }).error?.issues ?? [];
  const validEntries = Object.entries(details).filter(
    ([name]) => !issues.some(({ path }) => path[0] === name),
  );
  return { ...songFormSchema.parse({ ...validValues, ...Object.fromEntries(validEntries) }), title, body };
}

/** Returns the other sheet of each open conflict, each rejected edit or note and each draft, as songs. */
export async function listSongVersions(
  executor: Executor,
  userId: string,
  labels: VersionLabels,
): Promise<SongVersion[]> {
  const versions: SongVersion[] = [];

  function addVersion(version: SongVersion, titleSuffix: string): void {
    versions.push({
      ...version,
      title: appendTitleSuffix(version.title.trim() || labels.untitled, titleSuffix),
    });
  }

  for (const { id } of await listConflicts(executor)) {
    const conflict = await readConflict(executor, id);
    if (conflict) addVersion({ ...conflict.song, ...conflict.otherSheet, note: null }, labels.conflict);
  }
  for (const { fields } of await listRejectedEdits(executor)) {
    const artist = fields.artistId === null ? null : await readArtist(executor, userId, fields.artistId);
    addVersion(
      { ...fields, artistName: artist?.name ?? null, source: 'manual', note: null },
      labels.rejected,
    );
  }
  for (const { documentName, text } of await executor.select().from(rejectedNotes)) {
    const fields = { ...EMPTY_SONG_FIELDS, title: documentName ?? '', body: text };
    addVersion({ ...fields, artistName: null, source: 'manual', note: null }, labels.rejected);
  }
  for (const { songId } of await listDrafts(executor)) {
    const draft = await restoreDraft(executor, userId, songId);
    if (draft) addVersion({ ...draft, ...convertFormValues(draft.values) }, labels.draft);
  }
  return versions;
}
