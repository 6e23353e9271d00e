import { openURL } from 'expo-linking';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { Card } from '../../ui/lists/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';

const CALENDAR_APPS = ['apple', 'google'] as const;
const STEP_KEYS = {
  apple: ['calendar.apple.step1', 'calendar.apple.step2'],
  google: ['calendar.google.step1', 'calendar.google.step2', 'calendar.google.step3'],
} as const;

/** Apple Calendar subscribes to a webcal: link. Google Calendar takes an address only on its website. */
export function SubscriptionSteps({ url }: { url: string }): ReactElement {
  const translate = useTranslate();
  const { shareSheet } = useServices();
  const hasAppleCalendar = Platform.OS !== 'android';
  const [app, setApp] = useState<(typeof CALENDAR_APPS)[number]>(hasAppleCalendar ? 'apple' : 'google');

  function sendAddress(): void {
    const sending = app === 'apple' ? openURL(url.replace(/^https?:/, 'webcal:')) : shareSheet.shareText(url);
    sending.catch(() => showErrorToast(translate(`calendar.${app}.failed`)));
  }

  return (
    <Card style={styles.card}>
      {hasAppleCalendar && (
        <SegmentedControl
          label={translate('calendar.app')}
          options={CALENDAR_APPS.map((value) => ({ value, label: translate(`calendar.app.${value}`) }))}
          value={app}
          onChange={setApp}
        />
      )}
      <Text role="heading" preset="bodyStrong">
        {translate(`calendar.${app}.title`)}
      </Text>
      {STEP_KEYS[app].map((key, index) => (
        <View key={key} accessible style={styles.step}>
          <Text preset="secondaryStrong" color="accent" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text preset="secondary" style={styles.stepText}>
            {translate(key)}
          </Text>
        </View>
      ))}
      <Button
        icon={app === 'apple' ? CalendarPlus : Share}
        label={translate(app === 'apple' ? 'calendar.apple.add' : 'calendar.google.send')}
        onPress={sendAddress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepNumber: { minWidth: SPACING.md },
  stepText: { flex: 1 },
});
