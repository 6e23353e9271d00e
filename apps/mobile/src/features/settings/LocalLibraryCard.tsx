import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignInButton } from '../../components/account/SignInButton.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Card } from '../../ui/lists/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';

export function LocalLibraryCard(): ReactElement {
  const translate = useTranslate();
  return (
    <Card variant="accent" style={styles.card}>
      <Text role="heading" preset="bodyStrong">
        {translate('auth.local.note')}
      </Text>
      <Text preset="secondary" style={styles.message}>
        {translate('auth.local.general.message')}
      </Text>
      <SignInButton />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, message: { marginBottom: SPACING.md } });
