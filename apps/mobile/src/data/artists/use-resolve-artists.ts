import { useServices } from '../../services/services-context.tsx';
import { useAccount } from '../account/account-context.ts';
import { resolveArtistNames, type OptionalName, type ResolvedArtists } from './resolve-artist-names.ts';

/** Returns `resolveArtistNames` for the signed-in user. */
export function useResolveArtists(): (names: readonly OptionalName[]) => Promise<ResolvedArtists> {
  const { database, userId } = useAccount();
  const { ids } = useServices();
  return (names) => database.read((executor) => resolveArtistNames(executor, userId, names, ids));
}
