import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import type { EncodedImage } from '../../services/images/image-encoder.ts';
import type { Size } from '../../services/images/image-size.ts';
import { encodeBase64 } from '../../services/pdf/base64.ts';
import type { PageRenderer } from '../../services/pdf/pdf-reader.ts';
import { fitSize } from './page-layout.ts';
import { PageFrame } from './PageFrame.tsx';
import { PagePlaceholder } from './PagePlaceholder.tsx';
import { Paper } from './Paper.tsx';

const A4_SIZE = { width: 210, height: 297 };
/** A page that is replaced sooner, by scrolling or typing, is not rendered. */
const RENDER_DELAY_MS = 100;

interface RenderedPage {
  document: PageRenderer;
  pageIndex: number;
  /** Null after a failure. */
  image: (Size & { uri: string }) | null;
}

function convertToDataUri({ bytes, width, height }: EncodedImage): RenderedPage['image'] {
  return { width, height, uri: `data:image/jpeg;base64,${encodeBase64(bytes)}` };
}

interface PdfPageThumbnailProps {
  /** Undefined while the file opens. */
  document: PageRenderer | undefined;
  pageIndex: number;
  bounds: Size;
}

/** A page of an open PDF, fitted in `bounds`. Nothing is stored. */
export function PdfPageThumbnail({ document, pageIndex, bounds }: PdfPageThumbnailProps): ReactElement {
  const translate = useTranslate();
  const [renderedPage, setRenderedPage] = useState<RenderedPage>();
  const width = PixelRatio.getPixelSizeForLayoutSize(bounds.width);

  useEffect(() => {
    if (!document) return undefined;
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const image = await document.renderPage(pageIndex, { width }).then(convertToDataUri, () => null);
      if (isCurrent) setRenderedPage({ document, pageIndex, image });
    }, RENDER_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [document, pageIndex, width]);

  const isRendered = renderedPage?.document === document && renderedPage?.pageIndex === pageIndex;
  const image = isRendered ? renderedPage.image : undefined;
  const frame = {
    size: fitSize(image ?? A4_SIZE, bounds),
    label: translate('pages.page', { pageNumber: pageIndex + 1 }),
  };
  return (
    <PageFrame bounds={bounds}>
      {image ? (
        <Paper
          {...frame}
          uri={image.uri}
          onError={() => setRenderedPage((page) => page && { ...page, image: null })}
        />
      ) : (
        <PagePlaceholder {...frame} reason={image === null ? 'damaged' : undefined} />
      )}
    </PageFrame>
  );
}
