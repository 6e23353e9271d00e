import {
  detectKey,
  getRelativeMajorKey,
  getSemitonesBetweenKeys,
  getWrittenKey,
  listChords,
  parseSheet,
  transposeKey,
} from '@setlist/chords';

import type { SongDraft } from '../types.ts';
import { normalizeCapoFret, type DeclaredFields } from './declared-fields.ts';

/**
 * What a source means by a key together with a capo.
 * - `soundingKey`: the key sounds, and the chords are shapes for the capo (Cifra Club, Ultimate Guitar).
 * - `shapeKey`: the key and the chords are both shapes for the capo (ChordPro).
 * - `viewCapo`: the key and the chords both sound, and the capo is a view setting (OnSong, OpenSong).
 */
export type KeyConvention = 'soundingKey' | 'shapeKey' | 'viewCapo';

type ResolvedKey = Pick<SongDraft, 'originalKey' | 'isKeySuggested' | 'writtenCapoFret'>;

function detectBodyKey(body: string): string | undefined {
  return detectKey(listChords(parseSheet(body)));
}

/** Returns `expectedKey`, unless the chords of `body` are in `alternativeKey` or its relative key. */
export function chooseWrittenKey(body: string, expectedKey: string, alternativeKey: string): string {
  const detectedKey = detectBodyKey(body) ?? expectedKey;
  const semitones = getSemitonesBetweenKeys(
    getRelativeMajorKey(detectedKey),
    getRelativeMajorKey(alternativeKey),
  );
  return semitones === 0 ? alternativeKey : expectedKey;
}

function suggestKey(body: string, writtenCapoFret: number): ResolvedKey {
  const writtenKey = detectBodyKey(body);
  if (!writtenKey) return { isKeySuggested: false, writtenCapoFret };
  return { originalKey: transposeKey(writtenKey, writtenCapoFret), isKeySuggested: true, writtenCapoFret };
}

function declareKey(originalKey: string, writtenCapoFret: number): ResolvedKey {
  return { originalKey, isKeySuggested: false, writtenCapoFret };
}

/** Returns the sounding key and the written capo. Authors mix the conventions up, so the chords overrule them. */
export function resolveKey(fields: DeclaredFields, convention: KeyConvention, body: string): ResolvedKey {
  const { key, shapeKey, capoFret = 0 } = fields;
  if (!key) return suggestKey(body, convention === 'viewCapo' ? 0 : capoFret);
  if (shapeKey) return declareKey(key, normalizeCapoFret(getSemitonesBetweenKeys(shapeKey, key)));
  if (capoFret === 0) return declareKey(key, 0);

  const loweredKey = getWrittenKey(key, capoFret);
  const writtenKey =
    convention === 'soundingKey'
      ? chooseWrittenKey(body, loweredKey, key)
      : chooseWrittenKey(body, key, loweredKey);
  if (writtenKey === loweredKey) return declareKey(key, capoFret);
  return convention === 'viewCapo' ? declareKey(key, 0) : declareKey(transposeKey(key, capoFret), capoFret);
}
