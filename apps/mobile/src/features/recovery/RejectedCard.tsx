import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useFormatEditTime } from '../../i18n/use-format-edit-time.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/lists/Card.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

interface RejectedCardProps {
  title: string;
  editedAt: number;
  reason: string;
  /** The kept text, or a part of it. */
  excerpt: ReactNode;
  /** The way to get the text back. */
  action: { label: string; isLoading?: boolean; onPress: () => void };
  /** Deletes the kept text. It runs after the user has confirmed. */
  onDiscard: () => Promise<void>;
  children?: ReactNode;
}

/** Offers text that the server rejected to its author. */
export function RejectedCard({
  title,
  editedAt,
  reason,
  excerpt,
  action,
  onDiscard,
  children,
}: RejectedCardProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  const confirmAction = useConfirm();
  const discardText = useDatabaseAction(onDiscard, undefined);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('recovery.rejected.discard.title', { title }),
      message: translate('recovery.rejected.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardText();
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text preset="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text preset="secondary" color="textMuted">
          {formatEditTime(editedAt)}
        </Text>
        <Text preset="secondary" color="danger">
          {reason}
        </Text>
      </View>
      {excerpt && <View style={styles.excerpt}>{excerpt}</View>}
      {children}
      <View style={styles.actions}>
        <Button variant="muted" size="compact" {...action} style={styles.action} />
        <Button
          variant="danger"
          size="compact"
          label={translate('common.discard.confirm')}
          onPress={confirmDiscard}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  excerpt: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
