import type { Band } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/lists/Card.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useConsentAnswer } from './use-consent-answer.ts';

interface ConsentCardProps {
  band: Band;
  /** The user's songs that wait for the answer. */
  titles: string[];
}

/** Asks whether the band's links may show the user's sheets. */
export function ConsentCard({ band, titles }: ConsentCardProps): ReactElement {
  const translate = useTranslate();
  const saveAnswer = useConsentAnswer(band.id);
  const values = { count: titles.length, title: titles[0] ?? '', name: band.name };
  return (
    <Card style={styles.card}>
      <Text role="heading" preset="bodyStrong">
        {translate('shareLinks.consent.question')}
      </Text>
      <Text preset="secondary" color="textMuted">
        {translate('shareLinks.consent.explanation', values)}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="muted"
          size="compact"
          icon={Check}
          label={translate('shareLinks.consent.allow')}
          onPress={() => saveAnswer(true)}
          style={styles.button}
        />
        <Button
          variant="muted"
          size="compact"
          label={translate('shareLinks.consent.decline')}
          onPress={() => saveAnswer(false)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1 },
});
