import { formatDisplay, importFirstSong } from '../../../test/fixtures.ts';

function importChordPro(body: string) {
  return importFirstSong('song.cho', `{title: Tin Roof}\n{key: C}\n${body}`);
}

test.each([
  ['span tags', '[C]Rain <span weight="bold">on</span> the <small>tin</small>'],
  ['an image and nested tags', '<img src="a.png"/>[C]Rain <b><big>on</big></b> the tin'],
  ['a soft line break', '[C]Rain on \\ the tin'],
  ['a continued line', '[C]Rain on \\\n    the tin'],
  ['a definition for one instrument', '{define-ukulele: F base-fret 1 frets 2 0 1 0}\n[C]Rain on the tin'],
  ['a definition for all but one instrument', '{define-guitar!: F frets 2 0 1 0}\n[C]Rain on the tin'],
  ['a font for one instrument', '{textsize-guitar: 14}\n[C]Rain on the tin'],
])('a sheet with %s shows only its lyrics', (_, body) => {
  expect(formatDisplay(importChordPro(body))).toEqual(['lyrics: ‹C›Rain on the tin']);
});

test('a soft line break after a chord is removed', () => {
  expect(importChordPro('[C]Round the quarry [G]\\ and be home').body).toBe(
    '[C]Round the quarry [G] and be home',
  );
});

test.each(['G|--7\\ 5--|', '[C] \\ \\ \\ [G] \\ \\'])('the backslashes of %j stay', (body) => {
  expect(importChordPro(`${body}\n[C]Rain`).body).toBe(`${body}\n[C]Rain`);
});

test('a title loses its tags', () => {
  expect(importFirstSong('a.cho', '{title: <span color="blue">Tin Roof</span>}\n[C]Rain').title).toBe(
    'Tin Roof',
  );
});

test.each([
  ['{start_of_grid: 1+2x4+1}', 'Grid'],
  ['{sog 4x4 Intro}', 'Intro'],
  ['{start_of_grid shape="4x4"}', 'Grid'],
  ['{start_of_grid label="Intro" shape="4x4"}', 'Intro'],
  ['{sov-soprano: Verse 2}', 'Verse 2'],
])('%j has the label %j', (directive, label) => {
  expect(formatDisplay(importChordPro(`${directive}\n| C . . . | Am . F . |`))[0]).toBe(`section: ${label}`);
});

test("another instrument's capo is not the song's", () => {
  expect(importChordPro('{capo-ukulele: 3}\n[C]Rain').writtenCapoFret).toBe(0);
});

test.each([
  ['{comment: We play this in %{key}}', 'We play this in [D]'],
  ['{c: This is %{title}}', 'This is Tin Roof'],
  ['{c: Slowly%{composer| as %{} asks}}', 'Slowly'],
  ['{c: Slowly, %{capo|at fret %{}|open strings}}', 'Slowly, open strings'],
  ['{comment_box Count four bars on [Fmaj7]}', 'Count four bars on [Gmaj7]'],
])('%j shows as %j two semitones higher', (directive, text) => {
  expect(formatDisplay(importChordPro(`[C]Rain\n${directive}`), 2).at(-1)).toBe(`comment: ${text}`);
});

describe('{transpose}', () => {
  test('in the song raises the lines after it, as a key change', () => {
    expect(importChordPro('[C]Lean [G]on\n\n{transpose: 2}\n[C]One [G]more')).toMatchObject({
      originalKey: 'C',
      body: '[C]Lean [G]on\n\n{key: D}\n[D]One [A]more',
    });
  });

  test('adds up, and without a value undoes the last', () => {
    const body = '[C]One\n{transpose: 2}\n{transpose: +1}\n[C]Two\n{transpose}\n[C]Three';

    expect(importChordPro(body).body.match(/\[.+\]/g)).toEqual(['[C]', '[Eb]', '[D]']);
  });

  test("above the first chord changes the song's key", () => {
    expect(importChordPro('{transpose: -2}\n[C]Lean [G]on')).toMatchObject({
      originalKey: 'Bb',
      body: '[Bb]Lean [F]on',
    });
  });
});
