import {
  SHEET_IN_G,
  buildDocx,
  buildDocxParagraphs,
  buildFile,
  buildZip,
  formatDisplay,
  importFile,
  importFirstSong,
} from '../../../test/fixtures.ts';
import { IMPORT_LIMITS, importSongFileInSteps } from '../../index.ts';

const PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';

test('paragraphs are read like pasted text', () => {
  const docx = buildDocx(buildDocxParagraphs(`Rain Road\nThe Ferrymen\nTom: G\n\n${SHEET_IN_G}`));

  expect(importFirstSong('song.docx', docx)).toMatchObject({
    title: 'Rain Road',
    artistName: 'The Ferrymen',
    body: SHEET_IN_G,
  });
});

test('runs, tabs and line breaks are joined, without tab stops and deleted text', () => {
  const docx = buildDocx(`<w:p>
    <w:pPr><w:tabs><w:tab w:pos="720"/></w:tabs></w:pPr>
    <w:r><w:t>G</w:t></w:r><w:r><w:t>m</w:t><w:tab/><w:t>D</w:t><w:br/></w:r>
    <w:del><w:r><w:delText>Snow</w:delText></w:r></w:del><w:r><w:t>Rain &amp; road</w:t></w:r>
  </w:p>`);

  expect(importFirstSong('song.docx', docx).body).toBe('Gm\tD\nRain & road');
});

test('a page that starts with a title is another song', () => {
  const pages = [`Rain Road\n\n${SHEET_IN_G}`, `Paper Boats\n\n${SHEET_IN_G}`];

  const { songs } = importFile('book.docx', buildDocx(pages.map(buildDocxParagraphs).join(PAGE_BREAK)));

  expect(songs).toMatchObject([{ title: 'Rain Road' }, { title: 'Paper Boats' }]);
});

test('a page without a title continues the song', () => {
  const pages = [`Rain Road\n\n${SHEET_IN_G}`, SHEET_IN_G];

  const { songs } = importFile('song.docx', buildDocx(pages.map(buildDocxParagraphs).join(PAGE_BREAK)));

  expect(songs).toMatchObject([{ body: `${SHEET_IN_G}\n${SHEET_IN_G}` }]);
});

function buildSectionBreak(propertiesXml = '') {
  return `<w:p><w:pPr><w:sectPr>${propertiesXml}</w:sectPr></w:pPr></w:p>`;
}

test.each([
  ['a section break', buildSectionBreak('<w:type w:val="nextPage"/>')],
  ['a continuous section break', buildSectionBreak('<w:type w:val="continuous"/>')],
])('%s before a title separates songs', (_, separator) => {
  const pages = ['Rain Road', 'Paper Boats', 'A Ponte'].map((title) => `${title}\n\n${SHEET_IN_G}`);

  const { songs } = importFile('book.docx', buildDocx(pages.map(buildDocxParagraphs).join(separator)));

  expect(songs.map(({ body }) => body)).toEqual([SHEET_IN_G, SHEET_IN_G, SHEET_IN_G]);
});

test('a title in a heading style starts a song', () => {
  const styles =
    '<w:styles><w:style w:type="paragraph" w:styleId="Ttulo1"><w:name w:val="heading 1"/></w:style></w:styles>';
  const buildSongXml = (title: string) =>
    `<w:p><w:pPr><w:pStyle w:val="Ttulo1"/></w:pPr><w:r><w:t>${title}</w:t></w:r></w:p>${buildDocxParagraphs(SHEET_IN_G)}`;

  const docx = buildDocx(buildSongXml('Rain Road') + buildSongXml('Paper Boats'), {
    'word/styles.xml': styles,
  });

  expect(importFile('book.docx', docx).songs).toMatchObject([
    { title: 'Rain Road' },
    { title: 'Paper Boats' },
  ]);
});

