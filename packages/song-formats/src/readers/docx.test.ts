import {
  SHEET_IN_G,
  buildDocx,
  buildDocxParagraphs,
  importFile,
  importFirstSong,
} from '../../test/fixtures.ts';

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
