import type { Attendance, SetlistKind } from '@setlist/protocol';

import type { DemoUserName } from './users.ts';

/** A string is the title of a song in its original key. */
export type DemoItem =
  | string
  | {
      title: string;
      keyOverride?: number;
      note?: string;
      singer?: DemoUserName;
      hasSegue?: boolean;
      sectionOrder?: string[];
    }
  | { heading: string; durationSeconds?: number };

export type DemoPerformer = ({ member: DemoUserName } | { guestName: string }) & {
  part: string;
  attendance?: Attendance;
};

export interface DemoSetlist {
  name: string;
  kind: SetlistKind;
  owner: DemoUserName;
  bandName?: string;
  daysFromToday?: number;
  startTime?: string;
  venue?: string;
  lineup?: DemoPerformer[];
  notes?: string;
  items: DemoItem[];
}

export const DEMO_SETLISTS: DemoSetlist[] = [
  {
    name: 'Harbor Festival',
    kind: 'show',
    owner: 'demo',
    bandName: 'North',
    daysFromToday: 1,
    startTime: '19:00',
    venue: 'Pier stage',
    lineup: [
      { member: 'demo', part: 'Guitar' },
      { member: 'marta', part: 'Vocals', attendance: 'accepted' },
      { member: 'bruno', part: 'Bass', attendance: 'accepted' },
      { member: 'sam', part: 'Keys', attendance: 'accepted' },
      { member: 'joao', part: 'Drums', attendance: 'declined' },
      { guestName: 'Davi', part: 'Drums', attendance: 'accepted' },
    ],
    notes: 'Load in at 5, sound check at 6.',
    items: [
      { heading: 'Set 1' },
      { title: 'Luz da Manhã', singer: 'marta' },
      { title: 'Beira de Estrada', singer: 'sam' },
      {
        title: 'Rain Road',
        keyOverride: 2,
        note: 'Guitar alone until the chorus',
        singer: 'marta',
        hasSegue: true,
      },
      'Slow River',
      { heading: 'Set 2' },
      'Café e Saudade',
      'Amanhecer no Cais',
      'Mercy at the Door',
      { title: 'Winter Radio', keyOverride: -2, singer: 'sam' },
      'Harbor Lights Out',
      'Night Shift Blues',
      'Rooftop Summer',
      { title: 'Compass Rose', note: 'Thank the crew before the last chorus' },
    ],
  },
  {
    name: 'Sunday morning',
    kind: 'service',
    owner: 'demo',
    daysFromToday: 8,
    startTime: '09:30',
    items: [
      'Gather the Morning',
      { title: 'Luz da Manhã', keyOverride: 2 },
      'Casa de Portas Abertas',
      { heading: 'Sermon', durationSeconds: 1500 },
      { title: 'Mercy at the Door', note: 'Last chorus with voices only' },
      'Slow River',
    ],
  },
  {
    name: 'New material',
    kind: 'rehearsal',
    owner: 'bruno',
    bandName: 'North',
    daysFromToday: 12,
    notes: 'Bring ideas for the endings.',
    items: [
      'Rooftop Summer',
      'Winter Radio',
      { title: 'Sinal Amarelo', keyOverride: -2, note: 'Try it lower' },
      'Maré Cheia',
      'Compass Rose',
      'Paper Kites in June',
      'Night Shift Blues',
    ],
  },
  {
    name: 'Noite de bossa',
    kind: 'show',
    owner: 'marta',
    bandName: 'Trio Maré',
    daysFromToday: -9,
    items: [
      'Maré Cheia',
      'Café e Saudade',
      'Amanhecer no Cais',
      { heading: 'Intervalo', durationSeconds: 900 },
      'Valsa para Dezembro',
      { title: 'Ladeira Acima', keyOverride: 2, note: 'João puxa no cavaco' },
      'Xote da Varanda',
      'Samba do Último Ônibus',
    ],
  },
  {
    name: 'Garden wedding',
    kind: 'show',
    owner: 'demo',
    bandName: 'North',
    daysFromToday: -28,
    items: [
      { heading: 'Ceremony' },
      'Slow River',
      'Luz da Manhã',
      { heading: 'Reception' },
      { title: 'Borrowed Suit', note: 'First dance' },
      'Paper Kites in June',
      { title: 'Rain Road', keyOverride: 2, singer: 'marta' },
      'Rooftop Summer',
    ],
  },
  {
    name: 'Autumn session',
    kind: 'show',
    owner: 'sam',
    bandName: 'North',
    daysFromToday: -50,
    venue: 'The Red Lion',
    items: [
      { title: 'Rain Road', keyOverride: -3, singer: 'sam' },
      { title: 'Winter Radio', keyOverride: -2, singer: 'sam' },
      { title: 'Sinal Amarelo', keyOverride: -2 },
      'Night Shift Blues',
    ],
  },
  {
    name: 'Beginner lessons',
    kind: 'rehearsal',
    owner: 'demo',
    items: [
      'Three Chords for Monday',
      'Mercy at the Door',
      { title: 'Rain Road', sectionOrder: ['Verse 1', 'Chorus', 'Chorus'] },
    ],
  },
];
