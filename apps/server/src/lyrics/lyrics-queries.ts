import { foldText, type LyricsQuery } from '@setlist/protocol';
import { and, eq } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { lyrics } from '../database/schema.ts';

const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{M}\p{N}]/gu;

/** A name that is all punctuation, such as "!!!", keeps it. */
function foldName(name: string): string {
  const folded = foldText(name);
  return folded.replace(NON_ALPHANUMERIC_PATTERN, '') || folded;
}

/**
 * Returns the key under which a song is stored and found. It ignores case, accents, spaces and punctuation.
 *
 * @example buildLyricsKey({ artist: 'Trio Maré', title: "Gota d'Água" }) // { artistKey: 'triomare', titleKey: 'gotadagua' }
 */
export function buildLyricsKey({ artist, title }: LyricsQuery): { artistKey: string; titleKey: string } {
  return { artistKey: foldName(artist), titleKey: foldName(title) };
}

export async function findLyrics(executor: Executor, song: LyricsQuery): Promise<string | undefined> {
  const { artistKey, titleKey } = buildLyricsKey(song);
  const [row] = await executor
    .select()
    .from(lyrics)
    .where(and(eq(lyrics.artistKey, artistKey), eq(lyrics.titleKey, titleKey)));
  return row?.text;
}

export async function saveLyrics(executor: Executor, song: LyricsQuery, text: string): Promise<void> {
  await executor
    .insert(lyrics)
    .values({ ...buildLyricsKey(song), text })
    .onConflictDoUpdate({ target: [lyrics.artistKey, lyrics.titleKey], set: { text } });
}
