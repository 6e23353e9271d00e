import { mergeSuggestion, type MutationInput, type SuggestionFields } from '@setlist/protocol';

import { planCorrectedCopy } from '../../../data/suggestions/corrected-copy.ts';
import type { Executor } from '../../../database/database.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import type { Ids } from '../../../services/ids.ts';

/** How an edit of a bandmate's song reaches a band. */
export interface FixDelivery {
  kind: 'suggestion' | 'correctedCopy';
  bandId: string;
  message: string | null;
}

/** Returns the mutations that deliver an edit of the sheet of `song`, and the song that the band then plays. */
export async function planFix(
  executor: Executor,
  author: { userId: string; ids: Ids },
  song: SongRow,
  { kind, bandId, ...fields }: FixDelivery & SuggestionFields,
): Promise<{ songId: string; mutations: MutationInput[] }> {
  const id = author.ids.createId();
  if (kind === 'suggestion') {
    const songId = song.id;
    return {
      songId,
      mutations: [{ name: 'createSongSuggestion', suggestionId: id, bandId, songId, fields }],
    };
  }
  const { sheet } = mergeSuggestion(song, fields);
  return {
    songId: id,
    mutations: await planCorrectedCopy(executor, author, { song, sheet, bandId, copyId: id }),
  };
}
