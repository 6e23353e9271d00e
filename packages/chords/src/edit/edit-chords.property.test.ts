import * as fc from 'fast-check';
import {
  convertToChordsOverLyrics,
  copySectionChords,
  deleteChord,
  extractLyrics,
  getSymbolAt,
  listSyllableStarts,
  moveChord,
  placeChord,
  readEditableSheet,
  replaceAllChords,
  type ChordPosition,
  type EditableSheet,
} from '../index.ts';

const PARAMETERS = { seed: 1, numRuns: 300 };
const WORDS = ['walking', 'along', 'coração', 'rain,', 'we', 'don’t', 'quiet', 'manha\u0303', '“hello”'];
const chordArbitrary = fc.constantFrom('A', 'Em', 'G', 'D/F#', 'Cmaj7', 'F#m7(b5)');
const wordArbitrary = fc
  .tuple(fc.option(chordArbitrary, { freq: 2 }), fc.constantFrom(...WORDS))
  .map(([chord, word]) => (chord ? `[${chord}]${word}` : word));
const stanzaArbitrary = fc
  .array(fc.array(wordArbitrary, { minLength: 2, maxLength: 5 }), { minLength: 1, maxLength: 3 })
  .map((lines) => lines.map((words) => words.join(' ')).join('\n'));
const sheetArbitrary = fc
  .tuple(stanzaArbitrary, stanzaArbitrary, fc.boolean())
  .map(([verse, chorus, isInline]) => {
    const body = `${verse}\n\n{c: softly}\n${chorus}`;
    return readEditableSheet(isInline ? body : convertToChordsOverLyrics(body));
  });

function pickPosition({ rows }: EditableSheet, seed: number): ChordPosition {
  const positions = rows.flatMap(({ kind, lyrics, symbols }, rowIndex) =>
    (kind === 'lyrics' ? listSyllableStarts(lyrics) : []).map((lyricIndex) => {
      const symbolIndex = symbols.findIndex((symbol) => symbol.lyricIndex === lyricIndex);
      return { rowIndex, lyricIndex, symbolIndex: symbolIndex === -1 ? undefined : symbolIndex };
    }),
  );
  return positions[seed % positions.length]!;
}

function getLettersFrom({ rows }: EditableSheet, rowIndex: number, lyricIndex: number) {
  return rows[rowIndex]!.lyrics.slice(lyricIndex).replace(/[ _]/g, '');
}

test('no edit changes a lyric', () => {
  const property = fc.property(
    sheetArbitrary,
    fc.nat(),
    fc.nat(),
    chordArbitrary,
    (sheet, from, to, chord) => {
      const position = pickPosition(sheet, from);
      const editedSheets = [
        placeChord(sheet, position, chord).sheet,
        deleteChord(sheet, position).sheet,
        moveChord(sheet, position, pickPosition(sheet, to)).sheet,
        replaceAllChords(sheet, 'G', chord),
        copySectionChords(sheet, 0, 1),
      ];
      for (const { body } of editedSheets) expect(extractLyrics(body)).toBe(extractLyrics(sheet.body));
    },
  );
  fc.assert(property, PARAMETERS);
});

test('a placed chord reads back on the chosen syllable', () => {
  const property = fc.property(sheetArbitrary, fc.nat(), chordArbitrary, (sheet, seed, chord) => {
    const { rowIndex, lyricIndex } = pickPosition(sheet, seed);
    const edit = placeChord(sheet, pickPosition(sheet, seed), chord);
    const readSheet = readEditableSheet(edit.sheet.body);
    const symbol = getSymbolAt(readSheet, edit.position)!;
    expect(symbol.text).toBe(chord);
    expect(getLettersFrom(readSheet, rowIndex, symbol.lyricIndex)).toBe(
      getLettersFrom(sheet, rowIndex, lyricIndex),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('placing a chord leaves every other line untouched', () => {
  const property = fc.property(sheetArbitrary, fc.nat(), chordArbitrary, (sheet, seed, chord) => {
    const position = pickPosition(sheet, seed);
    const listOtherSources = (body: string) =>
      readEditableSheet(body)
        .rows.map(({ source }) => source)
        .filter((_, rowIndex) => rowIndex !== position.rowIndex);
    expect(listOtherSources(placeChord(sheet, position, chord).sheet.body)).toEqual(
      listOtherSources(sheet.body),
    );
  });
  fc.assert(property, PARAMETERS);
});
