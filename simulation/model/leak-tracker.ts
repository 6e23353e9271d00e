import assert from 'node:assert/strict';

import type { History } from './history.ts';
import { isBefore, type RecordedWrite } from './intent.ts';
import { ABSENT, getMemberKey, getShareKey } from './keys.ts';
import { findTextIds } from './sheets.ts';

interface SavedText {
  songId: string;
  installationId: string;
  savedAt: number;
  /** When the device last held exactly what the server had. */
  syncedAt: number;
}

interface Download {
  userId: string;
  songId: string;
  textId: string;
  time: number;
}

/** Checks that nobody downloads a text that was written after its device knew that their access had ended. */
export class LeakTracker {
  private readonly getTime: () => number;
  private readonly textsById = new Map<string, SavedText>();
  private readonly syncTimesByInstallationId = new Map<string, number>();
  private readonly downloads: Download[] = [];

  constructor(getTime: () => number) {
    this.getTime = getTime;
  }

  recordUnchangedManifest(installationId: string) {
    this.syncTimesByInstallationId.set(installationId, this.getTime());
  }

  recordSavedText(textId: string, songId: string, installationId: string) {
    const syncedAt = this.syncTimesByInstallationId.get(installationId) ?? 0;
    this.textsById.set(textId, { songId, installationId, savedAt: this.getTime(), syncedAt });
  }

  /** Records that `userId` received the song of another user. */
  recordDownload(userId: string, song: { id: string; body: string }) {
    for (const textId of findTextIds(song.body)) {
      this.downloads.push({ userId, songId: song.id, textId, time: this.getTime() });
    }
  }

  /** Returns the number of downloads that it checked. */
  checkDownloads(history: History, bandIds: string[]) {
    for (const { userId, songId, textId, time } of this.downloads) {
      const text = this.textsById.get(textId)!;
      const mayBePresent = (key: string) => {
        const writes = history.listWrites(key).filter(({ action }) => action.madeAt <= time);
        const removals = writes.filter((write) => write.value === ABSENT && isKnown(history, write, text));
        return writes.some(
          (write) => write.value !== ABSENT && !removals.some((removal) => isBefore(write, removal)),
        );
      };
      const mayRead = bandIds.some(
        (bandId) => mayBePresent(getMemberKey(bandId, userId)) && mayBePresent(getShareKey(bandId, songId)),
      );
      assert(
        mayRead,
        `user ${userId} received ${textId} of song ${songId} at ${time}, after their access ended`,
      );
    }
    return this.downloads.length;
  }
}

/** Returns whether the device that saved `text` had made or received `removal` by then. */
function isKnown(history: History, removal: RecordedWrite, text: SavedText) {
  const { installationId, madeAt, receivedAt = Infinity, rolledBackPeriods } = removal.action;
  const servedPeriods = [...rolledBackPeriods, { start: receivedAt, end: Infinity }];
  const wasMadeThere = installationId === text.installationId && madeAt < text.savedAt;
  const wasReceived = servedPeriods.some(({ start, end }) => start < text.syncedAt && text.syncedAt < end);
  return history.isRequired(removal) && (wasMadeThere || wasReceived);
}
