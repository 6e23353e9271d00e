import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { buildImportReview, type ImportReview } from './import-review.ts';
import { readFiles, type ReadProgress } from './read-files.ts';
import type { SongEdit, SongEdits } from './song-edits.ts';

/** Setlist items refer to their songs by object identity, which structural sharing would break. */
const QUERY_OPTIONS = { gcTime: 0, structuralSharing: false };

interface ImportReviewState {
  /** Undefined while the files are read, and after a database error. */
  review: ImportReview | undefined;
  isReading: boolean;
  /** True from an edit until `review` includes it. */
  isOutdated: boolean;
  progress: ReadProgress;
  editSong: (key: string, edit: SongEdit) => void;
  rebuildReview: () => void;
}

/** Reads `files` once, and compares them with the library again after each edit. Unmounting aborts the read. */
export function useImportReview(files: readonly PickedFile[]): ImportReviewState {
  const account = useAccount();
  const { imageEncoder, pdfReader } = useServices();
  const instanceId = useId();
  const [progress, setProgress] = useState<ReadProgress>({ fileName: '', songCount: 0, fraction: 0 });
  const [edits, setEdits] = useState<SongEdits>({});
  const reading = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['importFiles', instanceId],
    queryFn: ({ signal }) =>
      readFiles(files, pdfReader, {
        signal,
        onProgress: setProgress,
        imageEncoder,
        storeImage: (image) => account.pageFiles.storeImage(image),
      }),
  });
  const contents = reading.data;
  const comparison = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['importReview', instanceId, edits],
    queryFn: contents ? () => buildImportReview(account, contents, edits) : skipToken,
    placeholderData: keepPreviousData,
  });
  const isReading = reading.isFetching || (comparison.isFetching && !comparison.isPlaceholderData);
  return {
    review: isReading || comparison.isError ? undefined : comparison.data,
    isReading,
    isOutdated: comparison.isPlaceholderData,
    progress,
    editSong: (key, edit) => setEdits((current) => ({ ...current, [key]: { ...current[key], ...edit } })),
    rebuildReview: () => void (contents ? comparison : reading).refetch(),
  };
}
