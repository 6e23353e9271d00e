import { LIMITS, sanitizeText, type SongFields } from '@setlist/protocol';

import { ImportError } from '../import-error.ts';
import type { PastedSongDraft, SongDraft } from '../types.ts';
import type { SourceSong } from './declared-fields.ts';
import { getTitleFromFileName } from './file-name.ts';
import { extractSectionOrder } from './flow.ts';
import { resolveKey, type KeyConvention } from './resolve-key.ts';
import { joinLines } from './source-text.ts';

const REPLACEMENT_CHARACTER = '\ufffd';

/** Builds a draft whose title is missing if `song` declares none. `fileName` names the source in an error. */
export function buildDraft(song: SourceSong, convention: KeyConvention, fileName: string): PastedSongDraft {
  const { key, shapeKey, capoFret, tags = [], ...details } = song.fields;
  const body = joinLines(song.lines);
  if (body.length > LIMITS.songBodyLength) {
    throw new ImportError('bodyTooLong', fileName, {
      limit: LIMITS.songBodyLength,
      songTitle: details.title,
    });
  }
  return { ...details, ...resolveKey(song.fields, convention, body), tags, ...extractSectionOrder(body) };
}

/** Returns `draft` with its own title, or else with one taken from `fileName`. */
export function ensureTitle(draft: PastedSongDraft, fileName: string): SongDraft {
  if (draft.title) return { ...draft, title: draft.title };
  const title = sanitizeText(getTitleFromFileName(fileName).slice(0, LIMITS.songTitleLength)).trim();
  if (title === '') throw new ImportError('notASong', fileName);
  if (title.includes(REPLACEMENT_CHARACTER)) throw new ImportError('fileNameNotUtf8', fileName);
  return { ...draft, title };
}

/** Returns the values to save, or to fill the song form with. A missing title becomes an empty one. */
export function convertDraftToSongFields(draft: PastedSongDraft, artistId: string | null): SongFields {
  return {
    title: draft.title ?? '',
    artistId,
    bpm: draft.bpm ?? null,
    durationSeconds: draft.durationSeconds ?? null,
    timeSignature: draft.timeSignature ?? null,
    tags: draft.tags,
    referenceUrl: draft.referenceUrl ?? null,
    pages: draft.pages ?? [],
    sectionOrder: draft.sectionOrder ?? null,
    body: draft.body,
    originalKey: draft.originalKey ?? null,
    writtenCapoFret: draft.writtenCapoFret,
  };
}
