const MAX_LINE_COUNT = 2;
const MAX_LENGTH = 90;

/** Returns `notes` itself when it is short, and otherwise its first whole words with an ellipsis. */
export function getNotesPreview(notes: string): string {
  const firstLines = notes.split('\n', MAX_LINE_COUNT).join('\n');
  const characters = Array.from(firstLines);
  const preview =
    characters.length > MAX_LENGTH
      ? characters
          .slice(0, MAX_LENGTH)
          .join('')
          .replace(/\s\S*$/, '')
      : firstLines;
  return preview === notes ? notes : `${preview.trimEnd()}…`;
}
