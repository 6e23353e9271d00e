/** Pictographs and dingbats, without the note and the accidentals that a key or a tempo can have. */
const EMOJI =
  '(?:\\d\\ufe0f?\\u20e3|[\\u{1f000}-\\u{1faff}\\u231a-\\u23ff\\u25a0-\\u2668\\u266a-\\u266c\\u2670-\\u27bf\\u2b50]|\\ufe0f|\\u200d)';
export const EMOJI_PATTERN = new RegExp(`${EMOJI}+`, 'gu');
const EDGE_EMOJI_PATTERN = new RegExp(`^(?:${EMOJI} *)+|(?: ?${EMOJI})+$`, 'gu');
const MAX_DECORATED_LENGTH = 500;
const BOLD_PATTERN = /^(\*\*?)(?!\*+$)(.+)\1$/;
const ITALIC_PATTERN = /^_(?!_+$)(.+)_$/;

export interface UndecoratedText {
  text: string;
  decoration: 'bold' | 'italic' | 'emoji' | undefined;
}

function removeEmoji(text: string): string {
  return text.replace(EDGE_EMOJI_PATTERN, '').trim();
}

/** Returns `line` without the emoji at its ends and the WhatsApp or Markdown emphasis around it. */
export function removeDecoration(line: string): UndecoratedText {
  const trimmedLine = line.trim();
  if (trimmedLine.length > MAX_DECORATED_LENGTH) return { text: trimmedLine, decoration: undefined };
  const text = removeEmoji(trimmedLine);
  const boldText = BOLD_PATTERN.exec(text)?.[2];
  const italicText = ITALIC_PATTERN.exec(boldText ?? text)?.[1];
  if (boldText !== undefined)
    return { text: italicText ?? (removeEmoji(boldText) || boldText), decoration: 'bold' };
  if (italicText !== undefined) return { text: italicText, decoration: 'italic' };
  return { text, decoration: text === trimmedLine ? undefined : 'emoji' };
}
