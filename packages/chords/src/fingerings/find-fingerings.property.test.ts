import * as fc from 'fast-check';

import { findFingerings, parseChord } from '../index.ts';

const NOTE_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const TUNINGS = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69], cavaquinho: [62, 67, 71, 74] };

/** Semitones above the root, written independently of the code under test. */
const CHORD_TYPES = [
  { suffix: '', defining: [0, 4, 7], optional: [] },
  { suffix: 'm', defining: [0, 3, 7], optional: [] },
  { suffix: '5', defining: [0, 7], optional: [] },
  { suffix: '4', defining: [0, 5, 7], optional: [] },
  { suffix: 'sus2', defining: [0, 2, 7], optional: [] },
  { suffix: 'aug', defining: [0, 4, 8], optional: [] },
  { suffix: 'm6', defining: [0, 3, 9], optional: [7] },
  { suffix: '7', defining: [0, 4, 10], optional: [7] },
  { suffix: 'm7', defining: [0, 3, 10], optional: [7] },
  { suffix: '7M', defining: [0, 4, 11], optional: [7] },
  { suffix: 'add9', defining: [0, 4, 2], optional: [7] },
  { suffix: 'm7(5-)', defining: [0, 3, 6, 10], optional: [] },
  { suffix: '6/9', defining: [4, 9, 2], optional: [0, 7] },
  { suffix: 'm7(11)', defining: [3, 10, 5], optional: [0, 7] },
  { suffix: '7(b9,#11)', defining: [4, 10, 1, 6], optional: [0, 7] },
  { suffix: '9', dialect: 'brazilian', defining: [0, 7, 2], optional: [4] },
  { suffix: '9', dialect: 'international', defining: [4, 10, 2], optional: [0, 7] },
  { suffix: '13', dialect: 'international', defining: [4, 10, 9], optional: [0, 7, 2] },
  { suffix: '7+', dialect: 'brazilian', defining: [0, 4, 11], optional: [7] },
  { suffix: '7+', dialect: 'international', defining: [0, 4, 8, 10], optional: [] },
  { suffix: 'º', dialect: 'brazilian', defining: [0, 3, 6, 9], optional: [] },
  { suffix: 'º', dialect: 'international', defining: [0, 3, 6], optional: [] },
];

/** Calls `assertShape` with every shape of 150 random chords. */
function assertEveryShape(assertShape, instruments = Object.keys(TUNINGS)) {
  const inputArbitrary = fc.record({
    root: fc.nat(11),
    bass: fc.option(fc.nat(11), { freq: 2 }),
    type: fc.constantFrom(...CHORD_TYPES),
    instrument: fc.constantFrom(...instruments),
    dialect: fc.constantFrom('brazilian', 'international'),
  });
  const property = fc.property(inputArbitrary, ({ root, bass, type, instrument, dialect }) => {
    const symbol = NOTE_NAMES[root] + type.suffix + (bass === null ? '' : `/${NOTE_NAMES[bass]}`);
    const fingerings = findFingerings(parseChord(symbol)!, { instrument, dialect: type.dialect ?? dialect });
    fc.pre(fingerings.length > 0);

    for (const { frets, fingerPositions } of fingerings) {
      const pitches = frets.flatMap((fret, index) =>
        fret === null ? [] : TUNINGS[instrument][index] + fret,
      );
      assertShape({
        instrument,
        frets,
        fingerPositions,
        pitches,
        notes: pitches.map((pitch) => pitch % 12),
        bassNote: bass ?? root,
        definingNotes: type.defining.map((semitones) => (root + semitones) % 12),
        optionalNotes: type.optional.map((semitones) => (root + semitones) % 12),
      });
    }
  });
  return fc.assert(property, { seed: 20270109, numRuns: 150 });
}

test('a shape sounds only notes of the chord', () =>
  assertEveryShape(({ notes, bassNote, definingNotes, optionalNotes }) => {
    expect([bassNote, ...definingNotes, ...optionalNotes]).toEqual(expect.arrayContaining(notes));
  }));

test('a shape sounds every defining note', () =>
  assertEveryShape(({ notes, definingNotes }) => {
    expect(notes).toEqual(expect.arrayContaining(definingNotes));
  }));

test('the lowest note of a guitar shape is the bass', () =>
  assertEveryShape(({ pitches, bassNote }) => expect(Math.min(...pitches) % 12).toBe(bassNote), ['guitar']));

test('a shape covers at most four frets on guitar and five on a shorter neck', () =>
  assertEveryShape(({ frets, instrument }) => {
    const pressedFrets = frets.filter((fret) => fret > 0);
    const fretCount = Math.max(...pressedFrets) - Math.min(...pressedFrets) + 1;
    expect(fretCount).toBeLessThanOrEqual(instrument === 'guitar' ? 4 : 5);
  }));

test('a shape uses each of four fingers at most once, in fret order', () =>
  assertEveryShape(({ fingerPositions }) => {
    const fingers = [...fingerPositions].sort((a, b) => a.fret - b.fret).map(({ finger }) => finger);
    expect(fingers.join('')).toMatch(/^1?2?3?4?$/);
  }));

test('the finger positions produce the frets of the shape', () =>
  assertEveryShape(({ frets, fingerPositions }) => {
    const pressedFrets = frets.map((_, index) => {
      const positions = fingerPositions.filter(
        (position) => position.firstStringIndex <= index && index <= position.lastStringIndex,
      );
      return Math.max(0, ...positions.map(({ fret }) => fret));
    });
    expect(pressedFrets).toEqual(frets.map((fret) => fret ?? 0));
  }));
