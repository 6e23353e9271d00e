import { Redirect, router, useGlobalSearchParams, usePathname, type UnknownOutputParams } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { getJoinBandHref, JOIN_BAND_PATH } from '../../navigation/invite-routes.ts';
import { useServices } from '../../services/services-context.tsx';
import { savePendingInvite, takePendingInvite } from './pending-invite.ts';

export interface PendingLink {
  pathname: string;
  params?: UnknownOutputParams;
}

type PendingLinkState = [link: PendingLink | undefined, setLink: (link: PendingLink | undefined) => void];

const PendingLinkContext = createContext<PendingLinkState | undefined>(undefined);

export function usePendingLink(): PendingLinkState {
  const state = use(PendingLinkContext);
  if (!state) throw new Error('usePendingLink must be called inside PendingLinkProvider');
  return state;
}

/**
 * Holds the link to open after a sign-in. It must outlive the navigators, which a sign-in resets.
 * An invite also outlives the process.
 */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { monitoring, secureStorage } = useServices();
  const [link, setLink] = useState<PendingLink>();

  function saveLink(nextLink: PendingLink | undefined): void {
    setLink(nextLink);
    const inviteCode = nextLink?.pathname === JOIN_BAND_PATH && nextLink.params?.code;
    if (!inviteCode) return;
    savePendingInvite(secureStorage, String(inviteCode), Date.now()).catch((error: unknown) =>
      monitoring.reportError(error),
    );
  }

  return <PendingLinkContext value={[link, saveLink]}>{children}</PendingLinkContext>;
}

/** Saves the current location as the pending link, and redirects to sign-in. */
export function SignInRedirect(): ReactElement {
  const [, setPendingLink] = usePendingLink();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const saveLocation = useEffectEvent(() => setPendingLink({ pathname, params }));
  // Only on mount, because the redirect changes the location.
  useEffect(() => saveLocation(), []);
  return <Redirect href="/sign-in" />;
}

/** Opens the link that was pending at mount, once. A link that is set later is for the next account. */
export function useOpenPendingLink(): void {
  const { monitoring, secureStorage } = useServices();
  const [pendingLink, setPendingLink] = usePendingLink();
  const pathname = usePathname();

  const openPendingLink = useEffectEvent(async () => {
    if (pendingLink) {
      setPendingLink(undefined);
      router.navigate(pendingLink);
    }
    const inviteCode = await takePendingInvite(secureStorage, Date.now());
    // Any other location was requested after the invite was saved, or is the invite itself.
    const isAtStart = (pendingLink?.pathname ?? pathname) === '/';
    if (inviteCode && isAtStart) router.navigate(getJoinBandHref(inviteCode));
  });
  useEffect(() => {
    openPendingLink().catch((error: unknown) => monitoring.reportError(error));
  }, [monitoring]);
}
