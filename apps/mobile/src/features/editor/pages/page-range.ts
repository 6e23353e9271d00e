export type PageRangeResult =
  { problem: null; pageIndexes: number[] } | { problem: 'outOfRange' | 'reversed' | 'tooMany' };

/** A longer PDF is taken for a book, of which the user adds a few pages. */
const MAX_SONG_PAGE_COUNT = 12;

/** Returns the index of the page number `text`, or undefined if the PDF has no such page. */
export function parsePageIndex(text: string, pageCount: number): number | undefined {
  const pageNumber = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : undefined;
}

export function getDefaultLastPageText(pageCount: number): string {
  return pageCount <= MAX_SONG_PAGE_COUNT ? String(pageCount) : '';
}

/** Reads two typed page numbers. An empty `lastText` means the first page alone. */
export function parsePageRange(
  firstText: string,
  lastText: string,
  { pageCount, maxCount }: { pageCount: number; maxCount: number },
): PageRangeResult {
  const firstIndex = parsePageIndex(firstText, pageCount);
  const lastIndex = parsePageIndex(lastText || firstText, pageCount);
  if (firstIndex === undefined || lastIndex === undefined) return { problem: 'outOfRange' };
  const length = lastIndex - firstIndex + 1;
  if (length < 1) return { problem: 'reversed' };
  if (length > maxCount) return { problem: 'tooMany' };
  return { problem: null, pageIndexes: Array.from({ length }, (_, offset) => firstIndex + offset) };
}
