import { countPages } from '@setlist/song-formats';
import type { ReactElement } from 'react';

import { PageThumbnail } from '../../../../components/pages/PageThumbnail.tsx';
import { PdfPageThumbnail } from '../../../../components/pages/PdfPageThumbnail.tsx';
import type { Size } from '../../../../services/images/image-size.ts';
import type { SongCandidate } from '../import-review.ts';
import type { PdfPreviewer } from './pdf-previewer.ts';

export function countOriginalPages({ song, origin: { pdf } }: SongCandidate): number {
  return pdf ? countPages(pdf.pageRange) : (song.pages?.length ?? 0);
}

interface OriginalPageProps {
  candidate: SongCandidate;
  /** From 0 to `countOriginalPages(candidate)`, exclusive. */
  index: number;
  bounds: Size;
  previewer: PdfPreviewer;
}

/** A page of `candidate`, from the page store if it is there, and else from its PDF. */
export function OriginalPage({
  candidate,
  index,
  bounds,
  previewer,
}: OriginalPageProps): ReactElement | null {
  const storedPage = candidate.song.pages?.[index];
  const { pdf } = candidate.origin;
  if (storedPage) return <PageThumbnail page={storedPage} pageNumber={index + 1} bounds={bounds} />;
  if (!pdf) return null;
  return (
    <PdfPageThumbnail
      document={previewer.getRenderer(pdf.file)}
      pageIndex={pdf.pageRange.firstIndex + index}
      bounds={bounds}
    />
  );
}
