import { useRouter, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when there is no history, as after a deep link. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
