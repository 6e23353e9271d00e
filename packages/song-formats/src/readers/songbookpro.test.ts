import { SHEET_IN_G, buildZip, importFile } from '../../test/fixtures.ts';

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
