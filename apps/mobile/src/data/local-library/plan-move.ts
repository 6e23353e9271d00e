import {
  buildChanges,
  resolveItemKey,
  resolveShift,
  type MutationInput,
  type Profile,
  type Setlist,
  type SetlistItem,
} from '@setlist/protocol';
import { pick } from 'es-toolkit/object/pick';

import type { Executor } from '../../database/database.ts';
import { profiles } from '../../database/view-tables.ts';
import type { Ids } from '../../services/ids.ts';
import { resolveArtistNames } from '../artists/resolve-artist-names.ts';
import { buildAdditionEdit } from '../setlists/lineup.ts';
import { findIdenticalSongs } from './identical-songs.ts';
import { isLive, type LibraryContent, type LocalSong } from './library-content.ts';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface MovePlan extends Pick<LibraryContent, 'viewRows' | 'draftRows' | 'valueRows'> {
  mutations: MutationInput[];
}

/** The preferences of `localProfile` go only to a new account, which has no display name yet. */
function buildProfileMutations(profile?: Profile, localProfile?: Profile): MutationInput[] {
  if (!localProfile || profile?.displayName !== '') return [];
  const changes = buildChanges(profile, pick(localProfile, ['locale', 'theme', 'preferFlats']));
  return Object.keys(changes).length > 0 ? [{ name: 'updateProfile', changes }] : [];
}

function buildSongCreation(song: LocalSong): MutationInput {
  const { id: songId, source, rewriteSemitones, rewrites, artistName, artistId } = song;
  const fields = { ...song, artistId: artistName === null ? null : artistId };
  return { name: 'createSong', songId, source, fields, rewriteSemitones, rewrites };
}

function buildNoteCreation({ id: songId, note }: LocalSong): MutationInput {
  return { name: 'updateSongNote', songId, changes: buildChanges({ text: '' }, { text: note }) };
}

function buildSetlistMutations(setlist: Setlist, items: SetlistItem[]): MutationInput[] {
  const { id: setlistId, lineup } = setlist;
  const mutations: MutationInput[] = [
    { name: 'createSetlist', setlistId, bandId: null, fields: setlist },
    { name: 'addSetlistItems', setlistId, items },
  ];
  if (lineup.length > 0)
    mutations.push({ name: 'updateLineup', setlistId, edits: lineup.map(buildAdditionEdit) });
  for (const { id: performerId, attendance } of lineup) {
    if (attendance !== 'pending')
      mutations.push({ name: 'setAttendance', setlistId, performerId, attendance });
  }
  return mutations;
}

/**
 * Returns the mutations and rows that add `content` to the account `userId`, whose database `executor` reads.
 * Each new document gets a new id, because a phone that was restored from a backup may have moved the same ones.
 */
export async function planMove(
  executor: Executor,
  { userId, ids }: { userId: string; ids: Ids },
  content: LibraryContent,
): Promise<MovePlan> {
  const { artists, songs, setlists, draftRows } = content;
  const profile = await executor.select().from(profiles).get();
  const identicalSongs = await findIdenticalSongs(executor, userId, content);
  const artistNames = artists.map(({ name }) => name);
  const { getArtistId, mutations: artistMutations } = await resolveArtistNames(
    executor,
    userId,
    artistNames,
    ids,
  );
  const localSongs = new Map(songs.map((song) => [song.id, song]));

  // An identical song may have another `rewriteSemitones`, from which each chosen key must then be counted.
  function convertItem(item: SetlistItem, date: string | null): SetlistItem {
    if (item.kind !== 'song') return item;
    const [song, match] = [localSongs.get(item.songId), identicalSongs.get(item.songId)];
    return song && match
      ? { ...resolveItemKey(item, song, date), rewriteSemitones: match.rewriteSemitones }
      : item;
  }

  const viewRows = content.viewRows.map((view) => {
    const [song, match] = [localSongs.get(view.songId), identicalSongs.get(view.songId)];
    if (!song || !match) return view;
    const transpose = resolveShift(view.transpose, view.rewriteSemitones, song.rewriteSemitones);
    return { ...view, transpose, rewriteSemitones: match.rewriteSemitones };
  });

  const mutations: MutationInput[] = [
    ...buildProfileMutations(profile, content.profile),
    ...artistMutations,
    ...songs.filter(({ id }) => !identicalSongs.has(id)).map(buildSongCreation),
    ...songs.filter(({ id, note }) => note && !identicalSongs.get(id)?.note).map(buildNoteCreation),
    ...setlists.flatMap((setlist) =>
      buildSetlistMutations(
        setlist,
        setlist.items.map((item) => convertItem(item, setlist.date)),
      ),
    ),
    ...songs.filter((song) => !isLive(song)).map(({ id }) => ({ name: 'deleteSong', songId: id }) as const),
  ];

  const newIds = new Map<string, string | null>();
  for (const { songId } of draftRows) newIds.set(songId, ids.createId());
  for (const { id } of [...songs, ...setlists]) newIds.set(id, identicalSongs.get(id)?.id ?? ids.createId());
  for (const { id, name } of artists) newIds.set(id, getArtistId(name));

  // Drafts and settings hold ids at any depth, so they are replaced in the JSON text.
  function replaceIds<Value>(value: Value): Value {
    return JSON.parse(JSON.stringify(value).replace(UUID_PATTERN, (id) => newIds.get(id) ?? id)) as Value;
  }

  return {
    mutations: mutations.map(replaceIds),
    viewRows: viewRows.map(replaceIds),
    draftRows: draftRows.map(replaceIds),
    valueRows: content.valueRows.map(replaceIds),
  };
}
