import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionCard } from '../../../components/session/ActionCard.tsx';
import { getSourceTitle, useSourceContent } from '../../../data/session/use-source-content.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildSessionHref } from '../../../navigation/session-route.ts';
import { isResumable, type ResumePoint } from './resume-point.ts';

interface ResumeCardProps {
  point: ResumePoint;
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ResumeCard({ point, onDismiss, style }: ResumeCardProps): ReactElement | null {
  const translate = useTranslate();
  const router = useRouter();
  const { data: content } = useSourceContent(point.source);
  const [mountTime] = useState(() => Date.now());

  if (!content || !isResumable(point, mountTime)) return null;
  return (
    <ActionCard
      tone="accent"
      title={point.itemTitle}
      subtitle={
        point.source.kind === 'song'
          ? translate('session.resume.interrupted')
          : getSourceTitle(content, translate)
      }
      action={{
        label: translate('session.resume.action'),
        onPress: () => router.navigate(buildSessionHref(point.source, { startMode: 'resume' })),
      }}
      dismissAction={{ label: translate('session.resume.dismiss'), onPress: onDismiss }}
      style={style}
    />
  );
}
