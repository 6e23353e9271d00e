import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SuggestionBanner } from '../../components/suggestions/SuggestionBanner.tsx';
import { ConflictBanner, RejectedEditsBanner } from '../../components/sync/RecoveryBanners.tsx';
import { RefusedPagesBanner } from '../../components/sync/RefusedPagesBanner.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { DraftsBanner } from './DraftsBanner.tsx';
import { useRemoveSamples } from './samples/use-samples.ts';

/** Offers each kind of work that the app has kept for the user to review. */
export function LibraryBanners(): ReactElement {
  const translate = useTranslate();
  const removeSamples = useRemoveSamples();
  return (
    <>
      <ConflictBanner style={styles.banner} />
      <RejectedEditsBanner style={styles.banner} />
      <RefusedPagesBanner
        action={{
          label: translate('recovery.rejected.review'),
          onPress: () => router.navigate('/settings/unsent-edits'),
        }}
        style={styles.banner}
      />
      <SuggestionBanner style={styles.banner} />
      <DraftsBanner style={styles.banner} />
      {removeSamples && (
        <Banner
          message={translate('library.samples.notice')}
          action={{ label: translate('library.samples.remove'), onPress: removeSamples }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.sm } });
