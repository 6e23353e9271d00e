import { useNavigateWithData } from '../account/use-navigate-with-data.ts';
import { getSetlistHref } from './setlist-routes.ts';
import { buildSetlistQuery } from './use-setlist.ts';

export function useOpenSetlist(): (setlistId: string) => Promise<void> {
  const navigateWithData = useNavigateWithData();
  return (setlistId) => navigateWithData(getSetlistHref(setlistId), [buildSetlistQuery(setlistId)]);
}
