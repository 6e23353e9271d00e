import { parseSheet, suggestOriginalKey } from '@setlist/chords';
import { buildSongChanges, pickSheet, type MutationInput } from '@setlist/protocol';

import { readArtist } from '../../data/artists/artist-queries.ts';
import { resolveArtistNames } from '../../data/artists/resolve-artist-names.ts';
import type { EditorDraft } from '../../data/drafts/editor-draft.ts';
import { normalizeLineEndings, type EditedSong } from '../../data/drafts/song-form.ts';
import { buildCreationMutations } from '../../data/songs/song-creation.ts';
import { readSong } from '../../data/songs/song-queries.ts';
import type { Executor } from '../../database/database.ts';
import type { Ids } from '../../services/ids.ts';
import { planFix, type FixDelivery } from './suggestion/plan-fix.ts';

interface SavePlan {
  songId: string;
  mutations: MutationInput[];
}

/**
 * Returns the mutations that save `editedSong`. The edit of a bandmate's song goes the way of `delivery`. Without one,
 * or if the song of `draft` has been deleted, they create a new song. A song that was never saved and has no key gets
 * the detected one, which the editor shows.
 */
export async function planSave(
  executor: Executor,
  { userId, ids }: { userId: string; ids: Ids },
  draft: EditorDraft,
  { artistId, artistName, ...editedFields }: EditedSong,
  delivery?: FixDelivery,
): Promise<SavePlan> {
  // The picked artist may have been renamed while the editor was open.
  const pickedArtist = artistId === null ? null : await readArtist(executor, userId, artistId);
  const currentArtistName = pickedArtist?.name ?? artistName;
  const [song, artists] = await Promise.all([
    readSong(executor, draft.songId),
    resolveArtistNames(executor, userId, [currentArtistName], ids),
  ]);
  const detectedKey = draft.base
    ? undefined
    : suggestOriginalKey(parseSheet(editedFields.body), editedFields.writtenCapoFret);
  const fields = {
    ...editedFields,
    originalKey: editedFields.originalKey ?? detectedKey ?? null,
    artistId: artists.getArtistId(currentArtistName),
  };

  if (delivery && draft.base && song?.deletedAt === null) {
    const sheets = { baseSheet: pickSheet(draft.base), proposedSheet: pickSheet(fields) };
    return planFix(executor, { userId, ids }, song, { ...delivery, ...sheets });
  }
  if (song?.ownerId !== userId || song.deletedAt !== null) {
    const songId = song || draft.base ? ids.createId() : draft.songId;
    const creation = buildCreationMutations({ songId, source: draft.source, fields }, draft.note);
    return { songId, mutations: [...artists.mutations, ...creation] };
  }

  // A new song exists already if the app stopped between saving it and deleting its draft.
  const base = draft.base ?? song;
  const isArtistChanged = artistName !== base.artistName;
  const changes = buildSongChanges(base, {
    ...fields,
    artistId: isArtistChanged ? fields.artistId : base.artistId,
    body: fields.body === normalizeLineEndings(base.body) ? base.body : fields.body,
  });
  const mutations = isArtistChanged ? [...artists.mutations] : [];
  if (Object.keys(changes).length > 0) mutations.push({ name: 'updateSong', songId: song.id, changes });
  return { songId: song.id, mutations };
}
