import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConflictBanner, RejectedEditsBanner } from '../../components/sync/RecoveryBanners.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { DraftsBanner } from './DraftsBanner.tsx';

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
