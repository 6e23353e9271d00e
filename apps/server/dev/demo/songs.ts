import { readFileSync } from 'node:fs';

import { foldText, type SongFields } from '@setlist/protocol';

import type { DemoUserName } from './users.ts';

export interface DemoSong {
  owner: DemoUserName;
  artistName: string;
  fields: Partial<SongFields> & { title: string };
}

type SongTuple = [
  title: string,
  originalKey: string | null,
  bpm: number | null,
  durationSeconds: number | null,
  tags: string[],
  otherFields?: Partial<SongFields>,
];

function buildSongs(owner: DemoUserName, artistName: string, tuples: SongTuple[]): DemoSong[] {
  return tuples.map(([title, originalKey, bpm, durationSeconds, tags, otherFields]) => ({
    owner,
    artistName,
    fields: { title, originalKey, bpm, durationSeconds, tags, timeSignature: '4/4', ...otherFields },
  }));
}

export const DEMO_SONGS = [
  ...buildSongs('demo', 'The Lanterns', [
    [
      'Rain Road',
      'G',
      92,
      270,
      ['Folk', 'Acoustic'],
      { sectionOrder: ['Intro', 'Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Bridge', 'Chorus', 'Chorus'] },
    ],
    [
      'Harbor Lights Out',
      'F#m',
      84,
      255,
      ['Folk'],
      { referenceUrl: 'https://example.com/harbor-lights-out' },
    ],
    ['Paper Kites in June', 'D', 112, 205, ['Folk', 'Wedding']],
    ['Borrowed Suit', 'Bb', 96, 220, ['Wedding']],
  ]),
  ...buildSongs('demo', 'Trio Maré', [
    ['Amanhecer no Cais', 'Dm', 102, 235, ['MPB'], { timeSignature: '2/4' }],
    ['Café e Saudade', 'Bb', 88, 250, ['Bossa nova', 'Acoustic'], { timeSignature: '2/4' }],
    ['Samba do Último Ônibus', 'G', 98, 210, ['Samba'], { timeSignature: '2/4' }],
    ['Valsa para Dezembro', 'Am', 108, 195, ['MPB', 'Wedding'], { timeSignature: '3/4' }],
  ]),
  ...buildSongs('demo', 'Os Faróis', [
    ['Beira de Estrada', 'E', 118, 240, ['Rock']],
    ['Sinal Amarelo', 'Bm', 132, 200, ['Rock']],
    ['Xote da Varanda', 'A', 80, 215, ['Forró'], { timeSignature: '2/4' }],
  ]),
  ...buildSongs('demo', 'Coral do Vale', [
    ['Luz da Manhã', 'C', 76, 275, ['Worship']],
    ['Casa de Portas Abertas', 'D', 68, 290, ['Worship'], { timeSignature: '6/8' }],
  ]),
  ...buildSongs('demo', 'Millbrook Choir', [
    ['Mercy at the Door', 'G', 70, 245, ['Worship', 'Acoustic'], { timeSignature: '3/4' }],
    ['Gather the Morning', 'A', 74, 260, ['Worship'], { timeSignature: '6/8' }],
  ]),
  ...buildSongs('demo', 'North', [
    ['Slow River', 'Eb', 64, 295, ['Acoustic'], { writtenCapoFret: 3, timeSignature: '6/8' }],
    ['Compass Rose', 'Em', 126, 230, ['Rock']],
    ['Night Shift Blues', 'A', 104, 320, ['Blues']],
    ['Three Chords for Monday', 'G', 100, 150, ['Lessons']],
    ['Kitchen Table Sketch', null, null, null, [], { timeSignature: null }],
  ]),
  ...buildSongs('sam', 'North', [['Winter Radio', 'Am', 78, 285, ['Folk']]]),
  ...buildSongs('bruno', 'North', [['Rooftop Summer', 'E', 124, 225, ['Rock']]]),
  ...buildSongs('marta', 'Trio Maré', [
    ['Maré Cheia', 'D', 82, 230, ['Bossa nova'], { timeSignature: '2/4' }],
  ]),
  ...buildSongs('joao', 'Trio Maré', [['Ladeira Acima', 'F', 100, 190, ['Samba'], { timeSignature: '2/4' }]]),
];

/** The demo user finds this song in Recently deleted. */
export const DELETED_SONG_FIELDS: Partial<SongFields> = {
  title: 'Sunday Porch Idea',
  originalKey: 'C',
  body: '[C]Coffee going [Am]cold\n[F]Story still un[G]told',
};

export const DEMO_SONG_NOTES = {
  'Rain Road': 'Fingerpick the first verse. Sam takes the high harmony.',
  'Café e Saudade': 'Segurar o último acorde até a Marta olhar.',
};

/** @example readDemoSheet('Luz da Manhã') // the text of sheets/luz-da-manha.txt */
export function readDemoSheet(title: string): string {
  const fileName = `${foldText(title).replaceAll(' ', '-')}.txt`;
  return readFileSync(new URL(`sheets/${fileName}`, import.meta.url), 'utf8').trimEnd();
}
