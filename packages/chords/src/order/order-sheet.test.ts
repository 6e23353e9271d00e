import { buildDisplayLines } from '../display/build-display-lines.ts';
import { formatSheet } from '../sheet/format-sheet.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { arrangeSheet } from '../transform/arrange-sheet.ts';
import { appendSegue } from './append-segue.ts';
import { abbreviateLabels } from './labels.ts';
import { orderSheet } from './order-sheet.ts';

const VERSE = '[Verse]\n[G]Walking down';
const CHORUS = '[Chorus]\n[C]Let it [D]pour';
const BRIDGE = '[Bridge]\n[Em]Water';

const joinStanzas = (...stanzas: string[]) => stanzas.join('\n\n');
const orderBody = (body: string, sectionOrder?: string[]) =>
  orderSheet(parseSheet(body), { originalKey: 'G', sectionOrder });
const formatOrdered = (body: string, sectionOrder?: string[]) =>
  formatSheet(orderBody(body, sectionOrder).lines);
const listNames = (body: string) => orderBody(body).sections.map(({ name }) => name);

describe('a label with no lines', () => {
  test('repeats the section of that name', () => {
    expect(formatOrdered(joinStanzas(VERSE, CHORUS, BRIDGE, '[Chorus]'))).toBe(
      joinStanzas(VERSE, CHORUS, BRIDGE, CHORUS),
    );
  });

  test('repeats the latest of two sections of that name', () => {
    const secondChorus = '[Chorus]\n[C]Let it [D]snow';

    expect(formatOrdered(joinStanzas(CHORUS, secondChorus, VERSE, '[Chorus]'))).toBe(
      joinStanzas(CHORUS, secondChorus, VERSE, secondChorus),
    );
  });

  test.each(['[Chorus 2x]', '[Chorus] (x2)', 'Repeat Chorus 2x'])('%s keeps its repeat count', (label) => {
    expect(formatOrdered(joinStanzas(CHORUS, VERSE, label))).toBe(
      joinStanzas(CHORUS, VERSE, '[Chorus ×2]\n[C]Let it [D]pour'),
    );
  });

  test('is written in the key in force at the label', () => {
    expect(formatOrdered(joinStanzas(CHORUS, VERSE, '{key: Ab}\n[Chorus]'))).toBe(
      joinStanzas(CHORUS, VERSE, '{key: Ab}\n[Chorus]\n[Db]Let it [Eb]pour'),
    );
  });

  test('stays a label when no earlier section has its name', () => {
    const body = joinStanzas('[Chorus]', VERSE, CHORUS);

    expect(formatOrdered(body)).toBe(body);
  });

  test('{chorus} repeats the chorus, and not the verse after it', () => {
    const chorus = '{soc}\n[C]Let it pour\n{eoc}';

    expect(formatOrdered(joinStanzas(chorus, '[G]Second verse', '{chorus}', '[G]Third verse'))).toBe(
      joinStanzas(chorus, '[G]Second verse', chorus, '[G]Third verse'),
    );
  });

  test('a comment that names the environment after it is no repeat', () => {
    const chorus = '{c: Chorus}\n{soc}\n[C]Let it pour\n{eoc}';
    const body = joinStanzas(chorus, VERSE, chorus);

    expect(formatOrdered(body)).toBe(body);
  });

  test('a label above its own subheading is no repeat', () => {
    const body = joinStanzas(VERSE, CHORUS, '[Verse]', '[Picking - Verse]\n[G]Running up');

    expect(formatOrdered(body)).toBe(body);
  });

  test('stays a label when the repeats would make the sheet huge', () => {
    const body = `[Chorus]\n${'La la la\n'.repeat(2000)}${'[Chorus]\n'.repeat(2000)}`;

    expect(orderBody(body).lines).toHaveLength(4002);
  });

  test('a label above labelled tablature is no repeat', () => {
    const body = joinStanzas('[Solo]\nG D', VERSE, '[Solo]', 'Parte 1 de 2\ne|--3--5--|\nB|--3--5--|');

    expect(formatOrdered(body)).toBe(body);
  });
});

describe('section names', () => {
  test('equal sections share a name, and different ones are numbered', () => {
    expect(listNames(joinStanzas(VERSE, CHORUS, '[Verse]\n[G]Running up', CHORUS))).toEqual([
      'Verse',
      'Chorus',
      'Verse (2)',
    ]);
  });

  test('the verses of a sheet that labels only its chorus can be named', () => {
    expect(listNames(joinStanzas('[G]First verse', CHORUS, '[G]Second verse'))).toEqual([
      '#1',
      'Chorus',
      '#2',
    ]);
  });

  test('abbreviations tell the sections of a song apart', () => {
    const labels = ['Intro', 'Verse 1', 'Pré-Refrão', 'Chorus', 'Coda', 'Verse (2)'];

    expect(abbreviateLabels(labels)).toEqual(['In', 'V1', 'PR', 'Cho', 'Cod', 'V2']);
  });
});

describe('a section order', () => {
  const body = joinStanzas('Tom: G', VERSE, CHORUS, BRIDGE);

  test('reorders and omits sections under the heading', () => {
    expect(formatOrdered(body, ['chorus', 'Verse', 'Chorus'])).toBe(
      joinStanzas('Tom: G', CHORUS, VERSE, CHORUS),
    );
  });

  test('writes consecutive repeats once, with their count', () => {
    expect(formatOrdered(body, ['Chorus', 'Chorus'])).toBe('Tom: G\n\n[Chorus ×2]\n[C]Let it [D]pour');
  });

  test('gives the index at which each section starts', () => {
    const { lines, playedSections } = orderBody(body, ['Bridge', 'Verse']);

    expect(playedSections.map(({ startIndex }) => lines[startIndex]?.text)).toEqual(['[Bridge]', '[Verse]']);
  });

  test('keeps the degrees of a section that is in another key', () => {
    const { lines } = orderBody(joinStanzas(VERSE, '{key: A}\n[Bridge]\n[A]Higher'), ['Bridge', 'Verse']);
    const degreeLines = arrangeSheet(lines, { originalKey: 'G', notation: 'degrees' }).lines;

    expect(degreeLines.flatMap(({ tokens }) => tokens.map(({ text }) => text))).toEqual(['1', '1']);
  });

  test('that names a missing section leaves the song as written', () => {
    const { lines, missingNames } = orderBody(body, ['Chorus', 'Solo']);

    expect(formatSheet(lines)).toBe(body);
    expect(missingNames).toEqual(['Solo']);
  });
});

describe('a segue', () => {
  const nextLines = parseSheet('A\nOne\nD\nTwo\nE\nThree\nA\nFour');
  const segue = { label: 'Slow River', remark: 'Key A', lines: nextLines };

  test('adds the title, the key and three rows of the next song', () => {
    expect(buildDisplayLines(appendSegue([], 0, segue))).toMatchObject([
      { kind: 'section', text: 'Slow River' },
      { kind: 'comment', text: 'Key A' },
      { segments: [{ text: 'One' }] },
      { segments: [{ text: 'Two' }] },
      { segments: [{ text: 'Three' }] },
    ]);
  });

  test.each(['chords', 'lyrics'] as const)('starts at the same index in %s notation', (notation) => {
    const sourceLines = parseSheet('G\nWalking\nG D');
    const lines = appendSegue(arrangeSheet(sourceLines, { notation }).lines, sourceLines.length, segue);

    expect(
      buildDisplayLines(lines, { notation }).find(({ kind }) => kind === 'section')?.sourceLineIndex,
    ).toBe(3);
  });
});
