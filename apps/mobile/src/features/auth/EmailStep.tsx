import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeRequestSchema } from '@setlist/protocol';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { describeAuthError } from '../../components/account/auth-errors.ts';
import { useOpenPrivacyPolicy } from '../../components/account/use-open-privacy-policy.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { FormTextField } from '../../ui/forms/FormTextField.tsx';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';
import { SignInFrame } from './SignInFrame.tsx';
import { useCodeRequest } from './use-code-request.ts';

const emailFormSchema = signInCodeRequestSchema.pick({ email: true });

interface EmailStepProps {
  initialEmail: string;
  header: ReactNode;
  introduction: ReactNode;
  alternative?: ReactNode;
  /** Called after a code was sent to `email`, or when the user has one from before. */
  onContinue: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  header,
  introduction,
  alternative,
  onContinue,
}: EmailStepProps): ReactElement {
  const translate = useTranslate();
  const codeRequest = useCodeRequest();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    // Above the keyboard, the error banner would cover the field.
    codeRequest.mutate(email, { onSuccess: () => onContinue(email), onError: Keyboard.dismiss });
  });
  const continueWithEarlierCode = handleSubmit(({ email }) => onContinue(email));

  const footer = (
    <>
      {codeRequest.error && (
        <Banner tone="danger" message={describeAuthError(codeRequest.error, translate)} />
      )}
      <Button
        label={translate(codeRequest.error ? 'common.retry' : 'auth.email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
      <Text
        preset="secondary"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.hint}
      >
        {translate('auth.email.hint')}
      </Text>
      {alternative}
    </>
  );
  return (
    <SignInFrame header={header} footer={footer} contentStyle={styles.content}>
      {introduction}
      <FormTextField
        control={control}
        name="email"
        label={translate('auth.email')}
        placeholder={translate('auth.email.placeholder')}
        invalidMessage={translate('auth.email.invalid')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          size="compact"
          label={translate('auth.email.hasCode')}
          isDisabled={codeRequest.isPending}
          onPress={continueWithEarlierCode}
        />
        {openPrivacyPolicy && (
          <Button
            variant="text"
            size="compact"
            label={translate('about.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        )}
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.md,
  },
  hint: { textAlign: 'center' },
});
