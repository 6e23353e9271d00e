import type { SongPage } from '@setlist/protocol';
import { ImportError, type Progress } from '@setlist/song-formats';
import { useEffect, useRef, useState } from 'react';

import { describeImportError } from '../../../components/import/describe-import-error.ts';
import { useStorePageImage } from '../../../data/pages/use-store-page-image.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { EncodedImage } from '../../../services/images/image-encoder.ts';
import { showErrorToast } from '../../../ui/feedback/toast.ts';

type EncodePage = () => Promise<EncodedImage>;

export interface PageAdder {
  /** Set while pages are being added. */
  progress: Progress | undefined;
  /** Encodes and stores one page at a time. A page that fails is reported, and the others are still added. */
  addPages: (encoders: EncodePage[]) => Promise<void>;
  /** Keeps the pages that were already added. */
  cancelAdding: () => void;
}

export function useAddPages(onPageStored: (page: SongPage) => void): PageAdder {
  const translate = useTranslate();
  const storePageImage = useStorePageImage();
  const [progress, setProgress] = useState<Progress>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelAdding(): void {
    controllerRef.current?.abort();
    setProgress(undefined);
  }

  function reportFailure(error: unknown): void {
    showErrorToast(
      describeImportError(error, translate),
      error instanceof ImportError ? error.fileName : undefined,
    );
  }

  async function addPages(encoders: EncodePage[]): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    for (const [completedCount, encodePage] of encoders.entries()) {
      setProgress({ completedCount, totalCount: encoders.length });
      const image = await encodePage().catch((error: unknown) =>
        signal.aborted ? undefined : reportFailure(error),
      );
      const page = image && (await storePageImage(image));
      if (signal.aborted) return;
      if (page) onPageStored(page);
    }
    setProgress(undefined);
  }

  return { progress, addPages, cancelAdding };
}
