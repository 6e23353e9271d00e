import { SHEET_IN_G, buildFile, buildZip, importFile } from '../../test/fixtures.ts';
import { importSongFileInSteps } from '../index.ts';

function buildRecord(overrides = {}) {
  return { Id: 1, name: 'Rain Road', content: SHEET_IN_G, key: 10, Deleted: false, ...overrides };
}

function buildSet(contents: object[], details = {}) {
  return { details: { name: 'Friday', date: '2026-03-06T00:00:00.000', Deleted: 0, ...details }, contents };
}

function importBackup(songs: object[], sets: object[] = []) {
  const data = { songs, sets, folders: [{ Id: 7, Name: 'Pub', Deleted: 0 }] };
  return importFile(
    'library.sbpbackup',
    buildZip({ 'dataFile.hash': 'f00d', 'dataFile.txt': `1.0\r\n${JSON.stringify(data)}` }),
  );
}

test('a record becomes a song, and its capo and key shift are view settings', () => {
  const record = buildRecord({
    author: 'The Ferrymen',
    Capo: 2,
    KeyShift: 3,
    TempoInt: 96,
    timeSig: '4/4',
    Duration: 200,
    Url: 'https://example.com/rain',
    NotesText: 'Count in',
    _tags: '["Folk"]',
    _folders: '[7]',
  });

  expect(importBackup([record]).songs).toEqual([
    {
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      originalKey: 'G',
      isKeySuggested: false,
      writtenCapoFret: 0,
      bpm: 96,
      timeSignature: '4/4',
      durationSeconds: 200,
      referenceUrl: 'https://example.com/rain',
      note: 'Count in',
      tags: ['Folk', 'Pub'],
      body: SHEET_IN_G,
    },
  ]);
});

test.each([12, 15])('the chords decide that minor key %i is Am', (key) => {
  const { songs } = importBackup([buildRecord({ key, content: '[Am]Rain [Dm]on the [E7]quiet [Am]road' })]);

  expect(songs[0]?.originalKey).toBe('Am');
});

test('deleted songs and sets are left out', () => {
  const result = importBackup(
    [buildRecord(), buildRecord({ Id: 2, Deleted: true })],
    [buildSet([], { Deleted: 1 })],
  );

  expect(result).toMatchObject({ songs: [{ title: 'Rain Road' }], setlists: [] });
});

test('a set keeps its order and key offsets, without deleted items', () => {
  const set = buildSet([
    { Order: 1, SongId: 1, keyOfset: 10 },
    { Order: 0, SongId: 2, keyOfset: 2 },
    { Order: 2, SongId: 1, Deleted: 1 },
  ]);

  const { setlists } = importBackup([buildRecord(), buildRecord({ Id: 2, name: 'Paper Boats' })], [set]);

  expect(setlists[0]?.items).toMatchObject([
    { song: { title: 'Paper Boats' }, keyOverride: 2 },
    { song: { title: 'Rain Road' }, keyOverride: -2 },
  ]);
});

test('a set without a name is named by its date', () => {
  expect(importBackup([buildRecord()], [buildSet([], { name: '' })]).setlists).toMatchObject([
    { name: '2026-03-06', date: '2026-03-06' },
  ]);
});

test('a song without text fails and stays in its set as a heading', () => {
  const result = importBackup([buildRecord({ content: '' })], [buildSet([{ Order: 0, SongId: 1 }])]);

  expect(result).toMatchObject({
    failures: [{ code: 'empty', songTitle: 'Rain Road' }],
    setlists: [{ items: [{ kind: 'heading', title: 'Rain Road' }] }],
  });
});

describe('PDF songs', () => {
  function listSteps(songs: object[], pdfPath: string) {
    const zip = buildZip({ 'dataFile.txt': `1.0\r\n${JSON.stringify({ songs })}`, [pdfPath]: '%PDF-1.4' });
    return [...importSongFileInSteps(buildFile('library.sbpbackup', zip))];
  }

  test.each([
    ['its content', { content: 'scan_7.pdf' }, 'files/scan_7.pdf'],
    ['its id', { content: '' }, '1.pdf'],
    ['its sync id', { content: '', SyncId: 'f00d' }, 'f00d.pdf'],
  ])("a PDF that a song names by %s is read under that song's name", (_, overrides, pdfPath) => {
    expect(listSteps([buildRecord(overrides)], pdfPath)).toMatchObject([
      { kind: 'pdf', file: { fileName: 'Rain Road.pdf' } },
    ]);
  });

  test('a PDF that no song names is read under its own name', () => {
    expect(listSteps([buildRecord()], 'Paper Boats.pdf')).toMatchObject([
      { kind: 'song' },
      { kind: 'pdf', file: { fileName: 'Paper Boats.pdf' } },
    ]);
  });
});
