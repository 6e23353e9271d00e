import { getPitchClass } from '../chord/pitch.ts';
import type { Dialect } from '../fingerings/types.ts';
import { getWrittenKey, isFlatKey, transposeKey } from '../key/keys.ts';
import { getKeyName, normalizeKey, requireKey } from '../key/parse-key.ts';
import type { ParsedLine } from '../types.ts';
import { convertSheetToDegrees } from './degrees.ts';
import { removeChords } from './remove-chords.ts';
import { simplifySheet } from './simplify-chords.ts';
import { respellSheet } from './transpose-sheet.ts';

export const NOTATIONS = ['chords', 'degrees', 'lyrics'] as const;
/** How far above the sounding pitch an instrument in C, Bb, Eb or F reads. */
export const INSTRUMENT_SEMITONES = [0, 2, 9, 7] as const;

export type Notation = (typeof NOTATIONS)[number];
export type InstrumentSemitones = (typeof INSTRUMENT_SEMITONES)[number];
export type Accidentals = 'sharps' | 'flats';

export interface ArrangeOptions {
  /** The song's sounding key. A value that is not a key counts as missing. */
  originalKey?: string;
  /** The fret that the body's shapes are written for. Default 0. */
  writtenCapoFret?: number;
  /** The fret of the player's capo. Default `writtenCapoFret`. */
  playerCapoFret?: number;
  /** Semitones by which the song sounds higher. Default 0. */
  transpose?: number;
  /** Default 0. With any other value the player has no capo, whatever `playerCapoFret` is. */
  instrumentSemitones?: InstrumentSemitones;
  notation?: Notation;
  /** The user's default, which respells only a shifted sheet. */
  preferFlats?: boolean;
  /** The toggle for this song, which overrides `preferFlats` and respells an unshifted sheet too. */
  accidentals?: Accidentals;
  /** If set, each chord is read in this dialect and shown as a plain triad or seventh. */
  simplificationDialect?: Dialect;
}

export interface ArrangedSheet {
  lines: readonly ParsedLine[];
  /** The notation of `lines`: `chords` when degrees were requested for a song that has no key. */
  notation: Notation;
  /** The key that the audience hears. */
  soundingKey?: string;
  /** The key of the shown chord shapes. */
  shapeKey?: string;
  /** `shapeKey`, when chords are shown for a transposing instrument. */
  partKey?: string;
  /** The state of the sharps/flats toggle. For a sheet shown as written, it is the author's spelling. */
  accidentals: Accidentals;
  /** Whether the shapes are in a flat key, where the toggle has no effect. */
  areFlatsForced: boolean;
}

/**
 * Returns the player's capo: their choice for the song, else 0 if they play with no capo, else the written one.
 * A transposing instrument has none.
 */
export function getPlayerCapoFret(options: {
  playerCapoFret?: number;
  prefersNoCapo: boolean;
  writtenCapoFret: number;
  instrumentSemitones?: InstrumentSemitones;
}): number {
  if (options.instrumentSemitones) return 0;
  return options.playerCapoFret ?? (options.prefersNoCapo ? 0 : options.writtenCapoFret);
}

/** Returns the semitones, from 0 to 11, by which the shown chords differ from the written ones. */
export function getShapeShift({
  transpose = 0,
  writtenCapoFret = 0,
  playerCapoFret = writtenCapoFret,
  instrumentSemitones = 0,
}: ArrangeOptions): number {
  const capoFret = instrumentSemitones === 0 ? playerCapoFret : 0;
  return getPitchClass(transpose + writtenCapoFret - capoFret + instrumentSemitones);
}

function shouldPreferFlats({ accidentals, preferFlats = false }: ArrangeOptions): boolean {
  return accidentals ? accidentals === 'flats' : preferFlats;
}

function shiftKey(key: string, semitones: number, options: ArrangeOptions): string {
  if (options.accidentals !== 'flats') return transposeKey(key, semitones, shouldPreferFlats(options));
  // The toggle renames F# to Gb even when `semitones` is 0.
  const { tonic, mode } = requireKey(key);
  return getKeyName(tonic + semitones, mode, true);
}

function getKeys(options: ArrangeOptions): Pick<ArrangedSheet, 'soundingKey' | 'shapeKey'> {
  const { transpose = 0, writtenCapoFret = 0, playerCapoFret = writtenCapoFret } = options;
  const originalKey = normalizeKey(options.originalKey ?? '');
  if (!originalKey) return {};
  const soundingKey = shiftKey(originalKey, transpose, options);
  if (options.instrumentSemitones)
    return { soundingKey, shapeKey: shiftKey(originalKey, transpose + options.instrumentSemitones, options) };
  if (playerCapoFret === 0) return { soundingKey, shapeKey: soundingKey };
  const writtenKey = getWrittenKey(originalKey, writtenCapoFret);
  return { soundingKey, shapeKey: shiftKey(writtenKey, getShapeShift(options), options) };
}

/** Returns the accidental of the first chord that has one. */
function findWrittenAccidentals(lines: readonly ParsedLine[]): Accidentals | undefined {
  for (const line of lines) {
    for (const { chord } of line.tokens) {
      const accidental = chord?.rootSpelling[1] ?? chord?.bassSpelling?.[1];
      if (accidental) return '#♯'.includes(accidental) ? 'sharps' : 'flats';
    }
  }
  return undefined;
}

function applyNotation(
  lines: readonly ParsedLine[],
  notation: Notation,
  shapeKey?: string,
): readonly ParsedLine[] {
  if (notation === 'degrees') return convertSheetToDegrees(lines, shapeKey);
  return notation === 'lyrics' ? removeChords(lines) : lines;
}

/**
 * Returns the sheet as one player sees it, for their key, capo, spelling and notation.
 *
 * @example
 * // `D/F#` shows as `F/A`; soundingKey and shapeKey are both Bb.
 * arrangeSheet(lines, { originalKey: 'Bb', writtenCapoFret: 3, playerCapoFret: 0 });
 */
export function arrangeSheet(lines: readonly ParsedLine[], options: ArrangeOptions): ArrangedSheet {
  const { soundingKey, shapeKey } = getKeys(options);
  const shapeKeyWithSharps = getKeys({ ...options, accidentals: 'sharps' }).shapeKey;
  const areFlatsForced = shapeKeyWithSharps !== undefined && isFlatKey(shapeKeyWithSharps);
  const preferFlats = shouldPreferFlats(options);
  const semitones = getShapeShift(options);
  const isShownAsWritten = semitones === 0 && !options.accidentals;
  const { simplificationDialect } = options;
  const chordLines = simplificationDialect ? simplifySheet(lines, simplificationDialect) : lines;
  const shapeLines = isShownAsWritten
    ? chordLines
    : respellSheet(chordLines, { semitones, targetKey: shapeKey, preferFlats });
  const notation = options.notation === 'degrees' && !shapeKey ? 'chords' : (options.notation ?? 'chords');
  const writtenAccidentals = isShownAsWritten ? findWrittenAccidentals(lines) : undefined;
  const preferredAccidentals = preferFlats ? 'flats' : 'sharps';
  return {
    lines: applyNotation(shapeLines, notation, shapeKey),
    notation,
    soundingKey,
    shapeKey,
    partKey: options.instrumentSemitones && notation === 'chords' ? shapeKey : undefined,
    accidentals: areFlatsForced ? 'flats' : (writtenAccidentals ?? preferredAccidentals),
    areFlatsForced,
  };
}
