export const chordSheetMessages = {
  'chordSheet.chordsLabel': 'Chords: {chords}',
  'chordSheet.showDiagram': 'How to play {chord}',
  'chordSheet.previewRange':
    'Showing lines {firstLine, number} to {lastLine, number} of {lineCount, number}.',
  'chordSheet.verse': 'Verse',
  'chordSheet.chorus': 'Chorus',
  'chordSheet.bridge': 'Bridge',
  'chordSheet.repeatStart': 'Start of repeat',
  'chordSheet.repeatEnd': 'End of repeat',
  'chordSheet.tablature': 'Tablature',
};
