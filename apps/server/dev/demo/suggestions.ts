import type { MutationInput } from '@setlist/protocol';

import { deriveDemoId } from './mutations.ts';
import { readDemoSheet } from './songs.ts';
import type { DemoUserName } from './users.ts';

interface DemoSuggestion {
  author: DemoUserName;
  bandName: string;
  title: string;
  originalKey: string;
  oldText: string;
  newText: string;
  message: string;
}

/** One that the demo user decides, and one of theirs that waits for a bandmate. */
export const DEMO_SUGGESTIONS: DemoSuggestion[] = [
  {
    author: 'sam',
    bandName: 'North',
    title: 'Compass Rose',
    originalKey: 'Em',
    oldText: 'C\nDrew the tour',
    newText: 'Am7\nDrew the tour',
    message: 'The recording goes to Am7 here.',
  },
  {
    author: 'demo',
    bandName: 'Trio Maré',
    title: 'Ladeira Acima',
    originalKey: 'F',
    oldText: '[G7]Sem tocar',
    newText: '[Gm7]Sem tocar',
    message: 'No ensaio a gente fez menor.',
  },
];

export function buildSuggestionMutation(suggestion: DemoSuggestion): MutationInput {
  const { bandName, title, originalKey, oldText, newText, message } = suggestion;
  const baseSheet = { body: readDemoSheet(title), originalKey, writtenCapoFret: 0 };
  const body = baseSheet.body.replace(oldText, newText);
  return {
    name: 'createSongSuggestion',
    suggestionId: deriveDemoId('suggestion', title),
    bandId: deriveDemoId('band', bandName),
    songId: deriveDemoId('song', title),
    fields: { baseSheet, proposedSheet: { ...baseSheet, body }, message },
  };
}
