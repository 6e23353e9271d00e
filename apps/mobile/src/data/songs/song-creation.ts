import { buildChanges, type MutationInput, type MutationOf } from '@setlist/protocol';

import type { Executor } from '../../database/database.ts';
import type { SongRow } from '../../database/view-tables.ts';
import type { Ids } from '../../services/ids.ts';
import { resolveArtistNames } from '../artists/resolve-artist-names.ts';
import { readSongNote } from './song-note-queries.ts';

type NewSong = Pick<MutationOf<'createSong'>, 'songId' | 'source' | 'fields'>;

/** Returns the mutations that create `song` and, unless it is empty, its private `note`. */
export function buildCreationMutations(song: NewSong, note = ''): MutationInput[] {
  const creation: MutationInput = { name: 'createSong', ...song };
  if (note === '') return [creation];
  const changes = buildChanges({ text: '' }, { text: note });
  return [creation, { name: 'updateSongNote', songId: song.songId, changes }];
}

/** Returns the mutations that copy each `song` to the library as `copyId`, with its artist and the user's note. */
export async function planSongCopies(
  executor: Executor,
  { userId, ids }: { userId: string; ids: Ids },
  copies: readonly { song: SongRow; copyId: string }[],
): Promise<MutationInput[]> {
  const artistNames = copies.map(({ song }) => song.artistName);
  const artists = await resolveArtistNames(executor, userId, artistNames, ids);
  const mutations = [...artists.mutations];
  for (const { song, copyId } of copies) {
    const fields = { ...song, artistId: artists.getArtistId(song.artistName) };
    const note = await readSongNote(executor, song.id);
    mutations.push(...buildCreationMutations({ songId: copyId, source: song.source, fields }, note));
  }
  return mutations;
}
