import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LedSessionCards } from '../../components/session/LedSessionCards.tsx';
import { useLocalValue } from '../../data/use-local-value.ts';
import { READABLE_WIDTH, SPACING } from '../../ui/tokens.ts';
import { RESUME_POINT } from './resume/resume-point.ts';
import { ResumeCard } from './resume/ResumeCard.tsx';

/** The cards above the tab bar: an interrupted session to resume, and the led sessions to join. */
export function SessionCards(): ReactElement {
  const [resumePoint, updateResumePoint] = useLocalValue(RESUME_POINT);
  // A running session saves its resume point while the tabs are still visible behind it.
  const isFocused = useIsFocused();
  return (
    <View style={READABLE_WIDTH}>
      {isFocused && resumePoint && (
        <ResumeCard point={resumePoint} onDismiss={() => updateResumePoint(() => null)} style={styles.card} />
      )}
      <LedSessionCards style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
