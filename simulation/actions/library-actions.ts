import { buildChanges, type ProfileFields } from '@setlist/protocol';

import { artists, profiles, songNotes, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import { getArtistKey, getNoteKey, getUserKey } from '../model/keys.ts';
import { buildCreationWrites, buildFieldWrites, buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';

export function createArtist({ random, labels }: World, device: Device) {
  const artistId = random.createId();
  const fields = { name: labels.createLabel('Artist ') };
  return device.commitIntents({
    mutation: { name: 'createArtist', artistId, fields },
    writes: buildCreationWrites(getArtistKey(artistId), fields, [getUserKey(device.userId)]),
  });
}

// The artist actions also pick a bandmate's artist, which the server must refuse to change.
export const LIBRARY_ACTIONS: Operations = {
  createArtist: { weight: 1, run: createArtist },
  updateArtist: {
    weight: 2,
    async run({ labels }, device) {
      const artist = await device.pickRow(artists);
      if (!artist) return false;
      const edited = { name: labels.createLabel('Trio Maré ') };
      return device.commitIntents({
        mutation: { name: 'updateArtist', artistId: artist.id, changes: buildChanges(artist, edited) },
        writes:
          artist.ownerId === device.userId ? buildFieldWrites(getArtistKey(artist.id), artist, edited) : [],
      });
    },
  },
  deleteArtist: {
    weight: 0.5,
    async run(_world, device) {
      const artist = await device.pickRow(artists);
      if (!artist) return false;
      const key = getArtistKey(artist.id);
      return device.commitIntents({
        mutation: { name: 'deleteArtist', artistId: artist.id },
        writes: artist.ownerId === device.userId ? [buildRemovalWrite(key)] : [],
        requiredKeys: [key],
      });
    },
  },
  updateSongNote: {
    weight: 4,
    async run({ labels }, device) {
      const song = await device.pickRow(songs);
      if (!song) return false;
      const note = (await device.readRows(songNotes)).find(({ songId }) => songId === song.id) ?? {
        text: '',
      };
      const edited = { text: labels.editNote(note.text) };
      return device.commitIntents({
        mutation: { name: 'updateSongNote', songId: song.id, changes: buildChanges(note, edited) },
        writes: buildFieldWrites(getNoteKey(device.userId, song.id), note, edited),
      });
    },
  },
  updateProfile: {
    weight: 2,
    async run({ random, labels }, device) {
      const profile = (await device.pickRow(profiles))!;
      const edited = random.pickItem<Partial<ProfileFields>>([
        { displayName: labels.createLabel('Name ') },
        { preferFlats: !profile.preferFlats },
        { theme: random.pickItem(['system', 'light', 'dark']) },
      ])!;
      return device.commitIntents({
        mutation: { name: 'updateProfile', changes: buildChanges(profile, edited) },
        writes: buildFieldWrites(getUserKey(device.userId), profile, edited),
      });
    },
  },
};
