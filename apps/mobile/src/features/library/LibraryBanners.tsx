import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../ui/tokens.ts';
import { DraftsBanner } from '../editor/DraftsBanner.tsx';
import { ConflictBanner, RejectedEditsBanner } from '../recovery/RecoveryBanners.tsx';

/** Offers each kind of text that the app has kept for the user to review. */
export function LibraryBanners(): ReactElement {
  return (
    <>
      <ConflictBanner style={styles.banner} />
      <RejectedEditsBanner style={styles.banner} />
      <DraftsBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.sm } });
