import { compact } from 'es-toolkit/array/compact';

import type { Translate } from '../../../../i18n/use-translate.ts';
import { joinLabels } from '../../../../ui/join-labels.ts';
import type { ImportCandidate, SongCandidate } from '../import-review.ts';
import { countOriginalPages } from './OriginalPage.tsx';

/** Returns the artist, the page of a songbook, and the number of pages that are kept. */
export function formatCandidateSubtitle(candidate: SongCandidate, translate: Translate): string {
  const { song, origin, content } = candidate;
  const bookName = origin.fileName.replace(/^.*\/|\.pdf$/gi, '');
  const isInBook = origin.pdf?.isWholeFile === false && song.body !== '';
  const pageNumber = (origin.pdf?.pageRange.firstIndex ?? 0) + 1;
  return joinLabels(
    song.artistName,
    isInBook ? translate('import.review.bookPage', { bookName, pageNumber }) : undefined,
    content === 'text' ? undefined : translate('pages.count', { count: countOriginalPages(candidate) }),
  );
}

export function describeDoubt({ doubt, origin }: SongCandidate, translate: Translate): string | undefined {
  return doubt && translate(`import.review.doubt.${doubt}`, { count: origin.unrecognizedChordCount });
}

/** Returns the sentences above the new `candidates`. Changing key is mentioned only if some of them cannot. */
export function summarizeSongs(
  candidates: readonly ImportCandidate[],
  repeatedSongCount: number,
  translate: Translate,
): string {
  const songs = candidates.filter((candidate) => candidate.kind === 'song');
  const pagesCount = songs.filter(({ content }) => content === 'pages').length;
  const describeCount = (name: 'text' | 'pages' | 'repeated', count: number): string | false =>
    count > 0 && translate(`import.review.summary.${name}`, { count });
  return compact([
    pagesCount > 0
      ? describeCount('text', songs.length - pagesCount)
      : translate('import.review.summary.unsaved'),
    describeCount('pages', pagesCount),
    describeCount('repeated', repeatedSongCount),
  ]).join(' ');
}
