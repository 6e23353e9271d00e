import { parseChord } from '@setlist/chords';

import { groupRows } from '../phrases.ts';
import type { Word } from '../types.ts';

const MAX_RISE_EMS = 0.6;
const MAX_DROP_EMS = 0.3;
const MAX_GAP_EMS = 0.25;
const MAX_SCRIPT_SCALE = 0.9;
const EXACT_BASELINE_EMS = 0.05;
/** Bounds the search in a page of scattered text. */
const MAX_NEIGHBOR_ROW_COUNT = 4;

function isInScriptRange(word: Word, base: Word): boolean {
  const riseEms = (base.y - word.y) / base.fontSize;
  return riseEms <= MAX_RISE_EMS && riseEms >= -MAX_DROP_EMS;
}

function isScriptOf(word: Word, base: Word): boolean {
  if (Math.abs(word.left - base.right) > MAX_GAP_EMS * base.fontSize || !isInScriptRange(word, base))
    return false;
  return word.fontSize < MAX_SCRIPT_SCALE * base.fontSize || parseChord(base.text + word.text) !== undefined;
}

/** Moves superscripts and subscripts, such as the `#` and `7` of F#m7, to the baseline of the word they follow. */
export function alignRaisedText(words: readonly Word[]): Word[] {
  const rows = groupRows(words, EXACT_BASELINE_EMS);
  return rows.flatMap((row, rowIndex) => {
    const bases = rows
      .slice(Math.max(0, rowIndex - MAX_NEIGHBOR_ROW_COUNT), rowIndex + MAX_NEIGHBOR_ROW_COUNT + 1)
      .filter((otherRow) => otherRow !== row && isInScriptRange(row[0], otherRow[0]))
      .flat();
    if (bases.length === 0) return row;
    return row.map((word) => {
      const base = bases.find((candidate) => isScriptOf(word, candidate));
      if (!base) return word;
      // A script can have several words, as `7(`, `b` and `5)` when the flat sign has another font.
      bases.push({ ...base, text: base.text + word.text, right: word.right });
      const left = Math.min(word.left, base.right);
      return { ...word, left, y: base.y };
    });
  });
}
