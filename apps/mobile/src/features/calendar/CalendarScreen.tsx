import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { describeAuthError, hasErrorCode } from '../../components/account/auth-errors.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { ActiveFeed } from './ActiveFeed.tsx';
import { FeedErrorBanner } from './FeedErrorBanner.tsx';
import { useCalendarFeed, type FeedChange } from './use-calendar-feed.ts';

function LoadErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const translate = useTranslate();
  if (hasErrorCode(error, 'unauthorized')) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('auth.expired.title')}
        message={translate('calendar.error.unauthorized')}
      >
        <Button label={translate('auth.code.submit')} onPress={() => router.navigate('/sign-in-again')} />
      </EmptyState>
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        tone="neutral"
        icon={CloudOff}
        title={translate('calendar.offline.title')}
        message={translate('calendar.error.offline')}
      >
        <Button icon={RotateCw} label={translate('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <ErrorState
      title={translate('calendar.error.title')}
      message={describeAuthError(error, translate)}
      onRetry={onRetry}
    />
  );
}

function InactiveFeed({ change }: { change: FeedChange }): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon={CalendarDays}
      title={translate('calendar.off.title')}
      message={translate('calendar.off.message')}
    >
      <Button
        label={translate('calendar.turnOn')}
        isLoading={change.isPending}
        onPress={() => change.mutate('create')}
      />
    </EmptyState>
  );
}

export function CalendarScreen(): ReactElement {
  const translate = useTranslate();
  const { query, change } = useCalendarFeed();
  const url = query.data?.url;

  function renderContent(): ReactElement {
    if (url) return <ActiveFeed url={url} change={change} />;
    if (query.data) return <InactiveFeed change={change} />;
    if (query.error && !query.isFetching)
      return <LoadErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <LoadingState />;
  }

  return (
    <Screen
      isScrollable={Boolean(url)}
      header={<StackHeader fallbackHref="/settings" title={url ? undefined : translate('calendar.title')} />}
      footer={change.error && <FeedErrorBanner error={change.error} />}
    >
      {renderContent()}
    </Screen>
  );
}
