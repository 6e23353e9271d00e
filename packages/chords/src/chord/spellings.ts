export type ChordQuality = 'maj' | 'm' | 'dim' | 'aug' | 'sus2' | 'sus4' | '5';

/** Every value of `Chord.extensions`, in the order in which a chord lists them. */
export const CHORD_EXTENSIONS = [
  '6',
  '7',
  'maj7',
  '7+',
  'b5',
  '#5',
  'b9',
  '9',
  'add9',
  '#9',
  '11',
  'add11',
  '#11',
  'b13',
  '13',
  'add13',
  'alt',
  'no3',
  'no5',
] as const;

export type ChordExtension = (typeof CHORD_EXTENSIONS)[number];

export interface SuffixPart {
  spellings: readonly string[];
  quality?: ChordQuality;
  extensions?: readonly ChordExtension[];
}

/**
 * The parts of a chord suffix. A suffix is any sequence of them, joined directly or by slashes, commas and
 * parentheses, and the longest spelling wins. To accept a new spelling, add a row.
 */
export const SUFFIX_PARTS: readonly SuffixPart[] = [
  { spellings: ['M', 'maj', 'Maj', 'MAJ', 'major'], quality: 'maj' },
  { spellings: ['m', 'min', 'Min', 'minor', '-', '−'], quality: 'm' },
  { spellings: ['dim', 'Dim', 'º', '°', '˚', '0'], quality: 'dim' },
  { spellings: ['aug', 'Aug', 'aum', '+'], quality: 'aug' },
  { spellings: ['sus2', 'Sus2', '2'], quality: 'sus2' },
  { spellings: ['sus4', 'Sus4', 'SUS4', 'sus', 'Sus', '4', '4M', '4J'], quality: 'sus4' },
  { spellings: ['5', '5M', '5J'], quality: '5' },

  // Without a digit, `mi`, `ma` and `o` would make chords of the words Ami, Ama and Do.
  { spellings: ['mi6'], quality: 'm', extensions: ['6'] },
  { spellings: ['mi7'], quality: 'm', extensions: ['7'] },
  { spellings: ['mi9'], quality: 'm', extensions: ['9'] },
  { spellings: ['o7'], quality: 'dim', extensions: ['7'] },
  { spellings: ['ø', 'Ø', 'ø7', 'Ø7'], quality: 'm', extensions: ['7', 'b5'] },

  { spellings: ['6', '6M', 'add6'], extensions: ['6'] },
  { spellings: ['7', '7-', '7b', 'b7', 'dom7', 'add7', '#13', '13+'], extensions: ['7'] },
  { spellings: ['7+'], extensions: ['7+'] },
  { spellings: ['7M', 'M7', 'maj7', 'Maj7', 'MAJ7', 'ma7', '7maj', 'j7', '#7'], extensions: ['maj7'] },
  { spellings: ['Δ', '∆', '△', 'Δ7', '∆7', '△7', '^7'], extensions: ['maj7'] },
  { spellings: ['M9', 'maj9', 'Maj9', 'ma9', '^9'], extensions: ['maj7', '9'] },
  { spellings: ['M11', 'maj11', 'Maj11'], extensions: ['maj7', '11'] },
  { spellings: ['M13', 'maj13', 'Maj13'], extensions: ['maj7', '13'] },

  { spellings: ['9', '9M'], extensions: ['9'] },
  { spellings: ['11'], extensions: ['11'] },
  { spellings: ['13', '13M'], extensions: ['13'] },
  { spellings: ['add9', 'Add9', 'ADD9', '9add', 'add2', '+2'], extensions: ['add9'] },
  { spellings: ['add11', 'Add11', '11add', 'add4'], extensions: ['add11'] },
  { spellings: ['add13'], extensions: ['add13'] },

  { spellings: ['b5', '-5', '5b', '5-', 'dim5', '5dim'], extensions: ['b5'] },
  { spellings: ['#5', '+5', '5#', '5+', 'aug5', '5aum'], extensions: ['#5'] },
  { spellings: ['b9', '-9', '9b', '9-', 'b2', '2-', 'addb9', 'addb2'], extensions: ['b9'] },
  { spellings: ['#9', '+9', '9#', '9+', '2+', 'b3', '3b', 'b10', 'add#9'], extensions: ['#9'] },
  { spellings: ['#11', '+11', '11#', '11+', 'add#11'], extensions: ['#11'] },
  { spellings: ['#4', '+4', '4#', '4+', 'add#4'], extensions: ['#11'] },
  { spellings: ['b13', '-13', '13b', '13-', 'addb13'], extensions: ['b13'] },
  { spellings: ['b6', '6b', '6-', 'addb6'], extensions: ['b13'] },
  { spellings: ['alt'], extensions: ['alt'] },
  { spellings: ['no3', 'no3rd', 'omit3'], extensions: ['no3'] },
  { spellings: ['no5', 'no5th', 'omit5'], extensions: ['no5'] },

  // Marks for another voicing or a position on the neck, which change no tone.
  { spellings: ['*', '**', '***', "'", '"', '’'] },
  { spellings: ['(I)', '(II)', '(III)', '(IV)', '(V)', '(VI)', '(VII)', '(VIII)', '(IX)'] },
];
