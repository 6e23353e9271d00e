// Ranges for character classes. They are several times faster than `\p{L}` in an engine that interprets patterns.

/** Latin letters, combining accents, and the letters of other scripts. */
export const LETTERS = String.raw`A-Za-zÀ-ÖØ-öø-\u02af\u0300-\u1fff\u3040-\ud7ff`;
export const ZERO_WIDTH_SPACES = String.raw`\u200b-\u200f\u2060`;
export const BLANKS = String.raw`\s${ZERO_WIDTH_SPACES}`;
