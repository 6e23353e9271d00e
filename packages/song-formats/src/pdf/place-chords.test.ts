import { drawText, type TextStyle } from '../../test/pdf-pages.ts';
import { buildWords } from './page/build-words.ts';
import { joinWords } from './phrases.ts';
import { formatPositionedText, placeChords } from './place-chords.ts';

const PROPORTIONAL = { fontName: 'Arial' };

function positionText(...pieces: [string, TextStyle?][]) {
  const [firstWord, ...words] = buildWords(pieces.flatMap(([text, style]) => drawText(text, style)));
  return joinWords([firstWord!, ...words]);
}

test('monospace lines keep their columns', () => {
  const lines = ['G       D/F#        Em', '  Walking  down'];

  expect(placeChords(positionText([lines[0]!]), positionText([lines[1]!]))).toEqual(lines);
});

test('chords padded with narrow spaces land on their words', () => {
  const chords = positionText([`G${' '.repeat(11)}D`, PROPORTIONAL]);

  expect(placeChords(chords, positionText(['warm wind', PROPORTIONAL]))).toEqual(['G     D', 'warm wind']);
});

test('a chord inside a word lands on its syllable', () => {
  const chords = positionText(['C', { ...PROPORTIONAL, x: 62.5 }]);

  expect(placeChords(chords, positionText(['lonely', PROPORTIONAL]))).toEqual(['   C', 'lonely']);
});

test('words are spread when small chords need more columns than they have', () => {
  const chords = positionText(['Cmaj7', { fontSize: 4 }], ['D', { x: 68, fontSize: 4 }]);

  expect(placeChords(chords, positionText(['by the road']))).toEqual(['Cmaj7 D', 'by    the road']);
});

test('a line without chords loses its indent and keeps its gaps', () => {
  expect(formatPositionedText(positionText(['    Intro:   G   D']))).toBe('Intro:   G   D');
});
