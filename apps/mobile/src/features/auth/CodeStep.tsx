import type { AuthTokenResponse } from '@setlist/protocol';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { CodeField } from '../../ui/forms/CodeField.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { useBackButton } from '../../ui/screen/use-back-button.ts';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { SignInFrame } from './SignInFrame.tsx';
import { useCodeForm } from './use-code-form.ts';

interface CodeStepProps {
  email: string;
  onSignIn: (response: AuthTokenResponse) => void;
  onCancel: () => void;
}

export function CodeStep({ email, onSignIn, onCancel }: CodeStepProps): ReactElement {
  const translate = useTranslate();
  const form = useCodeForm(email, onSignIn);

  useBackButton(useIsFocused(), onCancel);

  const header = (
    <View style={styles.header}>
      <Button variant="text" label={translate('common.cancel')} onPress={onCancel} />
    </View>
  );
  const resendButton = (
    <Button
      variant={form.isCodeExpired ? 'filled' : 'text'}
      label={translate('auth.code.resend')}
      isLoading={form.isResending}
      isDisabled={form.isSubmitting}
      onPress={form.resendCode}
    />
  );
  const submitButton = (
    <Button
      label={translate(form.canRetry ? 'common.retry' : 'auth.code.submit')}
      isLoading={form.isSubmitting}
      onPress={form.submitCode}
    />
  );
  return (
    <SignInFrame header={header} footer={form.isCodeExpired ? resendButton : submitButton}>
      <ScreenTitle title={translate('auth.code.title')} />
      <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {translate('auth.code.sentTo')}{' '}
        <Text preset="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {email}
        </Text>
      </Text>
      <CodeField
        label={translate('auth.code')}
        hint={translate('auth.code.hint')}
        error={form.errorMessage}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitCode}
        autoFocus
        autoComplete="one-time-code"
        pasteAction={{ label: translate('auth.code.paste'), onPress: form.pasteCode }}
        containerStyle={styles.field}
      />
      {form.isResent && <Banner tone="positive" message={translate('auth.code.resent')} />}
      {!form.isCodeExpired && <View style={styles.link}>{resendButton}</View>}
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  field: { marginTop: SPACING.xxl, marginBottom: SPACING.md },
  link: { alignItems: 'flex-start' },
});
