import type { Language } from '@setlist/protocol';

const EN = {
  kinds: { show: 'Show', rehearsal: 'Rehearsal', service: 'Service' },
  formatSongCount: (count: number) => (count === 1 ? '1 song' : `${count} songs`),
  formatPart: (part: string) => `Your part: ${part}`,
  formatDeclined: (title: string) => `Can’t make it: ${title}`,
};

export const CALENDAR_MESSAGES: Record<Language, typeof EN> = {
  en: EN,
  pt: {
    kinds: { show: 'Show', rehearsal: 'Ensaio', service: 'Culto' },
    formatSongCount: (count) => (count === 1 ? '1 música' : `${count} músicas`),
    formatPart: (part) => `Sua função: ${part}`,
    formatDeclined: (title) => `Não posso: ${title}`,
  },
};
