import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import type { PickedFile } from '../../../services/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { buildImportReview, type ImportReview } from './import-review.ts';
import { readFiles, type ReadProgress } from './read-files.ts';

interface ImportReviewState {
  /** Undefined while the files are read, and after a database error. */
  review: ImportReview | undefined;
  isReading: boolean;
  progress: ReadProgress;
  rebuildReview: () => void;
}

/** Reads `files` and compares them with the library. Unmounting aborts the read. */
export function useImportReview(files: readonly PickedFile[]): ImportReviewState {
  const account = useAccount();
  const { imageEncoder, pdfReader } = useServices();
  const instanceId = useId();
  const [progress, setProgress] = useState<ReadProgress>({ fileName: '', songCount: 0, fraction: 0 });
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['importReview', instanceId],
    queryFn: async ({ signal }) =>
      buildImportReview(
        account,
        await readFiles(files, pdfReader, {
          signal,
          onProgress: setProgress,
          imageEncoder,
          storeImage: (image) => account.pageFiles.storeImage(image),
        }),
      ),
    gcTime: 0,
    // Setlist items refer to their songs by object identity, which structural sharing would break.
    structuralSharing: false,
  });
  return {
    review: isFetching || isError ? undefined : data,
    isReading: isFetching,
    progress,
    rebuildReview: () => void refetch(),
  };
}
