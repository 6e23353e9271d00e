import { EMPTY_SONG_FIELDS, LIMITS } from '@setlist/protocol';
import { strFromU8, unzipSync } from 'fflate';

import releasedBackup from '../../test/backup-1.json' with { type: 'json' };
import { SHEET_IN_G, buildZip, importFile } from '../../test/fixtures.ts';
import { convertDraftToSongFields, exportLibrary, createBackupWriter, type ExportLibrary } from '../index.ts';

const JSON_PATH = 'chord-sheet-setlist.json';
const EMPTY_LIBRARY: ExportLibrary = {
  artists: [],
  songs: [],
  songNotes: [],
  setlists: [],
  songViews: [],
  versions: [],
};

function buildLibrarySong(id: string, overrides = {}) {
  return { ...EMPTY_SONG_FIELDS, id, title: id, body: SHEET_IN_G, source: 'manual' as const, ...overrides };
}

function buildLibrarySongs(songCount: number, overrides = {}) {
  return Array.from({ length: songCount }, (_, index) => buildLibrarySong(`Song ${index}`, overrides));
}

function exportAndImport(library: Partial<ExportLibrary>) {
  return importFile('backup.zip', exportLibrary({ ...EMPTY_LIBRARY, ...library }));
}

function exportEntries(songs: ExportLibrary['songs']) {
  return unzipSync(exportLibrary({ ...EMPTY_LIBRARY, songs }));
}

test.each([
  [
    'every field',
    {
      ...EMPTY_SONG_FIELDS,
      title: 'Café {ao vivo}',
      body: '\nTom: D  \r\n{ns}\n\t[G]Cafe\u0301 🎸\n',
      originalKey: 'A#',
      writtenCapoFret: -1,
      bpm: 96,
      durationSeconds: 200,
      timeSignature: '6/8',
      tags: ['Folk, slow'],
      referenceUrl: 'https://example.com/rain',
    },
  ],
  ['no optional field', { ...EMPTY_SONG_FIELDS, title: 'Rain Road', body: SHEET_IN_G }],
])('a song with %s imports back once and unchanged', (_, fields) => {
  const { songs } = exportAndImport({ songs: [buildLibrarySong('1', fields)] });

  expect(songs.map((song) => convertDraftToSongFields(song, null))).toEqual([fields]);
});

test('a song keeps its artist, source and private note', () => {
  const { songs } = exportAndImport({
    artists: [{ id: 'a', name: 'The Ferrymen' }],
    songs: [buildLibrarySong('1', { artistId: 'a', source: 'web' })],
    songNotes: [{ songId: '1', text: 'Breathe here' }],
  });

  expect(songs).toMatchObject([{ artistName: 'The Ferrymen', source: 'web', note: 'Breathe here' }]);
});

test.each(['', 'Old phone/'])(
  'a backup unpacked to %j in a ZIP is read once, with the files beside it',
  (directory) => {
    const entries = Object.entries(exportEntries([buildLibrarySong('Rain Road')]));
    const zip = buildZip({
      ...Object.fromEntries(entries.map(([path, bytes]) => [directory + path, bytes])),
      [`${directory}Paper Boats.txt`]: SHEET_IN_G,
      'Other/songs/Vento Sul.cho': SHEET_IN_G,
    });

    expect(importFile('all.zip', zip).songs.map((song) => song.title)).toEqual([
      'Rain Road',
      'Paper Boats',
      'Vento Sul',
    ]);
  },
);

test('an artist with no song imports back', () => {
  expect(exportAndImport({ artists: [{ id: 'a', name: 'The Ferrymen' }] }).artistNames).toEqual([
    'The Ferrymen',
  ]);
});

test('a song view imports back with its song', () => {
  const view = {
    transpose: -2,
    notation: 'degrees',
    instrumentSemitones: 2,
    accidentals: 'flats',
    playerCapoFret: 0,
    assumedKey: 'Em',
    fontSize: 22,
    sessionFontSize: 30,
    scrollSpeed: 7,
    prefersPages: true,
  } as const;

  const { songs, songViews } = exportAndImport({
    songs: [buildLibrarySong('1')],
    songViews: [{ ...view, songId: '1' }],
  });

  expect(songViews).toEqual([{ songId: '1', song: songs[0], view }]);
});

test('section orders and a segue import back', () => {
  const itemFields = {
    kind: 'song',
    keyOverride: 0,
    note: null,
    sectionOrder: ['Verse'],
    hasSegue: true,
  } as const;
  const setlist = {
    name: 'Show',
    kind: 'show',
    date: null,
    startTime: null,
    venue: null,
    notes: null,
  } as const;

  const { songs, setlists } = exportAndImport({
    songs: [buildLibrarySong('1', { sectionOrder: ['Chorus', 'Chorus'] })],
    setlists: [{ ...setlist, items: [{ ...itemFields, id: 'item', songId: '1' }] }],
  });

  expect(songs).toMatchObject([{ sectionOrder: ['Chorus', 'Chorus'] }]);
  expect(setlists).toMatchObject([{ items: [itemFields] }]);
});

