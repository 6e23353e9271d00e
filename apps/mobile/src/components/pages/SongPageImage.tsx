import type { SongPage } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import { usePageImage } from '../../data/pages/use-page-image.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { Size } from '../../services/images/image-size.ts';
import { PagePlaceholder } from './PagePlaceholder.tsx';
import { Paper, type PaperOptions } from './Paper.tsx';

const PLACEHOLDER_REASONS = {
  loading: undefined,
  waiting: 'downloading',
  missing: 'notUploaded',
  offline: 'offline',
} as const;

interface SongPageImageProps extends PaperOptions {
  page: SongPage;
  pageNumber: number;
  /** The size on screen, after the page's rotation. */
  size: Size;
}

/** Shows a song's page, or the reason why its image is not on this phone. */
export function SongPageImage({ page, pageNumber, size, ...paperOptions }: SongPageImageProps): ReactElement {
  const translate = useTranslate();
  const image = usePageImage(page.hash);
  const [damagedHash, setDamagedHash] = useState<string>();
  const frame = { size, label: translate('pages.page', { pageNumber }) };

  if (damagedHash === page.hash) return <PagePlaceholder {...frame} reason="damaged" />;
  if (image.status !== 'onPhone')
    return <PagePlaceholder {...frame} reason={PLACEHOLDER_REASONS[image.status]} />;
  return (
    <Paper
      {...frame}
      {...paperOptions}
      uri={image.uri}
      rotation={page.rotation}
      onError={() => setDamagedHash(page.hash)}
    />
  );
}
