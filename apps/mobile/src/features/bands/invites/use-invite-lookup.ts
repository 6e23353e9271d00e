import type { Invite } from '@setlist/protocol';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../../../data/account/account-context.ts';
import { useBands } from '../../../data/bands/use-bands.ts';
import { useServices } from '../../../services/services-context.tsx';

export type InviteLookup =
  | { status: 'idle' | 'loading' }
  | { status: 'found'; invite: Invite }
  | { status: 'member'; invite: Invite; bandId: string }
  | { status: 'failed'; error: Error };

/** Finds the band of `inviteCode`. One of the user's own bands needs no request, which would count as an attempt. */
export function useInviteLookup(inviteCode: string | undefined): [InviteLookup, retry: () => void] {
  const { backend } = useServices();
  const { authToken } = useAccount();
  const { data: bands, isPending: areBandsPending } = useBands();
  const ownBand = bands?.find((band) => band.inviteCode === inviteCode);
  const query = useQuery({
    queryKey: ['invite', inviteCode],
    queryFn: inviteCode ? () => backend.queryInvite(authToken, inviteCode) : skipToken,
    enabled: !areBandsPending && !ownBand,
    gcTime: 0,
  });

  function getLookup(): InviteLookup {
    if (!inviteCode) return { status: 'idle' };
    if (ownBand) {
      const invite = { bandName: ownBand.name, memberCount: ownBand.members.length, isFull: false };
      return { status: 'member', invite, bandId: ownBand.id };
    }
    if (query.isPending || query.isFetching) return { status: 'loading' };
    return query.isError ? { status: 'failed', error: query.error } : { status: 'found', invite: query.data };
  }

  return [getLookup(), () => void query.refetch()];
}
