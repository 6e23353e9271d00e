import { ImportError, importSongText, type PastedSongDraft } from '@setlist/song-formats';

/** Apps share a link with a title or a sentence around it. */
const MAX_LINK_MESSAGE_LINE_COUNT = 3;
const LINK_PATTERN = /https?:\/\/\S*[^\s.,!?]/i;

export type PastedContent =
  | { kind: 'empty' }
  | { kind: 'link'; url: string }
  | { kind: 'song'; draft: PastedSongDraft }
  | { kind: 'failure'; error: ImportError };

function findLinkInMessage(text: string): string | undefined {
  const lineCount = text.split('\n').filter((line) => line.trim() !== '').length;
  return lineCount <= MAX_LINK_MESSAGE_LINE_COUNT ? LINK_PATTERN.exec(text)?.[0] : undefined;
}

/** Classifies pasted or shared `text`. A short message that has a link and no chords is that link. */
export function readPastedText(text: string): PastedContent {
  if (text.trim() === '') return { kind: 'empty' };
  try {
    const draft = importSongText(text);
    const url = draft.originalKey ? undefined : findLinkInMessage(text);
    return url ? { kind: 'link', url } : { kind: 'song', draft };
  } catch (error) {
    if (error instanceof ImportError) return { kind: 'failure', error };
    throw error;
  }
}
