import { bands, profiles, repertoireEntries, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import {
  ABSENT,
  getEntryKey,
  getMemberKey,
  getShareKey,
  getSongKey,
  getUserKey,
  getVoteKey,
  PRESENT,
} from '../model/keys.ts';
import { buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { addSharingRules, listBandItems } from './sharing.ts';
import { pickOwnSong } from './song-actions.ts';

export async function addRepertoireEntry(_world: World, device: Device) {
  const band = await device.pickRow(bands);
  const song = await device.pickRow(songs);
  if (!band || !song) return false;
  const write = { key: getEntryKey(band.id, song.id), value: PRESENT };
  return device.commitIntents({
    mutation: { name: 'addRepertoireEntry', bandId: band.id, songId: song.id },
    writes: await addSharingRules(device, band.id, song.id, [write]),
    requiredKeys: [getMemberKey(band.id, device.userId), getSongKey(song.id)],
  });
}

async function removeRepertoireEntry({ scenario }: World, device: Device) {
  const entry = await device.pickRow(repertoireEntries);
  if (!entry) return false;
  const { bandId, songId } = entry;
  const band = await device.pickRow(bands, ({ id }) => id === bandId);
  const isCleanUp = !(await device.pickRow(
    songs,
    ({ id, deletedAt }) => id === songId && deletedAt === null,
  ));
  const key = getEntryKey(bandId, songId);
  // Who added an entry depends on which of two concurrent additions arrived first.
  const mayBeRejected = isCleanUp || scenario.hasRoleChanges || band?.ownerId !== device.userId;
  return device.commitIntents({
    mutation: { name: 'removeRepertoireEntry', bandId, songId, isCleanUp },
    writes: [
      { key, value: ABSENT, mayBeRejected, unlessPresent: isCleanUp ? getSongKey(songId) : undefined },
    ],
    requiredKeys: [key],
  });
}

async function setVote({ random }: World, device: Device) {
  const entry = await device.pickRow(repertoireEntries);
  if (!entry) return false;
  const { bandId, songId } = entry;
  const { userId } = device;
  const value = random.pickItem([-1, 0, 1])!;
  const memberKey = getMemberKey(bandId, userId);
  const removedWith = [
    getEntryKey(bandId, songId),
    getShareKey(bandId, songId),
    memberKey,
    getUserKey(userId),
  ];
  return device.commitIntents({
    mutation: { name: 'setVote', bandId, songId, value },
    writes: [{ key: getVoteKey(bandId, songId, userId), value: value === 0 ? ABSENT : value, removedWith }],
    requiredKeys: [memberKey],
  });
}

async function unshareSong({ random }: World, device: Device) {
  const song = await pickOwnSong(device);
  const { formerBandShares } = (await device.pickRow(profiles))!;
  const bandId =
    random.pickItem(formerBandShares.map((share) => share.bandId).sort()) ??
    (await device.pickRow(bands))?.id;
  if (!song || !bandId) return false;
  const setlistIds = [
    ...new Set((await listBandItems(device, bandId, song.id)).map(({ setlistId }) => setlistId)),
  ];
  return device.commitIntents({
    mutation: { name: 'unshareSong', bandId, songId: song.id, setlistIds },
    writes: [buildRemovalWrite(getShareKey(bandId, song.id))],
    requiredKeys: [getSongKey(song.id), getMemberKey(bandId, device.userId)],
  });
}

export const REPERTOIRE_ACTIONS: Operations = {
  addRepertoireEntry: { weight: 5, run: addRepertoireEntry },
  removeRepertoireEntry: { weight: 2, run: removeRepertoireEntry },
  setVote: { weight: 9, run: setVote },
  unshareSong: { weight: 2, run: unshareSong },
};
