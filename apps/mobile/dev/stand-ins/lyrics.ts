import { foldText } from '@setlist/protocol';
import { BackendError } from '../../src/services/backend/backend.ts';
import type { Lyrics } from '../../src/services/backend/lyrics.ts';

/** A lookup of this title times out, which no bundled song could cause. */
const TIMEOUT_TITLE = 'timeout';

const BUNDLED_SONGS = [
  {
    artist: 'The Lanterns',
    title: 'Rain Road',
    lines: [
      'Walking down the quiet road',
      'Under the falling rain',
      'Every light along the way',
      'Is calling me home again',
    ],
  },
  {
    artist: 'The Lanterns',
    title: 'Last Train',
    lines: [
      'Platform two is empty now',
      "The kiosk's pulled its blind",
      "I'm counting up the little towns",
      "I'm about to leave behind",
    ],
  },
  {
    artist: 'Trio Maré',
    title: 'Vento Sul',
    lines: [
      'O vento sul chegou mais cedo',
      'Virou a folha do jornal',
      'Contou pra rua o meu segredo',
      'Levou a roupa do varal',
    ],
  },
];

export const lyrics: Lyrics = {
  async findLyrics(_authToken, query) {
    if (!navigator.onLine) throw new BackendError('offline');
    if (foldText(query.title) === TIMEOUT_TITLE) throw new BackendError('timeout');
    const song = BUNDLED_SONGS.find(
      ({ artist, title }) =>
        foldText(artist) === foldText(query.artist) && foldText(title) === foldText(query.title),
    );
    return song?.lines.join('\n') ?? null;
  },
};
