import { Redirect } from 'expo-router';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale, useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { Headline } from './Headline.tsx';
import { SignInLanguageContext } from './sign-in-language.ts';
import { SignInSteps } from './SignInSteps.tsx';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAccountStore } from '../../data/account/account-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { useHasHeadlinePanel } from './SignInFrame.tsx';

const LANGUAGES = ['pt', 'en'] as const;

export function SignInScreen(): ReactElement {
  const translate = useTranslate();
  const locale = useLocale();
  const store = useAccountStore();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasHeadlinePanel = useHasHeadlinePanel();
  const languageChoice = use(SignInLanguageContext);
  const isSignedIn = languageChoice === undefined;
  if (isSignedIn) return <Redirect href="/" />;

  const languagePicker = (
    <SegmentedControl
      label={translate('settings.language')}
      options={LANGUAGES.map((value) => ({
        value,
        label: value.toUpperCase(),
        accessibilityLabel: translate(`settings.language.${value}`),
      }))}
      value={locale}
      onChange={languageChoice.setLanguage}
      style={styles.languagePicker}
    />
  );
  // Above the keyboard, a second button would cover the field on a small phone.
  const localButton = !isKeyboardVisible && (
    <Button
      variant="muted"
      label={translate('auth.local.start')}
      onPress={() => store.openLocalLibrary(languageChoice.language)}
    />
  );
  return (
    <SignInSteps
      alternative={localButton}
      header={languagePicker}
      introduction={hasHeadlinePanel ? <ScreenTitle title={translate('auth.welcome')} /> : <Headline />}
      language={languageChoice.language}
    />
  );
}

const styles = StyleSheet.create({
  // Without a width, Yoga stretches a row of growing children over the whole screen.
  languagePicker: { width: 112, alignSelf: 'flex-end', marginTop: SPACING.sm, marginRight: SCREEN_MARGIN },
});
