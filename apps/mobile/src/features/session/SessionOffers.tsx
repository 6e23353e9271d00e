import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveNow } from '../../components/session/LiveNow.tsx';
import { useLocalValue } from '../../data/use-local-value.ts';
import { READABLE_WIDTH, SPACING } from '../../ui/tokens.ts';
import { RESUME_POINT } from './resume/resume-point.ts';
import { ResumeOffer } from './resume/ResumeOffer.tsx';

/** The cards above the tab bar: an interrupted session to resume, and the led sessions to join. */
export function SessionOffers(): ReactElement {
  const [resumePoint, updateResumePoint] = useLocalValue(RESUME_POINT);
  // A running session saves its resume point while the tabs are still visible behind it.
  const isFocused = useIsFocused();
  return (
    <View style={READABLE_WIDTH}>
      {isFocused && resumePoint && (
        <ResumeOffer
          point={resumePoint}
          onDismiss={() => updateResumePoint(() => null)}
          style={styles.offer}
        />
      )}
      <LiveNow style={styles.offer} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: SPACING.md, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
