import { createContext, use } from 'react';
import type { AccountStore } from './account-store.ts';
import type { Account } from './account.ts';

export const AccountStoreContext = createContext<AccountStore | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccountStore(): AccountStore {
  const store = use(AccountStoreContext);
  if (!store) throw new Error('useAccountStore must be called inside AppShell');
  return store;
}

/** Returns the signed-in user's account. Every route in the `(app)` group has one. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called while a user is signed in');
  return account;
}
