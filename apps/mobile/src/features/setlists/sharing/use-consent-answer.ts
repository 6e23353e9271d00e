import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { showToast } from '../../../ui/feedback/toast.ts';

/** Returns a function that saves whether the band's links show the user's sheets, and says where to change that. */
export function useConsentAnswer(bandId: string): (allowsShareLinks: boolean) => Promise<void> {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  return async (allowsShareLinks) => {
    if (await commitMutations({ name: 'setShareLinkConsent', bandId, allowsShareLinks }))
      showToast(translate(allowsShareLinks ? 'shareLinks.consent.allowed' : 'shareLinks.consent.declined'));
  };
}
