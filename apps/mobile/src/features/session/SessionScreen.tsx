import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstSyncState } from '../../components/sync/FirstSyncState.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import type { SessionSource } from '../../data/session/session-source.ts';
import type { SourceContent } from '../../data/session/source-queries.ts';
import { useSourceContent } from '../../data/session/use-source-content.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useLocalValue } from '../../data/use-local-value.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSessionSource, type SessionParams } from '../../navigation/session-route.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingScreen } from '../../ui/feedback/LoadingScreen.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { StageTheme } from '../../ui/StageTheme.tsx';
import { STAGE_THEME } from '../../ui/theme.ts';
import { getItemPosition } from './queue/queue-state.ts';
import { RESUME_POINT, type ResumePoint } from './resume/resume-point.ts';
import { SESSION_SETTINGS } from './session-settings.ts';
import { Stage } from './Stage.tsx';
import type { SessionStart } from './state/stage-state.ts';

const FALLBACK_HREFS: Record<SessionSource['kind'], Href> = {
  setlist: '/setlists',
  rehearsal: '/bands',
  song: '/',
};

function getSessionStart(
  content: SourceContent,
  params: SessionParams,
  resumePoint: ResumePoint | null,
): SessionStart {
  if (params.startMode === 'resume' && resumePoint?.source.id === content.source.id) return resumePoint;
  const startItem = content.items.find(({ id }) => id === params.itemId);
  const isFollower = params.startMode === 'follow' && content.target !== null;
  return {
    position: startItem && getItemPosition(startItem),
    role: { kind: isFollower ? 'follower' : 'solo' },
  };
}

/** Returns `content` if it has a song, and otherwise `fallback`. */
function selectPlayableContent(
  fallback: SourceContent | undefined,
  content: SourceContent | null | undefined,
): SourceContent | undefined {
  return content?.items.some(({ kind }) => kind === 'song') ? content : fallback;
}

function Session({ source, params }: { source: SessionSource; params: SessionParams }): ReactElement {
  const translate = useTranslate();
  const fallbackHref = FALLBACK_HREFS[source.kind];
  const goBack = useGoBack(fallbackHref);
  const { data: latestContent, isPending, isError, refetch } = useSourceContent(source);
  const [settings, updateSettings] = useLocalValue(SESSION_SETTINGS);
  const { localValues } = useAccount();
  // Read once, because the running session replaces it at each song.
  const [resumePoint] = useState(() => localValues.getValue(RESUME_POINT));
  const hasCompletedFirstSync = useHasCompletedFirstSync();

  // The last content with a song is kept, so the session outlives a deleted setlist and lost access.
  const [lastContent, updateLastContent] = useReducer(selectPlayableContent, undefined);
  useEffect(() => updateLastContent(latestContent), [latestContent]);
  const content = selectPlayableContent(lastContent, latestContent);

  if (isPending) return <LoadingScreen fallbackHref={fallbackHref} />;
  if (content) {
    return (
      <Stage
        content={latestContent === null ? { ...content, target: null } : content}
        isSourceMissing={latestContent === null}
        start={getSessionStart(content, params, resumePoint)}
        settings={settings}
        onSettingsChange={(changes) => updateSettings((current) => ({ ...current, ...changes }))}
        onExit={goBack}
      />
    );
  }

  function renderState(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (!hasCompletedFirstSync) return <FirstSyncState />;
    const reason = latestContent ? 'empty' : 'missing';
    return (
      <EmptyState
        icon={latestContent ? ListMusic : Lock}
        tone={latestContent ? 'accent' : 'neutral'}
        title={translate(`session.${reason}.title`)}
        message={translate(`session.${reason}.message`, { kind: source.kind })}
      >
        <Button label={translate('session.exit')} onPress={goBack} />
      </EmptyState>
    );
  }

  return <Screen header={<StackHeader fallbackHref={fallbackHref} />}>{renderState()}</Screen>;
}

export function SessionScreen(): ReactElement {
  const params = useLocalSearchParams<SessionParams>();
  const source = getSessionSource(params);
  if (!source) return <Redirect href="/" />;
  return (
    <StageTheme>
      <View style={styles.screen}>
        <Session key={source.id} source={source} params={params} />
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: STAGE_THEME.colors.background } });
