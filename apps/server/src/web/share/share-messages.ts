import type { Notation } from '@setlist/chords';
import type { Language } from '@setlist/protocol';
import type { ExportLabels } from '@setlist/song-formats/writers';

const EN_LABELS: ExportLabels = {
  key: 'Key',
  capo: 'Capo',
  shapes: 'shapes in',
  concert: 'concert',
  tuning: 'Tuning',
  halfStepDown: '½ step down',
  wholeStepDown: '1 step down',
  missingPage: 'This page has not been uploaded yet.',
  fixedKeyPages: 'Pages do not change key.',
  sectionNames: { verse: 'Verse', chorus: 'Chorus', bridge: 'Bridge', tablature: 'Tablature' },
};

const EN = {
  labels: EN_LABELS,
  notations: { chords: 'Chords', degrees: 'Degrees', lyrics: 'Lyrics' } satisfies Record<Notation, string>,
  songs: 'Songs',
  print: 'Print',
  empty: 'This setlist has no songs yet. They will appear here as they are added.',
  segue: 'Straight into the next song',
  lowerKey: 'Lower the key',
  raiseKey: 'Raise the key',
  showSoundingChords: 'Concert chords',
  showShapes: 'Guitar shapes',
  removedSong: 'Song not available',
  sheetNotShared: 'This sheet is not shared through the link. Ask whoever sent it.',
  emptySheet: 'This song has no sheet yet.',
  degreesNeedKey: 'This song has no key, so it shows chords instead of degrees.',
  showLaterSheets: 'Show the sheets from this song on',
  formatSongCount: (count: number) => (count === 1 ? '1 song' : `${count} songs`),
  formatUpdated: (relativeTime: string) => `Updated ${relativeTime}`,
  formatSinger: (name: string) => `${name} sings`,
  formatSetlistKey: (key: string) => `Back to the setlist’s key (${key})`,
  formatPagesKey: (key: string) => `These pages do not change key, and are still in ${key}.`,
  formatPageName: (pageNumber: number, title: string) => `Page ${pageNumber} of ${title}`,
  formatMissingSections: (names: string) =>
    `Shown as written: the section order names ${names}, which this sheet no longer has.`,
};

export type ShareMessages = typeof EN;

const PT_DIRECTIVE_NAMES = {
  title: 'Título',
  subtitle: 'Subtítulo',
  artist: 'Artista',
  composer: 'Compositor',
  lyricist: 'Letrista',
  arranger: 'Arranjador',
  album: 'Álbum',
  year: 'Ano',
  key: 'Tom',
  time: 'Compasso',
  tempo: 'Andamento',
  duration: 'Duração',
  capo: 'Capotraste',
};

export const SHARE_MESSAGES: Record<Language, ShareMessages> = {
  en: EN,
  pt: {
    labels: {
      key: 'Tom',
      capo: 'Capotraste',
      shapes: 'forma de',
      concert: 'som real',
      tuning: 'Afinação',
      halfStepDown: '½ tom abaixo',
      wholeStepDown: '1 tom abaixo',
      missingPage: 'Esta página ainda não foi enviada.',
      fixedKeyPages: 'Páginas não mudam de tom.',
      sectionNames: { verse: 'Estrofe', chorus: 'Refrão', bridge: 'Ponte', tablature: 'Tablatura' },
      directiveNames: new Map(Object.entries(PT_DIRECTIVE_NAMES)),
    },
    notations: { chords: 'Cifra', degrees: 'Graus', lyrics: 'Letra' },
    songs: 'Músicas',
    print: 'Imprimir',
    empty: 'Este setlist ainda não tem músicas. Elas aparecem aqui assim que forem adicionadas.',
    segue: 'Emenda na próxima música',
    lowerKey: 'Baixar o tom',
    raiseKey: 'Subir o tom',
    showSoundingChords: 'Som real',
    showShapes: 'Formas do violão',
    removedSong: 'Música indisponível',
    sheetNotShared: 'Esta cifra não está liberada no link. Peça a quem enviou.',
    emptySheet: 'Esta música ainda não tem cifra.',
    degreesNeedKey: 'Esta música não tem tom, então mostra acordes em vez de graus.',
    showLaterSheets: 'Ver as cifras a partir desta música',
    formatSongCount: (count) => (count === 1 ? '1 música' : `${count} músicas`),
    formatUpdated: (relativeTime) => `Atualizado ${relativeTime}`,
    formatSinger: (name) => `${name} canta`,
    formatSetlistKey: (key) => `Voltar ao tom do setlist (${key})`,
    formatPagesKey: (key) => `As páginas não mudam de tom: estão em ${key}.`,
    formatPageName: (pageNumber, title) => `Página ${pageNumber} de ${title}`,
    formatMissingSections: (names) => `Na ordem da cifra: o mapa cita ${names}, que não está mais nela.`,
  },
};
