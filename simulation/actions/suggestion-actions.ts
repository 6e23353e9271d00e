import {
  repertoireEntries,
  songs,
  songSuggestions,
  type SongRow,
} from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Write } from '../model/intent.ts';
import * as keys from '../model/keys.ts';
import { MINOR_CHORD_LINE } from '../model/sheets.ts';
import { buildCreationWrites, buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { listBandItems } from './sharing.ts';
import { createSong } from './song-actions.ts';

/** It has no lyric line, which the text tracker would count as a copy of the song's. */
const SHEET = { body: MINOR_CHORD_LINE, originalKey: null, writtenCapoFret: 0 };

/** A suggestion follows a corrected copy, so the order of arrival decides which song it has and who may answer it. */
function relaxForCopies({ scenario }: World, writes: Write[]) {
  return scenario.hasCorrectedCopies ? writes.map(makeOptional) : writes;
}

function makeOptional(write: Write): Write {
  return { ...write, isOptional: true, mayBeRejected: true };
}

async function createSuggestion(world: World, device: Device) {
  const { random, labels } = world;
  const entry = await device.pickRow(repertoireEntries);
  const song = entry && (await device.pickRow(songs, ({ id }) => id === entry.songId));
  if (!song) return false;
  const { bandId, songId } = entry;
  const suggestionId = random.createId();
  const fields = { baseSheet: SHEET, proposedSheet: SHEET, message: labels.createLabel('Fix ') };
  const removedWith = [
    keys.getSongKey(songId),
    keys.getUserKey(device.userId),
    keys.getUserKey(song.ownerId),
  ];
  return device.commitIntents({
    mutation: { name: 'createSongSuggestion', suggestionId, bandId, songId, fields },
    writes: relaxForCopies(
      world,
      buildCreationWrites(
        keys.getSuggestionKey(bandId, suggestionId),
        { ...fields, status: 'pending' },
        removedWith,
      ),
    ),
    requiredKeys: [
      keys.getMemberKey(bandId, device.userId),
      keys.getEntryKey(bandId, songId),
      ...removedWith,
    ],
  });
}

async function decideSuggestion(world: World, device: Device) {
  const suggestion = await device.pickRow(songSuggestions);
  const song = suggestion && (await device.pickRow(songs, ({ id }) => id === suggestion.songId));
  if (!song) return false;
  const { id: suggestionId, bandId, songId } = suggestion;
  const status = world.random.pickItem(['pending', 'accepted', 'declined'] as const)!;
  const key = `${keys.getSuggestionKey(bandId, suggestionId)}/status`;
  const mayDecide = song.ownerId === device.userId || world.scenario.hasCorrectedCopies;
  return device.commitIntents({
    mutation: { name: 'setSuggestionStatus', suggestionId, bandId, songId, status },
    writes: relaxForCopies(world, mayDecide ? [{ key, value: status }] : []),
    requiredKeys: [keys.getMemberKey(bandId, device.userId)],
  });
}

async function withdrawSuggestion(world: World, device: Device) {
  const suggestion = await device.pickRow(songSuggestions);
  if (!suggestion) return false;
  const { id: suggestionId, bandId, songId, authorId } = suggestion;
  const key = keys.getSuggestionKey(bandId, suggestionId);
  return device.commitIntents({
    mutation: { name: 'deleteSongSuggestion', suggestionId, bandId, songId },
    writes: relaxForCopies(world, authorId === device.userId ? [buildRemovalWrite(key)] : []),
    requiredKeys: [key],
  });
}

/** A new song or any other own song serves as the copy. Its writes only explain later rejections and downloads; see `hideReplacedValues`. */
async function replaceBandSong(world: World, device: Device) {
  const entry = world.scenario.hasCorrectedCopies ? await device.pickRow(repertoireEntries) : undefined;
  const isCandidate = ({ id, ownerId, deletedAt }: SongRow) =>
    ownerId === device.userId && deletedAt === null && id !== entry?.songId;
  if (!entry || !(await createSong(world, device))) return false;
  const replacementId = (await device.pickRow(songs, isCandidate))?.id;
  if (!replacementId) return false;
  const { bandId, songId } = entry;
  const setlistIds = (await listBandItems(device, bandId, songId)).map(({ setlistId }) => setlistId);
  const writes = [
    buildRemovalWrite(keys.getShareKey(bandId, songId)),
    buildRemovalWrite(keys.getEntryKey(bandId, songId)),
    buildRemovalWrite(keys.getEntryKey(bandId, replacementId)),
    { key: keys.getShareKey(bandId, replacementId), value: keys.PRESENT },
  ];
  world.replacements.push({ bandId, songIds: [songId, replacementId] });
  return device.commitIntents({
    mutation: {
      name: 'replaceBandSong',
      bandId,
      songId,
      replacementId,
      entry: { ...entry, score: 0, ownVote: 0 },
      setlistIds,
    },
    writes: writes.map(makeOptional),
  });
}

export const SUGGESTION_ACTIONS: Operations = {
  createSuggestion: { weight: 5, run: createSuggestion },
  decideSuggestion: { weight: 12, run: decideSuggestion },
  withdrawSuggestion: { weight: 3, run: withdrawSuggestion },
  replaceBandSong: { weight: 10, run: replaceBandSong },
};
