import type { chordSheetMessages as englishMessages } from '../en/chord-sheet.ts';

export const chordSheetMessages: typeof englishMessages = {
  'chordSheet.chordsLabel': 'Acordes: {chords}',
  'chordSheet.editChords': 'Editar estes acordes',
  'chordSheet.showDiagram': 'Como tocar {chord}',
  'chordSheet.previewRange':
    'Mostrando as linhas {firstLine, number} a {lastLine, number} de {lineCount, number}.',
  'chordSheet.verse': 'Estrofe',
  'chordSheet.chorus': 'Refrão',
  'chordSheet.bridge': 'Ponte',
  'chordSheet.directive.title': 'Título',
  'chordSheet.directive.subtitle': 'Subtítulo',
  'chordSheet.directive.artist': 'Artista',
  'chordSheet.directive.composer': 'Compositor',
  'chordSheet.directive.lyricist': 'Letrista',
  'chordSheet.directive.arranger': 'Arranjador',
  'chordSheet.directive.album': 'Álbum',
  'chordSheet.directive.year': 'Ano',
  'chordSheet.directive.key': 'Tom',
  'chordSheet.directive.time': 'Compasso',
  'chordSheet.directive.tempo': 'Andamento',
  'chordSheet.directive.duration': 'Duração',
  'chordSheet.directive.capo': 'Capotraste',
  'chordSheet.repeatStart': 'Início da repetição',
  'chordSheet.repeatEnd': 'Fim da repetição',
  'chordSheet.tablature': 'Tablatura',
};
