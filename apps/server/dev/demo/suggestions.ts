import type { MutationInput } from '@setlist/protocol';

import { deriveDemoId } from './mutations.ts';
import { readDemoSheet } from './songs.ts';

const TITLE = 'Compass Rose';

/** Returns a bandmate's fix of one of the demo user's songs in North. */
export function buildDemoSuggestion(): MutationInput {
  const baseSheet = { body: readDemoSheet(TITLE), originalKey: 'Em', writtenCapoFret: 0 };
  const body = baseSheet.body.replace('C\nDrew the tour', 'Am7\nDrew the tour');
  return {
    name: 'createSongSuggestion',
    suggestionId: deriveDemoId('suggestion', TITLE),
    bandId: deriveDemoId('band', 'North'),
    songId: deriveDemoId('song', TITLE),
    fields: { baseSheet, proposedSheet: { ...baseSheet, body }, message: 'The recording goes to Am7 here.' },
  };
}
