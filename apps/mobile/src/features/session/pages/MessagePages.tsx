import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import type { QueueSong } from '../../../data/session/queue-items.ts';
import type { SessionSource } from '../../../data/session/session-source.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { CleanUpButton } from './CleanUpButton.tsx';
import { usePageFrame } from './use-page-frame.ts';

function MessagePage({ children }: PropsWithChildren): ReactElement {
  const { padding } = usePageFrame();
  return <View style={[styles.page, padding]}>{children}</View>;
}

export function MissingSongPage({ item, source }: { item: QueueSong; source: SessionSource }): ReactElement {
  const translate = useTranslate();
  const reason = item.isRemoved ? 'removed' : 'unavailable';
  return (
    <MessagePage>
      <EmptyState
        icon={item.isRemoved ? FileX : CloudDownload}
        tone="neutral"
        title={translate(`session.${reason}.title`)}
        message={translate(`session.${reason}.message`)}
      >
        {item.isRemoved && source.kind === 'setlist' && (
          <CleanUpButton setlistId={source.id} itemId={item.id} />
        )}
      </EmptyState>
    </MessagePage>
  );
}

export function ReadErrorPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <MessagePage>
      <ErrorState onRetry={resetErrorBoundary} />
    </MessagePage>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
