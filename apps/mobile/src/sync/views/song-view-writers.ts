import { extractSearchText } from '@setlist/chords';
import { buildSortKey, foldText } from '@setlist/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isInList, prepareSelect, prepareWrite } from '../../database/prepared-statements.ts';
import { artists, songPages, songs, songTags } from '../../database/view-tables.ts';
import { createRowWriter, createUniqueRowWriter, type View, type WriteScope } from './row-writers.ts';

const writeArtistRows = createUniqueRowWriter(artists, artists.id);
const writeSongRows = createUniqueRowWriter(songs, songs.id);
const writeTagRows = createRowWriter(songTags, songTags.songId);
const writePageRows = createRowWriter(songPages, songPages.songId);
const selectArtists = prepareSelect((executor) =>
  executor.select().from(artists).where(isInList(artists.id)),
);
const selectSongTexts = prepareSelect((executor) =>
  executor
    .select({ id: songs.id, body: songs.body, lyrics: songs.lyrics, pages: songs.pages })
    .from(songs)
    .where(isInList(songs.id)),
);

const copyArtistNamesToSongs = prepareWrite((executor) => {
  const isSongArtist = and(eq(artists.id, songs.artistId), eq(artists.ownerId, songs.ownerId));
  const selectFromArtist = (column: SQLiteColumn): SQL =>
    sql`(select ${column} from ${artists} where ${isSongArtist})`;
  const artistName = selectFromArtist(artists.name);
  return executor
    .update(songs)
    .set({
      artistName,
      foldedArtistName: selectFromArtist(artists.foldedName),
      sortArtistName: selectFromArtist(artists.sortName),
    })
    .where(and(isInList(songs.artistId), sql`${songs.artistName} is not ${artistName}`));
});

export async function writeArtists(scope: WriteScope, views: View<'artist'>[]): Promise<void> {
  const rows = views
    .filter((artist) => artist.deletedAt === null)
    .map((artist) => ({ ...artist, foldedName: foldText(artist.name), sortName: buildSortKey(artist.name) }));
  await writeArtistRows(scope, rows);
  await copyArtistNamesToSongs(scope.executor, scope.keys);
}

function buildPageRows({ id: songId, ownerId, pages }: View<'song'>): (typeof songPages.$inferInsert)[] {
  return pages.map(({ hash, byteCount }, position) => ({ songId, ownerId, hash, byteCount, position }));
}

export async function writeSongs(scope: WriteScope, views: View<'song'>[]): Promise<void> {
  const artistIds = views.flatMap((song) => song.artistId ?? []);
  const [artistRows, storedTexts] = await Promise.all([
    selectArtists(scope.executor, artistIds),
    selectSongTexts(scope.executor, scope.keys),
  ]);
  const artistsById = new Map(artistRows.map((artist) => [artist.id, artist]));
  const storedTextsById = new Map(storedTexts.map((text) => [text.id, text]));

  const songRows = views.map((song) => {
    const referencedArtist = artistsById.get(song.artistId ?? '');
    const artist = referencedArtist?.ownerId === song.ownerId ? referencedArtist : undefined;
    const storedText = storedTextsById.get(song.id);
    return {
      ...song,
      foldedTitle: foldText(song.title),
      sortTitle: buildSortKey(song.title),
      artistName: artist?.name,
      foldedArtistName: artist?.foldedName,
      sortArtistName: artist?.sortName,
      lyrics: storedText?.body === song.body ? storedText.lyrics : extractSearchText(song.body),
    };
  });
  const tagRows = views
    .filter((song) => song.deletedAt === null)
    .flatMap((song) => song.tags.map((tag) => ({ songId: song.id, foldedTag: foldText(tag), tag })));
  await writeSongRows(scope, songRows);
  await writeTagRows(scope, tagRows);
  // A write to the table starts the page queue, which a song without pages does not need.
  if ([...views, ...storedTexts].some((song) => song.pages.length > 0))
    await writePageRows(scope, views.flatMap(buildPageRows));
}
