import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../../ui/action.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { ProgressBar } from '../../../ui/feedback/ProgressBar.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { Text } from '../../../ui/Text.tsx';

interface ImportProgressProps {
  icon: LucideIcon;
  title: string;
  status: string;
  /** Kept to one line, so that a changing file name does not move the bar. */
  message: string;
  /** From 0 to 1. */
  fraction: number;
  action: Action;
}

export function ImportProgress({
  icon,
  title,
  status,
  message,
  fraction,
  action,
}: ImportProgressProps): ReactElement {
  return (
    <Screen footer={<Button variant="muted" {...action} />}>
      <EmptyState icon={icon} title={title}>
        <ProgressBar label={title} value={fraction} max={1} height={8} />
        <Text preset="bodyStrong" style={styles.text}>
          {status}
        </Text>
        <Text
          preset="secondary"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.text}
        >
          {message}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center', fontVariant: ['tabular-nums'] } });
