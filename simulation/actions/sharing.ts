import {
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
} from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Write } from '../model/intent.ts';
import { getEntryKey, getItemKey, getShareKey, getSongKey, PRESENT } from '../model/keys.ts';

/** Returns the band's setlist items that hold the song, as `device` shows them. */
export async function listBandItems(device: Device, bandId: string, songId: string) {
  const setlistIds = (await device.readRows(setlists))
    .filter((row) => row.bandId === bandId)
    .map(({ id }) => id);
  return (await device.readRows(setlistItems)).filter(
    (row) => row.songId === songId && setlistIds.includes(row.setlistId),
  );
}

async function listReferenceKeys(device: Device, bandId: string, songId: string) {
  const entries = (await device.readRows(repertoireEntries)).filter(
    (row) => row.bandId === bandId && row.songId === songId,
  );
  const items = await listBandItems(device, bandId, songId);
  return [
    ...entries.map(() => getEntryKey(bandId, songId)),
    ...items.map(({ setlistId, item }) => getItemKey(setlistId, item.id)),
  ];
}

/**
 * Returns `writes`, which give the band a reference to the song, with what that means for sharing. The song's owner
 * shares it by this. Another member relies on a reference that the band already has.
 */
export async function addSharingRules(
  device: Device,
  bandId: string,
  songId: string,
  writes: Write[],
): Promise<Write[]> {
  const shareKey = getShareKey(bandId, songId);
  const [reference, ...fieldWrites] = writes;
  const sharedWrites = [{ ...reference!, removedWith: [shareKey] }, ...fieldWrites];
  const isOwnSong = (await device.readRows(songs)).some(
    ({ id, ownerId }) => id === songId && ownerId === device.userId,
  );
  if (isOwnSong) {
    // It is optional because the share also ends with the song's last reference.
    const shareWrite = { key: shareKey, value: PRESENT, isOptional: true };
    return [shareWrite, ...sharedWrites].map((write) => ({ ...write, requiredKeys: [getSongKey(songId)] }));
  }
  const requiredKeys = await listReferenceKeys(device, bandId, songId);
  return sharedWrites.map((write) => ({ ...write, requiredKeys, mayBeRejected: requiredKeys.length === 0 }));
}
