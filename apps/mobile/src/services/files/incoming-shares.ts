import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { createPickedFile, type PickedFile } from './file-picker.ts';

/** A link is shared as text. */
export type IncomingShare = { kind: 'text'; text: string } | { kind: 'files'; files: PickedFile[] };

export interface IncomingShares {
  /** Returns what another app last shared with this one, or null. Text is returned only once. */
  takeShare(): Promise<IncomingShare | null>;
}

function isTextPayload({ shareType }: { shareType: string }): boolean {
  return shareType === 'text' || shareType === 'url';
}

export const incomingShares: IncomingShares = {
  async takeShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // Resolving a link would fetch it, which fails offline.
    if (payloads.every(isTextPayload)) {
      clearSharedPayloads();
      return { kind: 'text', text: payloads.map((payload) => payload.value).join('\n') };
    }
    // Clearing would delete the files before they are read. expo-sharing removes stale ones at a later share.
    const files = (await getResolvedSharedPayloadsAsync()).flatMap((payload) =>
      payload.contentUri && !isTextPayload(payload)
        ? createPickedFile(payload.contentUri, payload.originalName)
        : [],
    );
    return { kind: 'files', files };
  },
};
