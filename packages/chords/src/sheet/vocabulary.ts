import type { SectionType } from '../types.ts';

// Except for the chord symbols, entries are in lower case and without accents, as `foldText` returns them.

/** The words that name a section. A label has the type of the first row that holds one of its words. */
export const SECTION_WORDS: readonly { type: SectionType; words: readonly string[] }[] = [
  { type: 'tablature', words: ['tab', 'tabs', 'tablatura', 'tablature'] },
  { type: 'preChorus', words: ['pre', 'prechorus', 'prerefrao'] },
  { type: 'other', words: ['post', 'pos', 'postchorus'] },
  { type: 'intro', words: ['intro', 'introducao', 'introduction', 'introd', 'intr', 'int', 'abertura'] },
  {
    type: 'instrumental',
    words: ['solo', 'instrumental', 'interlude', 'interludio', 'inter', 'riff', 'break'],
  },
  { type: 'instrumental', words: ['passagem', 'dedilhado', 'turnaround', 'vamp', 'link', 'base', 'inst'] },
  { type: 'chorus', words: ['chorus', 'refrao', 'refrain', 'coro', 'estribilho', 'estribillo', 'ref'] },
  { type: 'bridge', words: ['bridge', 'ponte', 'puente'] },
  { type: 'verse', words: ['verse', 'verso', 'estrofe', 'parte', 'part', 'stanza'] },
  { type: 'outro', words: ['outro', 'ending', 'end', 'coda', 'final', 'fim', 'finalizacao', 'tag'] },
];

/** The words that may accompany a section word in a label without brackets: `Primeira Parte`, `Guitar solo`. */
export const SECTION_QUALIFIERS = new Set([
  ...['primeira', 'primeiro', 'segunda', 'segundo', 'terceira', 'terceiro', 'quarta', 'quarto', 'quinta'],
  ...['ultimo', 'ultima', 'repete', 'violao', 'guitarra', 'teclado', 'baixo', 'gaita', 'vezes', 'bis'],
  ...['first', 'second', 'third', 'fourth', 'last', 'repeat', 'guitar', 'piano', 'bass', 'sax', 'main'],
  ...['st', 'nd', 'rd', 'th', 'x', 'i', 'ii', 'iii', 'iv'],
]);

/** Playing instructions that authors put beside chords without parentheses: `G  Riff 1`, `C D 2 vezes`. */
export const INSTRUCTION_WORDS = new Set([
  ...SECTION_WORDS.flatMap((row) => row.words),
  ...['frase', 'pausa', 'vez', 'vezes', 'bis', 'repete', 'repetir', 'batida', 'virada', 'arpejo', 'breque'],
  ...['hold', 'stop', 'pause', 'rest', 'fill', 'lick', 'times', 'twice', 'repeat', 'mute', 'muted', 'strum'],
  ...['fade', 'tacet', 'rit', 'barre', 'slide'],
]);

/** Section words that are also sung alone on a line: `Outro` is Portuguese for "another". */
export const AMBIGUOUS_SECTION_WORDS = new Set([
  ...['outro', 'final', 'fim', 'ponte', 'solo', 'base', 'parte', 'passagem', 'verso', 'coro', 'abertura'],
  ...['end', 'ending', 'break', 'part'],
]);

/** Words beside which a capital letter is a name and not a chord: `part B`, `drop D`, `G string`. */
export const LETTERED_WORDS = new Set([
  ...['parte', 'secao', 'verso', 'refrao', 'letra', 'corda', 'lado', 'plano', 'grupo', 'coro'],
  ...['part', 'section', 'verse', 'chorus', 'letter', 'string', 'side', 'plan', 'group', 'drop', 'open'],
]);

/** Labels whose value is a key: `Tom: G`. */
export const KEY_WORDS = ['tom', 'tonalidade', 'tono', 'key'];

/** Labels whose value is a key or a fret, unless it is a progression: `Tom: G`, but `Sobe o tom: D A Bm G`. */
export const SETTING_WORDS = new Set([...KEY_WORDS, 'capo', 'capotraste']);

/** Labels whose value is a name. */
export const NAME_WORDS = new Set(['titulo', 'artista', 'title', 'artist']);

/** Chord symbols that are also words of Portuguese or English lyrics. */
export const AMBIGUOUS_SYMBOLS = new Set(['A', 'E', 'Em', 'EM', 'Am', 'AM']);

/** Those of `AMBIGUOUS_SYMBOLS` that any word may follow. `Am` starts only `Am I`. */
export const ARTICLES = new Set(['A', 'E', 'Em', 'EM']);
