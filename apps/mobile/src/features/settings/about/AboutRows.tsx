import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { useOpenPrivacyPolicy } from '../../../components/account/use-open-privacy-policy.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { LinkRow } from '../../../ui/lists/LinkRow.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';

function SupportRow({ email }: { email: string }): ReactElement {
  const translate = useTranslate();
  const { clipboard } = useServices();

  async function copyAddress(): Promise<void> {
    await clipboard.writeText(email);
    showToast(translate('about.support.copied'));
  }

  // `openURL` rejects on a phone that has no mail app.
  return (
    <ListRow
      title={translate('about.support')}
      subtitle={email}
      accessory={<Icon icon={Mail} size={20} color="textMuted" />}
      onPress={() => openURL(`mailto:${email}`).catch(copyAddress)}
    />
  );
}

/** The rows of a `RowGroup` in Settings. */
export function AboutRows(): ReactElement {
  const translate = useTranslate();
  const { supportEmail } = useServices().about;
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <>
      {supportEmail ? <SupportRow email={supportEmail} /> : null}
      {openPrivacyPolicy && (
        <ListRow
          title={translate('about.privacyPolicy.title')}
          accessory={<Icon icon={ExternalLink} size={20} color="textMuted" />}
          onPress={openPrivacyPolicy}
        />
      )}
      <LinkRow title={translate('about.licenses')} href="/settings/licenses" />
    </>
  );
}
