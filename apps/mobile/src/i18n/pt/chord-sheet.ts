import type { chordSheetMessages as englishMessages } from '../en/chord-sheet.ts';

export const chordSheetMessages: typeof englishMessages = {
  'chordSheet.chordsLabel': 'Acordes: {chords}',
  'chordSheet.showDiagram': 'Como tocar {chord}',
  'chordSheet.previewRange':
    'Mostrando as linhas {firstLine, number} a {lastLine, number} de {lineCount, number}.',
  'chordSheet.verse': 'Estrofe',
  'chordSheet.chorus': 'Refrão',
  'chordSheet.bridge': 'Ponte',
  'chordSheet.repeatStart': 'Início da repetição',
  'chordSheet.repeatEnd': 'Fim da repetição',
  'chordSheet.tablature': 'Tablatura',
};
