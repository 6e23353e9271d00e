import { buildSetlistQuery } from '../data/setlists/use-setlist.ts';
import { getSetlistHref } from './routes.ts';
import { useNavigateWithData } from './use-navigate-with-data.ts';

export function useOpenSetlist(): (setlistId: string) => Promise<void> {
  const navigateWithData = useNavigateWithData();
  return (setlistId) => navigateWithData(getSetlistHref(setlistId), [buildSetlistQuery(setlistId)]);
}
