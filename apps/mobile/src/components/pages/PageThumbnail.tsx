import { getRotatedSize, type SongPage } from '@setlist/protocol';
import type { ReactElement } from 'react';

import type { Size } from '../../services/images/image-size.ts';
import { fitSize } from './page-layout.ts';
import { PageFrame } from './PageFrame.tsx';
import { SongPageImage } from './SongPageImage.tsx';

interface PageThumbnailProps {
  page: SongPage;
  pageNumber: number;
  bounds: Size;
}

/** A stored page, fitted in `bounds`. */
export function PageThumbnail({ page, pageNumber, bounds }: PageThumbnailProps): ReactElement {
  return (
    <PageFrame bounds={bounds}>
      <SongPageImage page={page} pageNumber={pageNumber} size={fitSize(getRotatedSize(page), bounds)} />
    </PageFrame>
  );
}
