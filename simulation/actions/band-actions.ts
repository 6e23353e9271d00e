import { buildChanges } from '@setlist/protocol';

import {
  bands,
  profiles,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
} from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { callOnlineRoute } from './online-route.ts';
import { pickOwnSong } from './song-actions.ts';

export function createBand({ random }: World, device: Device) {
  return device.commitMutations({ name: 'createBand', bandId: random.createId(), fields: { name: 'North' } });
}

/** Joins with a code that `inviter` shows, which may be out of date. */
export async function joinBand(
  world: World,
  device: Device,
  inviter = world.random.pickItem(world.devices)!,
) {
  const inviteCode = (await inviter.pickRow(bands))?.inviteCode;
  if (!inviteCode) return false;
  return callOnlineRoute(world, device, (backend, authToken) => backend.joinBand(authToken, inviteCode));
}

export async function addRepertoireEntry({ ownerShares }: World, device: Device) {
  const band = await device.pickRow(bands);
  const song = await device.pickRow(songs);
  if (!band || !song) return false;
  if (song.ownerId === device.userId) ownerShares.add(`${band.id}:${song.id}`);
  return device.commitMutations({ name: 'addRepertoireEntry', bandId: band.id, songId: song.id });
}

// No action checks the user's role, so the server also gets mutations that it must refuse.
export const BAND_ACTIONS: Operations = {
  createBand: { weight: 1, run: createBand },
  joinBand: { weight: 4, run: joinBand },
  addRepertoireEntry: { weight: 6, run: addRepertoireEntry },
  updateBand: {
    weight: 1.5,
    async run({ random }, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      const changes = buildChanges(band, { name: `Band ${random.drawInteger(100)}` });
      return device.commitMutations({ name: 'updateBand', bandId: band.id, changes });
    },
  },
  deleteBand: {
    weight: 0.6,
    async run(_world, device) {
      const band = await device.pickRow(bands);
      return band && device.commitMutations({ name: 'deleteBand', bandId: band.id });
    },
  },
  leaveBand: {
    weight: 1.5,
    async run(_world, device) {
      const band = await device.pickRow(bands);
      return band && device.commitMutations({ name: 'leaveBand', bandId: band.id });
    },
  },
  removeBandMember: {
    weight: 2,
    async run({ random }, device) {
      const band = await device.pickRow(bands);
      const member = band && random.pickItem(band.members);
      if (!band || !member) return false;
      return device.commitMutations({ name: 'removeBandMember', bandId: band.id, userId: member.userId });
    },
  },
  regenerateInviteCode: {
    weight: 1,
    async run(world, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      return callOnlineRoute(world, device, (backend, authToken) =>
        backend.regenerateInviteCode(authToken, band.id),
      );
    },
  },
  removeRepertoireEntry: {
    weight: 2,
    async run(_world, device) {
      const entry = await device.pickRow(repertoireEntries);
      if (!entry) return false;
      return device.commitMutations({
        name: 'removeRepertoireEntry',
        bandId: entry.bandId,
        songId: entry.songId,
      });
    },
  },
  setVote: {
    weight: 7,
    async run({ random }, device) {
      const entry = await device.pickRow(repertoireEntries);
      if (!entry) return false;
      const value = random.pickItem([-1, 0, 1])!;
      return device.commitMutations({ name: 'setVote', bandId: entry.bandId, songId: entry.songId, value });
    },
  },
  unshareSong: {
    weight: 2,
    async run({ random }, device) {
      const song = await pickOwnSong(device);
      const { formerBandShares } = (await device.pickRow(profiles))!;
      const bandId =
        random.pickItem(formerBandShares.map((share) => share.bandId).sort()) ??
        (await device.pickRow(bands))?.id;
      if (!song || !bandId) return false;
      const items = (await device.readRows(setlistItems)).filter(({ songId }) => songId === song.id);
      const setlistIds = (await device.readRows(setlists))
        .filter((setlist) => setlist.bandId === bandId && items.some((item) => item.setlistId === setlist.id))
        .map(({ id }) => id);
      return device.commitMutations({ name: 'unshareSong', bandId, songId: song.id, setlistIds });
    },
  },
};
