const SECTION_NAMES = new Map(
  Object.entries({
    v: 'Verse',
    c: 'Chorus',
    p: 'Pre-Chorus',
    b: 'Bridge',
    t: 'Tag',
    i: 'Intro',
    e: 'Ending',
    o: 'Other',
    s: 'Solo',
    m: 'Middle',
  }),
);

/**
 * Expands a section code of OpenSong or OpenLyrics, since `[C]` and `[B]` would be read as chords.
 *
 * @example formatSectionLabel('V1') // '[Verse 1]'
 */
export function formatSectionLabel(code: string): string {
  const [, letter, number] = /^([a-z]) ?(\d+[a-z]?)?$/i.exec(code) ?? [];
  if (letter === undefined) return `[${code}]`;
  const name = SECTION_NAMES.get(letter.toLowerCase()) ?? `Part ${letter.toUpperCase()}`;
  return number ? `[${name} ${number}]` : `[${name}]`;
}
