import { buildScanDraft, listPageRanges } from './scan-draft.ts';

const FIRST_PAGE = { firstIndex: 0, lastIndex: 0 };

test('consecutive pages form one range', () => {
  expect(listPageRanges([0, 2, 3])).toEqual([FIRST_PAGE, { firstIndex: 2, lastIndex: 3 }]);
});

test.each([
  ['Rain Road - The Lanterns (G).pdf', { title: 'Rain Road', artistName: 'The Lanterns', originalKey: 'G' }],
  ['scans/scan_0042.pdf', { title: 'scan 0042' }],
  ['Hino 12 - Noite Serena.pdf', { title: 'Hino 12 - Noite Serena' }],
  ['Noite Serena - HCC 12.pdf', { title: 'Noite Serena - HCC 12' }],
  ['0042.pdf', { title: '0042' }],
])('a whole file is described by its name, %s', (fileName, expectedFields) => {
  expect(buildScanDraft(fileName, FIRST_PAGE, 1)).toMatchObject({ ...expectedFields, body: '' });
});

test('a part of a file has its page numbers in the title', () => {
  expect(buildScanDraft('Hymns.pdf', { firstIndex: 2, lastIndex: 3 }, 9).title).toBe('Hymns (3–4)');
});
