import { SHEET_IN_G, importFile } from '../../../test/fixtures.ts';

function listTitles(text: string, fileName = 'set.txt') {
  return importFile(fileName, text).songs.map((song) => song.title);
}

test('an OnSong export of a set gives each song with its own key and chords', () => {
  const text = [
    'Copper Kettle\nThe Millhands\nKey: G\n\nVerse 1:\n[G]Copper kettle [C]on the stove',
    'Paper Moonrise\nThe Millhands\nKey: E\n\nVerse 1:\n[E]Paper moonrise [A]on the hill',
  ].join('\n\n');

  expect(importFile('Sunday set.onsong', text).songs).toMatchObject([
    { title: 'Copper Kettle', originalKey: 'G', body: 'Verse 1:\n[G]Copper kettle [C]on the stove' },
    { title: 'Paper Moonrise', originalKey: 'E', body: 'Verse 1:\n[E]Paper moonrise [A]on the hill' },
  ]);
});

describe.each(['\n', '\r\n', '\r'])('with the line ending %j', (lineEnding) => {
  test.each([
    ['a key under each title', 'TITLE\nTom: G', '\n\n'],
    ['a key after a blank line', 'TITLE\nTrio Aroeira\n\nTom: G', '\n\n'],
    ['labelled titles', 'Title: TITLE', '\n\n'],
    ['bold titles', '*TITLE*\nTom: G', '\n\n'],
    ['a rule between songs', 'Trio Aroeira - TITLE', '\n----------\n'],
    ['a rule between songs without artists', 'TITLE', '\n\n==========\n\n'],
    ['two blank lines between songs', 'TITLE\nTrio Aroeira', '\n\n\n'],
    ['page breaks', 'TITLE', '\n\f'],
  ])('a file with %s gives each song', (_, header, separator) => {
    const titles = ['Barco Lento', 'A Ponte', 'Vento Sul'];
    const text = titles.map((title) => `${header.replace('TITLE', title)}\n\n${SHEET_IN_G}`).join(separator);

    expect(importFile('set.txt', text.replaceAll('\n', lineEnding)).songs).toMatchObject(
      titles.map((title) => ({ title, body: SHEET_IN_G })),
    );
  });
});

test('numbered titles start songs', () => {
  expect(listTitles(`01 - Barco Lento\n\n${SHEET_IN_G}\n\n02 - Vento Sul\n\n${SHEET_IN_G}`)).toHaveLength(2);
});

test.each([
  ['a key change', 'Key Change\nKey: A'],
  ['a label above a key', 'Final\nTom: A'],
  ['a lyric above a key', 'we count the paper boats\nTom: A'],
  ['the title again on a second page', '\fBarco Lento\n'],
  ["a composer's credit", 'Letra: Ada Sample\nMúsica: Ben Sample\n'],
  ['a lyric in title case', 'Santo Santo\n'],
  ['a framed part name', '-----\nSecond Guitar\n-----'],
])('%s does not start a song', (_, lines) => {
  expect(listTitles(`Barco Lento\nTrio Aroeira\nTom: G\n\n${SHEET_IN_G}\n\n${lines}\n${SHEET_IN_G}`)).toEqual(
    ['Barco Lento'],
  );
});

test('a file of only titles is refused by their count', () => {
  expect(() => listTitles('{t:a}\n'.repeat(100_000))).toThrow(
    expect.objectContaining({ code: 'tooManySongs' }),
  );
});
