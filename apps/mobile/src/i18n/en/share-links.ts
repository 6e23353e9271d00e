export const shareLinksMessages = {
  'recovery.mutation.setShareLinkConsent': 'Your choice for share links changed',
};
