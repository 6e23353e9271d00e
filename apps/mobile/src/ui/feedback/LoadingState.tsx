import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.ts';
import { SPACING } from '../tokens.ts';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const translate = useTranslate();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        aria-label={translate('common.loading')}
        size="large"
        color={colors.accent}
      />
      {message ? (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxxl,
  },
  message: { textAlign: 'center' },
});
