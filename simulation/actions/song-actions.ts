import { buildSongChanges, EMPTY_SONG_FIELDS, type SongFields } from '@setlist/protocol';

import { artists, songs, type SongRow } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Intent } from '../model/intent.ts';
import { getSongKey, getUserKey, PRESENT, splitLines } from '../model/keys.ts';
import { findMajorKey, MAJOR_KEYS, MINOR_CHORD_LINE } from '../model/sheets.ts';
import { buildSongCreationWrites, buildSongWrites } from '../model/song-writes.ts';
import { buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';

/** The lines that an edit replaces. Unchanged lines separate them, so that edits of different ones can merge. */
const LYRIC_LINE_INDEXES = [2, 4];

/** No two are a semitone apart: a key that moves together with the capo would be a rewrite. */
const MINOR_KEYS = ['Em', 'Gm', 'Am', 'Bm'];

const PAGE = { hash: 'a'.repeat(64), byteCount: 1, width: 1, height: 1, rotation: 0 } as const;

export function pickOwnSong(device: Device) {
  return device.pickRow(songs, (song) => song.ownerId === device.userId && song.deletedAt === null);
}

async function pickOwnArtistId(device: Device) {
  return (await device.pickRow(artists, ({ ownerId }) => ownerId === device.userId))?.id ?? null;
}

export async function createSong({ random, texts, labels }: World, device: Device) {
  const songId = random.createId();
  const key = random.pickItem([MAJOR_KEYS[0], undefined]);
  const lines = [
    key?.chordLine ?? MINOR_CHORD_LINE,
    '[Verse]',
    labels.createLabel('verse'),
    '[Chorus]',
    labels.createLabel('verse'),
  ];
  const fields = {
    ...EMPTY_SONG_FIELDS,
    title: labels.createLabel('Canção '),
    artistId: await pickOwnArtistId(device),
    originalKey: key?.name ?? null,
    body: lines.join('\n'),
  };
  const isSaved = await device.commitIntents({
    mutation: { name: 'createSong', songId, source: 'manual', fields },
    writes: buildSongCreationWrites(songId, device.userId, fields),
  });
  if (isSaved) texts.recordSavedBody(device, songId, { before: '', after: fields.body });
  return isSaved;
}

async function updateSong({ texts }: World, device: Device, base: SongRow, edited: Partial<SongFields>) {
  const isSaved = await device.commitIntents({
    mutation: { name: 'updateSong', songId: base.id, changes: buildSongChanges(base, edited) },
    writes: buildSongWrites(base, edited, texts.replacedBodies),
  });
  if (isSaved && edited.body)
    texts.recordSavedBody(device, base.id, { before: base.body, after: edited.body });
  return isSaved;
}

function replaceLyricLine(world: World, device: Device, base: SongRow) {
  const index = world.random.pickItem(LYRIC_LINE_INDEXES)!;
  const body = splitLines(base.body).with(index, world.labels.createLabel('verse')).join('\n');
  return updateSong(world, device, base, { body });
}

async function drawDetails({ random, labels }: World, device: Device) {
  return random.pickItem<Partial<SongFields>>([
    { title: labels.createLabel('Title ') },
    { bpm: 60 + random.drawInteger(100), durationSeconds: 100 + random.drawInteger(100) },
    {
      timeSignature: random.pickItem(['3/4', '4/4', null]),
      referenceUrl: labels.createLabel('https://example.com/'),
    },
    { sectionOrder: random.pickItem([['Verse', labels.createLabel('Part ')], null]) },
    { artistId: await pickOwnArtistId(device) },
  ])!;
}

export function buildDeletionIntent(songId: string): Intent {
  const key = getSongKey(songId);
  return { mutation: { name: 'deleteSong', songId }, writes: [buildRemovalWrite(key)], requiredKeys: [key] };
}

export const SONG_ACTIONS: Operations = {
  createSong: { weight: 1, run: createSong },
  editSongText: {
    weight: 10,
    async run(world, device) {
      const song = await pickOwnSong(device);
      return song && replaceLyricLine(world, device, song);
    },
  },
  openEditor: {
    weight: 2,
    async run(_world, device) {
      device.editorBase = await pickOwnSong(device);
      return device.editorBase !== undefined;
    },
  },
  saveOpenEditor: {
    weight: 4,
    async run(world, device) {
      const base = device.editorBase;
      device.editorBase = undefined;
      return base && replaceLyricLine(world, device, base);
    },
  },
  setSongKey: {
    weight: 4,
    async run(world, device) {
      const song = await pickOwnSong(device);
      if (!song || findMajorKey(song.body)) return false;
      const originalKey = world.random.pickItem(MINOR_KEYS.filter((key) => key !== song.originalKey));
      return updateSong(world, device, song, { originalKey, writtenCapoFret: world.random.drawInteger(2) });
    },
  },
  rewriteInOtherKey: { weight: 2, run: rewriteInOtherKey },
  editSongDetails: {
    weight: 4,
    async run(world, device) {
      const song = await pickOwnSong(device);
      return song && updateSong(world, device, song, await drawDetails(world, device));
    },
  },
  editSongTags: {
    weight: 3,
    async run(world, device) {
      const song = await pickOwnSong(device);
      return song && updateSong(world, device, song, { tags: world.labels.editList(song.tags, 'tag') });
    },
  },
  editSongPages: {
    weight: 1.5,
    async run(world, device) {
      const song = await pickOwnSong(device);
      if (!song) return false;
      const keptPages = song.pages.filter(() => world.random.drawBoolean(0.7));
      return updateSong(world, device, song, {
        pages: [...keptPages, { ...PAGE, id: world.random.createId() }],
      });
    },
  },
  deleteSong: { weight: 1.5, run: deleteSong },
  restoreSong: { weight: 4, run: restoreSong },
};

async function rewriteInOtherKey(world: World, device: Device) {
  const song = await pickOwnSong(device);
  const currentKey = song && findMajorKey(song.body);
  if (!currentKey) return false;
  const key = world.random.pickItem(MAJOR_KEYS.filter((key) => key !== currentKey))!;
  const body = song.body.replace(currentKey.chordLine, key.chordLine);
  return updateSong(world, device, song, { body, originalKey: key.name });
}

async function deleteSong(_world: World, device: Device) {
  const song = await pickOwnSong(device);
  return song && device.commitIntents(buildDeletionIntent(song.id));
}

async function restoreSong(_world: World, device: Device) {
  const song = await device.pickRow(songs, ({ deletedAt, isErased }) => deletedAt !== null && !isErased);
  if (!song) return false;
  const key = getSongKey(song.id);
  return device.commitIntents({
    mutation: { name: 'restoreSong', songId: song.id },
    writes: [{ key, value: PRESENT, removedWith: [getUserKey(device.userId)] }],
    requiredKeys: [key],
  });
}
