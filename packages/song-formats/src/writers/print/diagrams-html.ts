import {
  formatChord,
  FRETBOARD_SIZE,
  getFretboardLayout,
  getKeyboardLayout,
  getShownShape,
  KEYBOARD_SIZE,
  listChordShapes,
  listDistinctChords,
  UNKNOWN_FINGER,
  type Fingering,
  type FingerPosition,
  type FretboardLayout,
  type ParsedLine,
} from '@setlist/chords';

import type { ExportDiagrams } from '../types.ts';
import { renderText } from './html.ts';

export const DIAGRAM_STYLES = `
.diagrams { display: flex; flex-wrap: wrap; gap: 6pt 2pt; padding: 9pt 0; border-bottom: 0.5pt solid var(--rule); }
.diagram { text-align: center; break-inside: avoid; }
.diagram .chord { padding: 0; }
.fretboard { width: 58pt; font-size: 21px; font-weight: 700; text-anchor: middle; }
.fretboard path, .fretboard circle { fill: none; stroke: var(--muted); stroke-width: 2; }
.fretboard .nut { stroke: var(--text); stroke-width: 7; }
.fretboard .finger { fill: #fff; }
.keyboard { width: 88pt; margin: 0 3pt; fill: #fff; stroke: var(--text); stroke-width: 2; }
.keyboard .black { fill: var(--text); }
.diagram svg .pressed { fill: var(--accent); }
`;

const FINGER_RADIUS = 13;
const MARKER_Y = 9;
/** Distance from the vertical center of a digit to its baseline. */
const BASELINE_OFFSET = 7;

function renderString(fret: number | null, x: number, { top, bottom }: FretboardLayout): string {
  const line = `<path d="M${x} ${top}V${bottom}"/>`;
  if (fret === null) return `${line}<path d="M${x} ${MARKER_Y}m-6 -6l12 12m0 -12l-12 12"/>`;
  return fret === 0 ? `${line}<circle cx="${x}" cy="${MARKER_Y}" r="6"/>` : line;
}

function renderFinger(position: FingerPosition, layout: FretboardLayout): string {
  const firstX = layout.getStringX(position.firstStringIndex);
  const lastX = layout.getStringX(position.lastStringIndex);
  const y = layout.getFretY(position.fret);
  const size = `width="${Math.abs(lastX - firstX) + 2 * FINGER_RADIUS}" height="${2 * FINGER_RADIUS}"`;
  const mark = `<rect class="pressed" x="${Math.min(firstX, lastX) - FINGER_RADIUS}" y="${y - FINGER_RADIUS}" ${size} rx="${FINGER_RADIUS}"/>`;
  if (position.finger === UNKNOWN_FINGER) return mark;
  return `${mark}<text class="finger" x="${(firstX + lastX) / 2}" y="${y + BASELINE_OFFSET}">${position.finger}</text>`;
}

function renderFretboard(fingering: Fingering, isLeftHanded: boolean): string {
  const layout = getFretboardLayout(fingering, isLeftHanded);
  const { left, right, top, startFret } = layout;
  return [
    `<svg class="fretboard" viewBox="0 0 ${FRETBOARD_SIZE.width} ${FRETBOARD_SIZE.height}">`,
    ...layout.fretWireYs.map((y) => `<path d="M${left} ${y}H${right}"/>`),
    ...fingering.frets.map((fret, index) => renderString(fret, layout.getStringX(index), layout)),
    startFret === 1
      ? `<path class="nut" d="M${left} ${top}H${right}"/>`
      : `<text x="${left - FINGER_RADIUS - 11}" y="${layout.getFretY(startFret) + BASELINE_OFFSET}">${startFret}</text>`,
    ...fingering.fingerPositions.map((position) => renderFinger(position, layout)),
    '</svg>',
  ].join('');
}

function renderKeyboard(pressedPitches: readonly number[]): string {
  const keys = getKeyboardLayout(pressedPitches).map(({ pitch, isBlack, x, y, width, height }) => {
    const className = [isBlack && 'black', pressedPitches.includes(pitch) && 'pressed'].filter(Boolean);
    return `<rect class="${className.join(' ')}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
  });
  return `<svg class="keyboard" viewBox="0 0 ${KEYBOARD_SIZE.width} ${KEYBOARD_SIZE.height}">${keys.join('')}</svg>`;
}

/** Returns a diagram of each chord of `lines` that has a shape. */
export function renderDiagrams(lines: readonly ParsedLine[], options: ExportDiagrams): string {
  const figures = listDistinctChords(lines).flatMap((chord) => {
    const shape = getShownShape(listChordShapes(chord, options));
    if (!shape) return [];
    const drawing =
      'keys' in shape
        ? renderKeyboard(shape.pitches)
        : renderFretboard(shape.fingering, options.isLeftHanded);
    return `<figure class="diagram">${renderText('figcaption', 'chord', formatChord(chord))}${drawing}</figure>`;
  });
  return figures.length === 0 ? '' : `<div class="diagrams">${figures.join('')}</div>`;
}
