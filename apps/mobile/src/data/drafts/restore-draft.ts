import { areValuesEqual, mergePages, mergeSheets, mergeTags, pickSheet } from '@setlist/protocol';

import type { Executor } from '../../database/database.ts';
import { readArtist } from '../artists/artist-queries.ts';
import { readSong } from '../songs/song-queries.ts';
import { readDraft } from './draft-queries.ts';
import { buildDraftBase, type EditorDraft } from './editor-draft.ts';
import { buildFormValues, type EditedSong, type SongFormValues } from './song-form.ts';

/**
 * Returns the edits from `base` to `values`, made on `song` instead. A sheet that cannot be merged keeps its old base,
 * so that saving it gives a conflict with both versions.
 */
function rebaseValues(
  base: EditedSong,
  values: SongFormValues,
  song: EditedSong,
): Pick<EditorDraft, 'base' | 'values'> {
  const baseValues = buildFormValues(base);
  const songValues = buildFormValues(song);
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => !areValuesEqual(value, baseValues[name as keyof SongFormValues]),
  );
  const { artistId, artistName } = values.artistName === base.artistName ? song : values;
  const sheet = mergeSheets({ base: baseValues, earlier: songValues, later: values });
  return {
    base: sheet ? song : { ...song, ...pickSheet(base) },
    values: {
      ...songValues,
      ...Object.fromEntries(editedEntries),
      ...(sheet ?? pickSheet(values)),
      artistId,
      artistName,
      tags: mergeTags({ base: base.tags, earlier: song.tags, later: values.tags }),
      pages: mergePages({ base: base.pages, earlier: song.pages, later: values.pages }),
    },
  };
}

/** Returns the values of `draft` with the current name of their artist. */
async function refreshArtistName(
  executor: Executor,
  userId: string,
  draft: EditorDraft,
): Promise<SongFormValues> {
  const { base, values } = draft;
  const artistId = values.artistName === base?.artistName ? base.artistId : values.artistId;
  const artist = artistId === null ? null : await readArtist(executor, userId, artistId);
  return artist ? { ...values, artistId, artistName: artist.name } : values;
}

/** Returns the stored draft of `songId`, rebased on its song and artist as they are now, or null if there is none. */
export async function restoreDraft(
  executor: Executor,
  userId: string,
  songId: string,
): Promise<EditorDraft | null> {
  const [storedDraft, song] = await Promise.all([readDraft(executor, songId), readSong(executor, songId)]);
  if (!storedDraft) return null;
  const { base, values } = storedDraft;
  const draft =
    base && song?.deletedAt === null
      ? { ...storedDraft, ...rebaseValues(base, values, buildDraftBase(song)) }
      : storedDraft;
  return { ...draft, values: await refreshArtistName(executor, userId, draft) };
}
