import { parseFileName, parseTitleText } from './title-text.ts';

test.each([
  ['Rain Road - Tom: E', ['Rain Road'], { key: 'E' }],
  ['Rain Road - Tom de Sol', ['Rain Road'], { key: 'G' }],
  ['Rain Road, Key of Bb', ['Rain Road'], { key: 'Bb' }],
  ['Rain Road [G, 72 bpm]', ['Rain Road'], { key: 'G' }],
  ['Rain Road (C#m Capo 2)', ['Rain Road'], { key: 'C#m', capoFret: 2 }],
  ['12. Rain Road', ['Rain Road'], {}],
  ['"Rain Road",', ['Rain Road'], {}],
  ['Rain Road (Live - 2019) - The Lanterns', ['Rain Road (Live - 2019)', 'The Lanterns'], {}],
  ['Rain Road Chords by Lanterns', ['Rain Road', 'Lanterns'], {}],
  ['Home by Morning', ['Home by Morning'], {}],
  ['Tom Ends Here', ['Tom Ends Here'], {}],
  ['500 Roads', ['500 Roads'], {}],
])('the title line %s has the names %j and the fields %j', (text, names, fields) => {
  expect(parseTitleText(text)).toEqual({ names, fields, isOrderKnown: expect.any(Boolean) });
});

test.each([
  ['Songs/Rain Road - Tom E.pdf', ['Rain Road'], { key: 'E' }],
  ['108 - Rain Road (1).pdf', ['Rain Road'], {}],
  ['rain-road-F.pdf', ['rain road'], { key: 'F' }],
  ['Cifra Club - The Lanterns - Rain Road.pdf', ['Rain Road', 'The Lanterns'], {}],
])('the file name %s has the names %j and the fields %j', (fileName, names, fields) => {
  expect(parseFileName(fileName)).toEqual({ names, fields, isOrderKnown: expect.any(Boolean) });
});
