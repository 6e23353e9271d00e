import assert from 'node:assert/strict';

import {
  acceptedMutations,
  outbox,
  rejectedSongEdits,
  serverDocuments,
} from '../../apps/mobile/src/database/sync-tables.ts';
import { songConflicts, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { RunContext } from '../run-context.ts';
import { splitLines } from './keys.ts';
import { findTextIds } from './sheets.ts';

/** The only reasons for which a saved text may be gone. */
type ReleaseReason =
  | 'replacedByAuthor'
  | 'declinedByAuthor'
  | 'erasedAfterDeletion'
  | 'discardedAtSignOut'
  | 'accountDeleted'
  | 'noCopyAfterRestore';

interface BodyEdit {
  songId: string;
  installationId: string;
  before: string;
  after: string;
}

/** Returns `body` with the line replacements of the edit, where it has the replaced lines. */
function applyBodyEdit(body: string, { before, after }: BodyEdit) {
  const [beforeLines, afterLines] = [splitLines(before), splitLines(after)];
  return splitLines(body)
    .map((line, index) => (line === beforeLines[index] ? afterLines[index] : line))
    .join('\n');
}

/** Returns the texts that the device shows as a song, a recently deleted song or a conflict. */
async function readVisibleTextIds(device: Device) {
  const songRows = (await device.readRows(songs)).filter(({ isErased }) => !isErased);
  const conflicts = await device.readRows(songConflicts);
  return findTextIds([songRows, conflicts.filter(({ songId }) => songRows.some(({ id }) => id === songId))]);
}

/** Tracks which lyric lines must still exist: in their song, in a conflict, in a copy or in a rejected edit. */
export class TextTracker {
  /** Each body that an edit was made on. */
  readonly replacedBodies = new Set<string>();

  private readonly context: RunContext;
  private readonly devices: Device[];
  private readonly bodyEdits: BodyEdit[] = [];
  private readonly requiredTexts = new Map<string, { userId: string; songIds: string[]; savedAt: number }>();

  constructor(context: RunContext, devices: Device[]) {
    this.devices = devices;
    this.context = context;
  }

  recordSavedBody(
    { userId, installationId }: Device,
    songId: string,
    body: { before: string; after: string },
  ) {
    const { cluster, leaks, log } = this.context;
    const [beforeIds, afterIds] = [new Set(findTextIds(body.before)), new Set(findTextIds(body.after))];
    this.replacedBodies.add(body.before);
    this.bodyEdits.push({ ...body, songId, installationId });
    for (const textId of beforeIds.difference(afterIds)) this.releaseText(textId, 'replacedByAuthor');
    for (const textId of afterIds.difference(beforeIds)) {
      this.requiredTexts.set(textId, { userId, songIds: [songId], savedAt: cluster.time });
      leaks.recordSavedText(textId, songId, installationId);
      log.recordEvent('outcome', 'text:saved', `${textId} song:${songId}`);
    }
  }

  /** Returns `body` and each body that results if other devices' edits of the song are merged into it. */
  findDerivedBodies({ installationId }: Device, songId: string, body: string) {
    const edits = this.bodyEdits.filter(
      (edit) => edit.songId === songId && edit.installationId !== installationId,
    );
    const bodies = new Set([body]);
    for (const edit of edits) for (const derived of [...bodies]) bodies.add(applyBodyEdit(derived, edit));
    return bodies;
  }

  recordCopiedText(body: string, songId: string) {
    for (const textId of findTextIds(body)) this.requiredTexts.get(textId)?.songIds.push(songId);
  }

  releaseText(body: string, reason: ReleaseReason) {
    for (const textId of findTextIds(body)) {
      if (this.requiredTexts.delete(textId))
        this.context.log.recordEvent('outcome', `text:${reason}`, textId);
    }
  }

  /** Releases the texts of `userId`, whose account no longer exists. */
  releaseTextsOfUser(userId: string) {
    for (const [textId, text] of this.requiredTexts) {
      if (text.userId === userId) this.releaseText(textId, 'accountDeleted');
    }
  }

  /** Releases the texts of erased songs, except those that were saved after the song was deleted. */
  async releaseErasedTexts() {
    for (const song of (await this.context.cluster.readRows()).songs.filter(({ isErased }) => isErased)) {
      for (const [textId, { songIds, savedAt }] of this.requiredTexts) {
        if (songIds.includes(song.id) && savedAt <= song.deletedAt!)
          this.releaseText(textId, 'erasedAfterDeletion');
      }
    }
  }

  /** Runs `destroyData`, and releases exactly the texts whose last copy it destroyed. */
  async runDestructiveOperation(reason: ReleaseReason, destroyData: () => Promise<void>) {
    assert.deepEqual(await this.findTextsWithNoCopy(), [], 'saved texts are lost');
    await destroyData();
    for (const textId of await this.findTextsWithNoCopy()) this.releaseText(textId, reason);
  }

  /** Each required text must be visible on all devices of its author, or be a rejected edit on one. */
  async checkTextsAreVisible() {
    for (const [userId, devices] of Map.groupBy(this.devices, (device) => device.userId)) {
      const rejectedIds = findTextIds(
        await Promise.all(devices.map((device) => device.readRows(rejectedSongEdits))),
      );
      const requiredIds = [...this.requiredTexts]
        .filter(([, text]) => text.userId === userId)
        .map(([id]) => id);
      for (const device of devices) {
        const offeredIds = [...rejectedIds, ...(await readVisibleTextIds(device))];
        const lostIds = requiredIds.filter((textId) => !offeredIds.includes(textId));
        assert.deepEqual(lostIds, [], `saved texts are lost on ${device.name}`);
      }
      this.context.log.countEvent('check', 'requiredText', requiredIds.length);
    }
  }

  /** Returns the required texts that are neither on the server nor on a device of their author. */
  private async findTextsWithNoCopy() {
    const heldIds = new Set(findTextIds(await this.context.cluster.readRows()));
    for (const device of this.devices) {
      for (const table of [serverDocuments, outbox, acceptedMutations, rejectedSongEdits]) {
        for (const textId of findTextIds(await device.readRows(table))) {
          if (this.requiredTexts.get(textId)?.userId === device.userId) heldIds.add(textId);
        }
      }
    }
    return [...this.requiredTexts.keys()].filter((textId) => !heldIds.has(textId));
  }
}
