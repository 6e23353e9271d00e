import type { VoteValue } from '@setlist/protocol';

import type { DemoUserName } from './users.ts';

export interface DemoBand {
  name: string;
  owner: DemoUserName;
  members: DemoUserName[];
  /** The votes on each repertoire song, in the order of `members`. */
  votesByTitle: Record<string, VoteValue[]>;
}

export const DEMO_BANDS: DemoBand[] = [
  {
    name: 'North',
    owner: 'demo',
    members: ['demo', 'bruno', 'marta', 'sam', 'joao'],
    votesByTitle: {
      'Rain Road': [1, 1, 1, 1],
      'Café e Saudade': [1, 0, 1],
      'Luz da Manhã': [0, 1, 0, 0, 1],
      'Slow River': [0, 0, 0, 1],
      'Beira de Estrada': [-1, 1],
      'Mercy at the Door': [0, -1],
      'Harbor Lights Out': [0, -1, -1],
      'Amanhecer no Cais': [1, 0, 1, -1],
      'Compass Rose': [1, 1, 0, 1],
      'Night Shift Blues': [1, 1, -1],
      'Winter Radio': [0, 1, 0, 1, 1],
      'Rooftop Summer': [0, 1],
      'Paper Kites in June': [1, -1, 1],
      'Borrowed Suit': [-1, 0, 1],
      'Sinal Amarelo': [1, 0, 0, -1],
      'Maré Cheia': [0, 1, 1],
    },
  },
  {
    name: 'Trio Maré',
    owner: 'marta',
    members: ['marta', 'demo', 'joao'],
    votesByTitle: {
      'Maré Cheia': [1, 1, 1],
      'Café e Saudade': [1, 1],
      'Ladeira Acima': [1, 0, 1],
      'Amanhecer no Cais': [0, 1],
      'Samba do Último Ônibus': [1, 1, -1],
      'Valsa para Dezembro': [],
      'Xote da Varanda': [-1],
    },
  },
];
