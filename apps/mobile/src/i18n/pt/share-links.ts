import type { shareLinksMessages as englishMessages } from '../en/share-links.ts';

export const shareLinksMessages: typeof englishMessages = {
  'recovery.mutation.setShareLinkConsent': 'Sua escolha para links alterada',
};
