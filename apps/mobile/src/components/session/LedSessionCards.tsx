import type { LedSession } from '@setlist/protocol';
import { useIsFocused, useRouter } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SessionSource } from '../../data/session/session-source.ts';
import { useLedSessions } from '../../data/session/use-led-sessions.ts';
import { getSourceTitle, useSourceContent } from '../../data/session/use-source-content.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { buildSessionHref } from '../../navigation/session-route.ts';
import { useHasStatusStrip } from '../../ui/screen/pane.ts';
import { ActionCard } from './ActionCard.tsx';

interface LedSessionCardsProps {
  /** Filters the sessions by one band or one setlist. */
  bandId?: string;
  setlistId?: string;
  style?: StyleProp<ViewStyle>;
}

function JoinCard({
  session,
  style,
}: {
  session: LedSession;
  style: LedSessionCardsProps['style'];
}): ReactElement | null {
  const translate = useTranslate();
  const router = useRouter();
  const { bandId, setlistId } = session.target;
  const source: SessionSource = setlistId
    ? { kind: 'setlist', id: setlistId }
    : { kind: 'rehearsal', id: bandId };
  const { data: content } = useSourceContent(source);

  if (!content) return null;
  return (
    <ActionCard
      tone="positive"
      icon={Radio}
      title={getSourceTitle(content, translate)}
      subtitle={translate('session.live.with', { name: session.leaderName })}
      action={{
        label: translate('session.live.join'),
        onPress: () => router.navigate(buildSessionHref(source, { startMode: 'follow' })),
      }}
      style={style}
    />
  );
}

/** Renders one card per led session, which opens it as a follower. */
export function LedSessionCards({ bandId, setlistId, style }: LedSessionCardsProps): ReactElement[] | null {
  const sessions = useLedSessions();
  const isFocused = useIsFocused();
  const hasStatusStrip = useHasStatusStrip();
  if (!isFocused || hasStatusStrip) return null;
  return sessions
    .filter(
      ({ target }) => (!bandId || target.bandId === bandId) && (!setlistId || target.setlistId === setlistId),
    )
    .map((session) => <JoinCard key={session.leaseId} session={session} style={style} />);
}
