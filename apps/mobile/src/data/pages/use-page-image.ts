import { useEffect, useSyncExternalStore } from 'react';

import { pageFiles } from '../../database/sync-tables.ts';
import { readPageFile } from '../../sync/attachments/page-file-queries.ts';
import type { DownloadStatus } from '../../sync/attachments/page-queue.ts';
import { useAccount } from '../account/account-context.ts';
import { useDatabaseQuery } from '../use-database-query.ts';

export type PageImageState = { status: 'loading' | DownloadStatus } | { status: 'onPhone'; uri: string };

/** Returns the image `hash` of a page. While it is not on this phone, it is the next to be downloaded. */
export function usePageImage(hash: string): PageImageState {
  const account = useAccount();
  const { pageQueue } = account;
  useEffect(() => pageQueue.watchImage(hash), [pageQueue, hash]);
  const status = useSyncExternalStore(pageQueue.statusChanges.subscribe, () =>
    pageQueue.getDownloadStatus(hash),
  );
  const { data: uri } = useDatabaseQuery({
    key: ['pageUri', hash],
    tables: [pageFiles],
    read: async (executor) =>
      (await readPageFile(executor, hash)) ? account.pageFiles.directory.getUri(hash) : null,
  });
  if (uri === undefined) return { status: 'loading' };
  return uri === null ? { status } : { status: 'onPhone', uri };
}
