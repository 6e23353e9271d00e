import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import { useIsSongDeleted } from '../../data/songs/use-is-song-deleted.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

interface OpenedDraftBannerProps {
  openedDraft: OpenedDraft;
  onDiscard: () => void;
  style: StyleProp<ViewStyle>;
}

/** Says that the edited song has been deleted, or else that its draft was restored. */
export function OpenedDraftBanner({
  openedDraft,
  onDiscard,
  style,
}: OpenedDraftBannerProps): ReactElement | null {
  const translate = useTranslate();
  const isSongDeleted = useIsSongDeleted(openedDraft.draft);
  if (isSongDeleted) return <Banner message={translate('editor.songDeleted')} style={style} />;
  if (openedDraft.origin !== 'restored') return null;
  return (
    <Banner
      icon={FilePenLine}
      message={translate('editor.draft.restored')}
      action={{ label: translate('common.discard.confirm'), onPress: onDiscard }}
      style={style}
    />
  );
}
