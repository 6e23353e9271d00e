import { parseChord } from '../chord/parse-chord.ts';
import type { Frets } from '../fingerings/types.ts';
import { FINGERING } from '../sheet/tablature.ts';
import type { Chord, ParsedLine } from '../types.ts';

export interface ShapeDefinition {
  chord: Chord;
  frets: Frets;
}

const MAX_FRET = 24;
/** `D = xx0232`, `D: x-x-0-2-3-2` or `[D] xx0232`. */
const TEXT_DEFINITION_PATTERN = new RegExp(
  String.raw`(?<![\w#/])([A-G][^\s=:\]]{0,31})[\s=:\]]{1,20}(${FINGERING})`,
  'g',
);
const DIRECTIVE_FRETS_PATTERN = /\bfrets((?:\s+(?:-1|\d+|[xn])\b)+)/i;
const BASE_FRET_PATTERN = /\bbase[-_]fret\s+(\d+)/i;

/** Reads `3`, `o` for an open string, and `x`, `N` or `-1` for a muted one. Fret 1 is at `baseFret`. */
function parseFret(text: string, baseFret: number): number | null {
  if (/^[0o]$/i.test(text)) return 0;
  return /^\d+$/.test(text) ? Number(text) + baseFret - 1 : null;
}

function buildDefinition(symbol: string, fretTexts: readonly string[], baseFret = 1): ShapeDefinition[] {
  const chord = parseChord(symbol);
  const frets = fretTexts.map((text) => parseFret(text, baseFret));
  const isValid = frets.some((fret) => fret !== null) && frets.every((fret) => (fret ?? 0) <= MAX_FRET);
  return chord && isValid ? [{ chord, frets }] : [];
}

function readDirectiveDefinition(value: string): ShapeDefinition[] {
  const [symbol = ''] = value.split(/[\s:]/);
  const fretTexts = DIRECTIVE_FRETS_PATTERN.exec(value)?.[1]?.trim().split(/\s+/) ?? [];
  return buildDefinition(symbol, fretTexts, Math.max(1, Number(BASE_FRET_PATTERN.exec(value)?.[1] ?? 1)));
}

function readTextDefinitions(text: string): ShapeDefinition[] {
  return [...text.matchAll(TEXT_DEFINITION_PATTERN)].flatMap(([, symbol = '', fingering = '']) => {
    const hasSeparators = /[ .,-]/.test(fingering);
    return buildDefinition(symbol, fingering.match(hasSeparators ? /\d+|x/gi : /./g) ?? []);
  });
}

/** Returns the shapes that `lines` define, as `D = xx0232` or `{define: D base-fret 1 frets x x 0 2 3 2}`. */
export function listShapeDefinitions(lines: readonly ParsedLine[]): ShapeDefinition[] {
  return lines.flatMap(({ kind, text, directive }) => {
    if (directive?.name === 'define' || directive?.name === 'chord') {
      return readDirectiveDefinition(directive.value);
    }
    return kind === 'tablature' ? readTextDefinitions(text) : [];
  });
}