describe('page headers', () => {
  function importSections(sections: [header: string, body: string][]) {
    const relationships = sections.map(
      (_, index) => `<Relationship Id="h${index}" Target="header${index}.xml"/>`,
    );
    const headers = sections.map(([header], index) => [
      `word/header${index}.xml`,
      `<w:hdr>${buildDocxParagraphs(header)}</w:hdr>`,
    ]);
    const bodyXml = sections.map(
      ([, body], index) =>
        buildDocxParagraphs(body) +
        buildSectionBreak(`<w:headerReference w:type="default" r:id="h${index}"/>`),
    );
    return importFile(
      'doc1.docx',
      buildDocx(bodyXml.join(''), {
        'word/_rels/document.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
        ...Object.fromEntries(headers),
      }),
    ).songs;
  }

  test('give the title, the artist and the capo of each section', () => {
    expect(
      importSections([
        ['Rain Road\tCapo 2\nThe Ferrymen\tPage 1 of 2', SHEET_IN_G],
        ['Paper Boats', SHEET_IN_G],
      ]),
    ).toMatchObject([
      { title: 'Rain Road', artistName: 'The Ferrymen', writtenCapoFret: 2, body: SHEET_IN_G },
      { title: 'Paper Boats', writtenCapoFret: 0 },
    ]);
  });

  test("do not replace a song's own title", () => {
    const [song] = importSections([['Harbour Church\nSunday Band\tCapo 2', `Rain Road\n\n${SHEET_IN_G}`]]);

    expect([song?.title, song?.artistName, song?.writtenCapoFret]).toEqual(['Rain Road', undefined, 2]);
  });
});

describe('chords', () => {
  const LYRICS = 'Walking down the quiet road';

  function importInFont(fontName: string, chordLine: string) {
    const styles = `<w:styles><w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="${fontName}"/><w:sz w:val="24"/></w:rPr></w:rPrDefault></w:docDefaults></w:styles>`;
    const docx = buildDocx(buildDocxParagraphs(`${chordLine}\n${LYRICS}`), { 'word/styles.xml': styles });
    return formatDisplay(importFirstSong('song.docx', docx));
  }

  test.each([
    ['padded in Arial', 'Arial', `G${' '.repeat(11)}D${' '.repeat(22)}Em`],
    ['padded in Calibri', 'Calibri', `G${' '.repeat(13)}D${' '.repeat(25)}Em`],
    ['padded in Times New Roman', 'Times New Roman', `G${' '.repeat(12)}D${' '.repeat(22)}Em`],
    ['typed in Courier New', 'Courier New', 'G       D              Em'],
    ['placed with tabs in Courier New', 'Courier New', 'G\t   D\t\t\t   Em'],
    ['pasted in columns into Calibri', 'Calibri', 'G       D              Em'],
  ])('%s land on their words', (_, fontName, chordLine) => {
    expect(importInFont(fontName, chordLine)).toEqual(['lyrics: ‹G›Walking ‹D›down the quiet ‹Em›road']);
  });
});

describe('size', () => {
  test('a long document is searched in steps whose progress never falls', () => {
    const pages = Array.from({ length: 200 }, (_, index) =>
      buildDocxParagraphs(`Rain Road ${index}\n\n${SHEET_IN_G}`),
    );

    const steps = [...importSongFileInSteps(buildFile('book.docx', buildDocx(pages.join(PAGE_BREAK))))];

    const fractions = steps.map((step) => step.completedCount / step.totalCount);
    expect(steps[0]?.kind).toBe('progress');
    expect(steps.filter((step) => step.kind === 'song')).toHaveLength(200);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  test('a document of too many lines is refused', () => {
    const docx = buildDocx('<w:p/>'.repeat(IMPORT_LIMITS.wordLines + 1));

    expect(() => importFile('empty.docx', docx)).toThrow(expect.objectContaining({ code: 'tooComplex' }));
  });

  test('a document whose XML ends early is damaged', () => {
    const docx = buildZip({ 'word/document.xml': `<w:document><w:body>${buildDocxParagraphs(SHEET_IN_G)}` });

    expect(() => importFile('song.docx', docx)).toThrow(expect.objectContaining({ code: 'damaged' }));
  });
});
