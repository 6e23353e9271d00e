import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  useHasCompletedFirstSync,
  useHasUnreadableDocuments,
  useSyncStatus,
} from '../../data/sync/use-sync-status.ts';
import { useUnsentCounts } from '../../data/sync/use-unsent-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { Action } from '../../ui/action.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { useHasStatusStrip } from '../../ui/screen/pane.ts';
import { getSyncNotice } from './sync-notice.ts';

const NOTICE_ICONS = {
  offline: CloudOff,
  offlineWithChanges: CloudOff,
  server: CloudAlert,
  storage: TriangleAlert,
  internal: TriangleAlert,
  deferred: CloudAlert,
  outdated: CircleArrowUp,
  unreadable: CircleArrowUp,
  unauthorized: KeyRound,
  downloading: CloudDownload,
  sending: CloudUpload,
};

/** A banner for a failing or long sync. Renders nothing otherwise. */
export function SyncIndicator({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const translate = useTranslate();
  const status = useSyncStatus();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const { mutationCount } = useUnsentCounts();
  const hasUnreadableDocuments = useHasUnreadableDocuments();
  const notice = getSyncNotice(status, mutationCount, hasUnreadableDocuments);
  const hasStatusStrip = useHasStatusStrip();
  if (!notice || hasStatusStrip) return null;

  function getAction(): Action | undefined {
    if (notice === 'unauthorized') {
      return { label: translate('auth.code.submit'), onPress: () => router.navigate('/sign-in-again') };
    }
    if (mutationCount === 0) return undefined;
    return {
      label: translate('recovery.sync.view'),
      onPress: () => router.navigate('/settings/unsent-edits'),
    };
  }

  const messageName = notice === 'offline' && !hasCompletedFirstSync ? 'downloadPaused' : notice;
  const fraction = status.download ? status.download.downloadedCount / status.download.totalCount : 0;
  return (
    <Banner
      icon={NOTICE_ICONS[notice]}
      tone={notice === 'storage' ? 'danger' : 'neutral'}
      message={translate(`recovery.sync.${messageName}`, { count: mutationCount, fraction })}
      action={getAction()}
      isCompact
      style={style}
    />
  );
}
