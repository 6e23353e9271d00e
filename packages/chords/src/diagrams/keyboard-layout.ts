/** The SVG view box. */
export const KEYBOARD_SIZE = { width: 350, height: 150 } as const;

const BLACK_KEY_NOTES = new Set([1, 3, 6, 8, 10]);
const BLACK_KEY_WIDTH_RATIO = 0.66;
const BLACK_KEY_HEIGHT_RATIO = 0.6;
const MIN_KEY_COUNT = 17;
/** Leaves room for the stroke of the outer keys. */
const PADDING = 1;

export interface KeyRectangle {
  pitch: number;
  isBlack: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the keys around `pressedPitches` (MIDI note numbers) in paint order: white keys, then black keys. */
export function getKeyboardLayout(pressedPitches: readonly number[]): KeyRectangle[] {
  const pitches = listVisiblePitches(pressedPitches);
  const whitePitches = pitches.filter((pitch) => !isBlackKey(pitch));
  const width = (KEYBOARD_SIZE.width - 2 * PADDING) / whitePitches.length;
  const height = KEYBOARD_SIZE.height - 2 * PADDING;

  const whiteKeys = whitePitches.map((pitch, index) => ({
    pitch,
    isBlack: false,
    x: PADDING + index * width,
    y: PADDING,
    width,
    height,
  }));
  const blackKeys = pitches.filter(isBlackKey).map((pitch) => ({
    pitch,
    isBlack: true,
    x: PADDING + (whitePitches.indexOf(pitch + 1) - BLACK_KEY_WIDTH_RATIO / 2) * width,
    y: PADDING,
    width: width * BLACK_KEY_WIDTH_RATIO,
    height: height * BLACK_KEY_HEIGHT_RATIO,
  }));
  return [...whiteKeys, ...blackKeys];
}

/** The range holds whole groups of two and three black keys, because a player finds a note by them. */
function listVisiblePitches(pressedPitches: readonly number[]): number[] {
  let startPitch = Math.min(...pressedPitches);
  while (!isGroupStart(startPitch)) startPitch -= 1;
  let endPitch = Math.max(Math.max(...pressedPitches) + 1, startPitch + MIN_KEY_COUNT);
  while (!isGroupStart(endPitch)) endPitch += 1;
  return Array.from({ length: endPitch - startPitch }, (_, index) => startPitch + index);
}

/** Returns true for C and F. */
function isGroupStart(pitch: number): boolean {
  return !isBlackKey(pitch) && !isBlackKey(pitch - 1);
}

function isBlackKey(pitch: number): boolean {
  return BLACK_KEY_NOTES.has(pitch % 12);
}
