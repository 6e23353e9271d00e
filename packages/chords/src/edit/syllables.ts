const VOWELS = String.raw`aeiouyà-æè-ïò-öù-ü\u0300-\u036f`;
const CONSONANT = '[b-df-hj-np-tv-xzçñ]';
/** Consonant pairs that start a syllable together in English or Portuguese. */
const ONSET = '(?:[bcfgp][lr]|[dtv]r|[clnpst]h)';
/** The vowels of a syllable, and what follows them up to the start of the next syllable of the word. */
const SYLLABLE_END_PATTERN = new RegExp(
  String.raw`[${VOWELS}]{1,8}[^${VOWELS}]{0,12}?(?=(?:${ONSET}|${CONSONANT})[${VOWELS}])`,
  'gi',
);

/**
 * Returns the index in `lyrics` at which each syllable starts. It approximates from the spelling, in any language.
 *
 * @example listSyllableStarts('Walking along') // [0, 3, 8, 9]
 */
export function listSyllableStarts(lyrics: string): number[] {
  return [...lyrics.matchAll(/\S+/g)].flatMap((word) => [
    word.index,
    ...[...word[0].matchAll(SYLLABLE_END_PATTERN)].map((end) => word.index + end.index + end[0].length),
  ]);
}
