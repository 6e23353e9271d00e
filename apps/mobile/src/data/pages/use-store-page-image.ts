import type { SongPage } from '@setlist/protocol';

import type { PageImage } from '../../sync/attachments/page-files.ts';
import { useAccount } from '../account/account-context.ts';
import { useDatabaseAction } from '../use-database-action.ts';

/** Returns an action that stores an image on the phone. It resolves with its page, or undefined after a failed write. */
export function useStorePageImage(): (image: PageImage) => Promise<SongPage | undefined> {
  const { pageFiles } = useAccount();
  return useDatabaseAction<[PageImage], SongPage | undefined>(
    (image) => pageFiles.storeImage(image),
    undefined,
  );
}
