import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SyncIndicator } from '../components/sync/SyncIndicator.tsx';
import { SessionCards } from '../features/session/SessionCards.tsx';
import { createThemedStyles } from '../ui/theme.ts';
import { READABLE_WIDTH, SCREEN_MARGIN } from '../ui/tokens.ts';

/** The session cards and the sync indicator: above the tab bar, or at the bottom of the list pane. */
export function StatusStrip(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SessionCards />
      <View style={styles.syncStrip}>
        <SyncIndicator style={styles.syncIndicator} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  syncStrip: { backgroundColor: colors.surfaceMuted },
  syncIndicator: { ...READABLE_WIDTH, paddingHorizontal: SCREEN_MARGIN, borderRadius: 0 },
}));
