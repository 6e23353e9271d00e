import { getDominantValue } from '../lists.ts';
import { groupRows, hasLyricWord, splitPhrases } from '../phrases.ts';
import type { PageText, PdfPage, Phrase } from '../types.ts';
import { buildWords, removeOverprints } from './build-words.ts';
import { composeAccents } from './compose-accents.ts';
import { DINGBAT, UNMAPPED_CHARACTER, decodeGlyphs } from './decode-glyphs.ts';
import { removeDiagrams } from './diagrams.ts';
import { hasGraphicContent, hasMusicGlyphs, hasUnmappedText } from './image-page.ts';
import { alignRaisedText } from './raised-text.ts';

// A dense page of three columns has about a third of each of these. They bound the time of one step.
export const MAX_GLYPHS_PER_PAGE = 20_000;
const MAX_WORDS_PER_PAGE = 4000;
const MAX_PHRASES_PER_PAGE = 1500;
const FOOTER_START_FRACTION = 0.85;
const SYMBOLS_PATTERN = new RegExp(`^[${DINGBAT}${UNMAPPED_CHARACTER}]+$`);

/** The footer is left out, because a licence in small print can be longer than a short song. */
function findBodyFontSize(phrases: readonly Phrase[], page: PdfPage): number {
  const lyrics = phrases.filter(
    (phrase) => phrase.y < FOOTER_START_FRACTION * page.height && hasLyricWord(phrase),
  );
  return getDominantValue(lyrics.length > 0 ? lyrics : phrases, (phrase) => phrase.fontSize) ?? 0;
}

/** Reduces the glyphs of `page` to phrases. It needs no other page, so it can run as each one is extracted. */
export function readPageText(page: PdfPage): PageText {
  const { glyphs: drawnGlyphs, ...properties } = page;
  const imagePage = { ...properties, phrases: [], bodyFontSize: 0, isImage: true };
  if (drawnGlyphs.length > MAX_GLYPHS_PER_PAGE || hasMusicGlyphs(drawnGlyphs)) return imagePage;
  const glyphs = decodeGlyphs(page);
  if (hasUnmappedText(glyphs)) return imagePage;

  const words = buildWords(composeAccents(removeOverprints(glyphs)));
  if (words.length > MAX_WORDS_PER_PAGE) return imagePage;
  const allPhrases = groupRows(alignRaisedText(words)).flatMap(splitPhrases);
  if (allPhrases.length > MAX_PHRASES_PER_PAGE || hasGraphicContent(page, allPhrases)) return imagePage;

  const phrases = removeDiagrams(allPhrases, page).flatMap((phrase) => {
    const textWords = phrase.words.filter((word) => !SYMBOLS_PATTERN.test(word.text));
    return textWords.length === phrase.words.length ? phrase : splitPhrases(textWords);
  });
  return { ...properties, phrases, bodyFontSize: findBodyFontSize(phrases, page), isImage: false };
}
