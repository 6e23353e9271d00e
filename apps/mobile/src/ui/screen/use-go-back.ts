import { useRouter, type Href } from 'expo-router';
import { use } from 'react';

import { PaneContext } from './pane.ts';

/** Returns a function that goes back, or to `fallbackHref` when there is no history, as after a deep link. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  const detailCount = use(PaneContext)?.detailCount ?? 0;
  return function goBack(): void {
    if (detailCount > 0) router.dismiss(detailCount + 1);
    else if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