test('a backup of version 1 imports whole', () => {
  const result = importFile(JSON_PATH, JSON.stringify(releasedBackup));

  expect(result).toMatchObject({
    artistNames: ['The Ferrymen'],
    songs: [{ title: 'Rain Road', artistName: 'The Ferrymen', note: 'Breathe here', writtenCapoFret: 3 }],
    setlists: [
      { name: 'Friday', items: [{ title: 'Set 1' }, { keyOverride: 2, song: { title: 'Rain Road' } }] },
    ],
    failures: [],
  });
});

describe('a setlist', () => {
  const fields = {
    name: 'Friday',
    kind: 'service',
    date: '2026-03-06',
    startTime: '19:30',
    venue: 'Pier stage',
    notes: 'Doors at 7',
    lineup: [{ name: 'Bia', part: 'Vocals', attendance: 'accepted' }],
  } as const;
  const heading = { kind: 'heading', title: 'Break', durationSeconds: 600 } as const;
  const songItem = { kind: 'song', keyOverride: -11, note: 'Slowly', singerName: 'Bia' } as const;

  test('imports back with its lineup, headings, singers, key overrides and notes', () => {
    const { songs, setlists } = exportAndImport({
      songs: [buildLibrarySong('1'), buildLibrarySong('2')],
      setlists: [
        {
          ...fields,
          items: [
            { ...heading, id: 'x' },
            { ...songItem, id: 'y', songId: '2' },
          ],
        },
      ],
    });

    expect(setlists).toEqual([{ ...fields, items: [heading, { ...songItem, song: songs[1] }] }]);
  });

  test('omits an item whose song was removed', () => {
    const { setlists } = exportAndImport({
      setlists: [{ ...fields, items: [{ ...songItem, id: 'y', songId: 'removed' }] }],
    });

    expect(setlists[0]?.items).toEqual([]);
  });
});

test('a library with the most songs that an account holds imports back', () => {
  const { songs, failures } = exportAndImport({
    songs: buildLibrarySongs(LIMITS.songsPerUser, { body: '' }),
  });

  expect(failures).toEqual([]);
  expect(songs).toHaveLength(LIMITS.songsPerUser);
}, 300_000);

test('ChordPro files have safe names that differ in more than letter case', () => {
  const titles = ['Rain', 'RAIN', 'Rain [2]', '../a/b: c?', 'NUL', '???', 'x'.repeat(200)];

  const entries = exportEntries(titles.map((title) => buildLibrarySong(title)));

  const expectedNames = ['Rain', 'RAIN [2]', 'Rain (2)', 'a b c', '_NUL', 'song', 'x'.repeat(60)];
  expect(Object.keys(entries)).toEqual([JSON_PATH, ...expectedNames.map((name) => `songs/${name}.cho`)]);
});

test('each written file is one step, with the total', () => {
  const steps = [...createBackupWriter({ ...EMPTY_LIBRARY, songs: buildLibrarySongs(2) }).finishInSteps()];

  expect(steps).toEqual([1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })));
});

test('a backup that was unpacked and zipped again in a directory imports back', () => {
  const entries = Object.entries(exportEntries(buildLibrarySongs(8, { body: 'la '.repeat(16_000) })));

  const zip = buildZip(Object.fromEntries(entries.map(([path, bytes]) => [`Backup/${path}`, bytes])));

  expect(importFile('backup.zip', zip).songs).toHaveLength(8);
});

test('a missing part is reported', () => {
  const { 'parts/2.json': _, ...entries } = exportEntries(
    buildLibrarySongs(8, { body: 'la '.repeat(16_000) }),
  );

  expect(importFile('backup.zip', buildZip(entries)).failures).toMatchObject([
    { code: 'damaged', fileName: 'parts/2.json' },
  ]);
});

describe('an edited JSON file', () => {
  const entries = exportEntries(buildLibrarySongs(2));
  const json = strFromU8(entries[JSON_PATH]!);

  test('with an invalid record gives the other records', () => {
    const result = importFile(JSON_PATH, json.replace('"bpm": null', '"bpm": 9000'));

    expect(result).toMatchObject({
      songs: [{ title: 'Song 1' }],
      failures: [{ code: 'damaged', songTitle: 'Song 0' }],
    });
  });

  test('with a newer version is refused, and the ChordPro copies are not read', () => {
    const zip = buildZip({ ...entries, [JSON_PATH]: json.replace('"version": 2', '"version": 3') });

    expect(() => importFile('backup.zip', zip)).toThrow(
      expect.objectContaining({ code: 'newerBackupVersion', fileName: 'backup.zip' }),
    );
  });
});
