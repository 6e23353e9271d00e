import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';

import { SetlistExportMenu } from '../../../components/export/SetlistExportMenu.tsx';
import { useLinkReader } from '../../../components/share-links/use-link-reader.ts';
import { useServerFeatures } from '../../../data/account/use-server-features.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { ShareLinkBottomSheet } from './ShareLinkBottomSheet.tsx';

interface SetlistShareMenuProps {
  setlist: SetlistDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** The setlist's exports, preceded by its share link if the server serves pages. */
export function SetlistShareMenu({ setlist, ...menuProps }: SetlistShareMenuProps): ReactElement {
  const translate = useTranslate();
  const { publicUrl } = useServerFeatures();
  const readLink = useLinkReader();
  const [isLinkOpen, setIsLinkOpen] = useState(false);
  const link = readLink(setlist);
  const linkAction: MenuAction = {
    icon: Link,
    label: translate('shareLinks.title'),
    description: link ? translate('shareLinks.until', { date: link.endLabel }) : translate('shareLinks.hint'),
    onPress: () => setIsLinkOpen(true),
  };
  return (
    <>
      <SetlistExportMenu
        {...menuProps}
        setlistId={setlist.id}
        leadingActions={publicUrl ? [linkAction] : []}
      />
      <ShareLinkBottomSheet
        setlist={setlist}
        link={link}
        isOpen={isLinkOpen}
        onClose={() => setIsLinkOpen(false)}
      />
    </>
  );
}
