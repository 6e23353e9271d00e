import { buildDocumentId, type Mutation, type RejectedPart, type RejectionCode } from '@setlist/protocol';

import type { Executor } from '../../database/database.ts';
import { readDocumentName } from '../../sync/document-names.ts';
import { listSetlistItems } from '../export/export-queries.ts';

/** One thing that the server did not apply. */
export interface RejectionReport {
  mutation: Mutation;
  rejection: RejectionCode;
  /** Undefined when the whole mutation was rejected. */
  partId?: string;
  /** The title or name of what the user changed. */
  name: string | null;
}

export interface RejectedMutation {
  mutation: Mutation;
  rejection: RejectionCode | null;
  rejectedParts: RejectedPart[];
}

async function readTargetName(executor: Executor, mutation: Mutation): Promise<string | null> {
  // The rejection of a creation has removed its document from the phone.
  if ('fields' in mutation && mutation.name !== 'createSongSuggestion')
    return 'title' in mutation.fields ? mutation.fields.title : mutation.fields.name;
  if ('songId' in mutation) return readDocumentName(executor, buildDocumentId('song', mutation.songId));
  if ('setlistId' in mutation)
    return readDocumentName(executor, buildDocumentId('setlist', mutation.setlistId));
  if ('bandId' in mutation) return readDocumentName(executor, buildDocumentId('band', mutation.bandId));
  if ('artistId' in mutation) return readDocumentName(executor, buildDocumentId('artist', mutation.artistId));
  return null;
}

/** An item that was not added or not removed is named by its song or heading, and any other part by its document. */
async function readPartName(executor: Executor, mutation: Mutation, partId: string): Promise<string | null> {
  if (mutation.name !== 'addSetlistItems' && mutation.name !== 'removeSetlistItems')
    return readTargetName(executor, mutation);
  const items = 'items' in mutation ? mutation.items : await listSetlistItems(executor, mutation.setlistId);
  const item = items.find(({ id }) => id === partId);
  if (!item) return null;
  return item.kind === 'heading'
    ? item.title
    : readDocumentName(executor, buildDocumentId('song', item.songId));
}

/** Returns a report for each rejected part, and for each mutation that was rejected with no part at fault. */
export async function listRejectionReports(
  executor: Executor,
  outcomes: readonly RejectedMutation[],
): Promise<RejectionReport[]> {
  const reports: RejectionReport[] = [];
  for (const { mutation, rejection, rejectedParts } of outcomes) {
    for (const part of rejectedParts) {
      reports.push({ ...part, mutation, name: await readPartName(executor, mutation, part.partId) });
    }
    if (rejection && rejectedParts.length === 0) {
      reports.push({ mutation, rejection, name: await readTargetName(executor, mutation) });
    }
  }
  return reports;
}
