import path from 'node:path';

import { LIMITS, lyricsQuerySchema, type LyricsQuery } from '@setlist/protocol';

const NAME_SEPARATOR_PATTERN = /\s[-–—]\s/;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r\f])\p{Cc}/u;
const ENCODING_MESSAGE = 'not UTF-8 text; save it again as plain text with the encoding UTF-8';

/** Reads the artist and title from `Artist/Title.txt` or `Artist - Title.txt`. Throws for any other path. */
export function parseLyricsPath(relativePath: string): LyricsQuery {
  const { dir, name, ext } = path.parse(relativePath.normalize('NFC'));
  if (ext.toLowerCase() !== '.txt') throw new Error('the extension must be .txt');

  const parts = dir === '' ? name.split(NAME_SEPARATOR_PATTERN) : [...dir.split(path.sep), name];
  if (parts.length !== 2) {
    throw new Error('the path must be "Artist/Title.txt", or "Artist - Title.txt" with exactly one " - "');
  }
  const { data: song } = lyricsQuerySchema.safeParse({ artist: parts[0], title: parts[1] });
  if (!song) {
    throw new Error(
      `the artist must have 1 to ${LIMITS.artistNameLength} characters and the title 1 to ${LIMITS.songTitleLength}`,
    );
  }
  return song;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(ENCODING_MESSAGE, { cause: error });
  }
}

/** Returns the lyrics in `bytes` with LF line endings, composed accents and plain spaces, trimmed. */
export function parseLyricsText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (CONTROL_CHARACTER_PATTERN.test(text))
    throw new Error(`has control characters, so it is ${ENCODING_MESSAGE}`);

  const lines = text
    .normalize('NFC')
    .replaceAll('\u00a0', ' ')
    .split(/\r\n|\r|\n/);
  const lyrics = lines
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
  if (lyrics === '') throw new Error('the file has no text');
  if (lyrics.length > LIMITS.songBodyLength) {
    throw new Error(`${lyrics.length} characters exceed the limit of ${LIMITS.songBodyLength}`);
  }
  return lyrics;
}
