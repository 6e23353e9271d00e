import { Redirect, router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

type PendingLinkState = [href: Href | undefined, setHref: (href: Href | undefined) => void];

const PendingLinkContext = createContext<PendingLinkState | undefined>(undefined);

export function usePendingLink(): PendingLinkState {
  const state = use(PendingLinkContext);
  if (!state) throw new Error('usePendingLink must be called inside PendingLinkProvider');
  return state;
}

/** Holds the link that a signed-out user opened. It must outlive the navigators, which a sign-in resets. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<Href>();
  return <PendingLinkContext value={state}>{children}</PendingLinkContext>;
}

/** Saves the current location as the pending link, and redirects to sign-in. */
export function SignInRedirect(): ReactElement {
  const [, setPendingHref] = usePendingLink();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  // Captured on mount, because the redirect changes the location.
  const [requestedHref] = useState({ pathname, params });
  useEffect(() => setPendingHref(requestedHref), [requestedHref, setPendingHref]);
  return <Redirect href="/sign-in" />;
}

/** Opens the link that was pending at mount, once. A link that is set later is for the next account. */
export function useOpenPendingLink(): void {
  const [pendingHref, setPendingHref] = usePendingLink();
  const openPendingLink = useEffectEvent(() => {
    if (!pendingHref) return;
    setPendingHref(undefined);
    router.navigate(pendingHref);
  });
  useEffect(() => openPendingLink(), []);
}
