import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { QueueHeadings } from '../../../data/session/queue-items.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from './use-page-frame.ts';

export function HeadingsPage({ item }: { item: QueueHeadings }): ReactElement {
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const { padding } = usePageFrame();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.page, padding]}>
      {item.headings.map(({ id, title, durationSeconds }, index) => (
        <View key={id} tabIndex={0} style={styles.heading}>
          {index > 0 && <View style={styles.divider} />}
          <Text preset="largeTitle" style={styles.title}>
            {title}
          </Text>
          {durationSeconds !== null && (
            <Text preset="title" color="accent">
              {formatDuration(durationSeconds)}
            </Text>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
  heading: { alignItems: 'center', gap: SPACING.xs },
  divider: { width: 48, height: 2, marginVertical: SPACING.xxl, backgroundColor: colors.border },
  title: { textAlign: 'center' },
}));
