import { buildChanges, type ProfileFields } from '@setlist/protocol';

import { artists, profiles, songNotes, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';

export function createArtist({ random }: World, device: Device) {
  const fields = { name: `Artist ${random.drawInteger(5)}` };
  return device.commitMutations({ name: 'createArtist', artistId: random.createId(), fields });
}

// The artist actions also pick a bandmate's artist, which the server must refuse to change.
export const LIBRARY_ACTIONS: Operations = {
  createArtist: { weight: 2, run: createArtist },
  updateArtist: {
    weight: 2,
    async run({ random }, device) {
      const artist = await device.pickRow(artists);
      if (!artist) return false;
      const changes = buildChanges(artist, { name: `Trio Maré ${random.drawInteger(100)}` });
      return device.commitMutations({ name: 'updateArtist', artistId: artist.id, changes });
    },
  },
  deleteArtist: {
    weight: 1,
    async run(_world, device) {
      const artist = await device.pickRow(artists);
      return artist && device.commitMutations({ name: 'deleteArtist', artistId: artist.id });
    },
  },
  updateSongNote: {
    weight: 3,
    async run({ random }, device) {
      const song = await device.pickRow(songs);
      if (!song) return false;
      const note = (await device.readRows(songNotes)).find(({ songId }) => songId === song.id);
      const text = random.drawBoolean(0.8) ? `Note ${random.drawInteger(100)} of ${device.name}` : '';
      const changes = buildChanges({ text: note?.text ?? '' }, { text });
      return device.commitMutations({ name: 'updateSongNote', songId: song.id, changes });
    },
  },
  updateProfile: {
    weight: 2,
    async run({ random }, device) {
      const profile = (await device.pickRow(profiles))!;
      const fields = random.pickItem<Partial<ProfileFields>>([
        { displayName: `Name ${random.drawInteger(100)}` },
        { preferFlats: !profile.preferFlats },
      ])!;
      return device.commitMutations({ name: 'updateProfile', changes: buildChanges(profile, fields) });
    },
  },
};
