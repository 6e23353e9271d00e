import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, profileFieldsSchema } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '../../components/account/use-sign-out.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { useUpdateProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormTextField.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { SignInFrame } from './SignInFrame.tsx';

const nameFormSchema = profileFieldsSchema.pick({ displayName: true });

export function NameStep(): ReactElement {
  const translate = useTranslate();
  const { email } = useAccount();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: '' },
  });
  const typedName = useWatch({ control, name: 'displayName' });
  const submitForm = handleSubmit((fields) => updateProfile(fields));

  const header = (
    <View style={styles.header}>
      <Button variant="text" label={translate('settings.signOut')} onPress={signOut} />
    </View>
  );
  const footer = (
    <Button label={translate('common.continue')} isLoading={formState.isSubmitting} onPress={submitForm} />
  );
  return (
    <SignInFrame header={header} footer={footer} contentStyle={styles.content}>
      <Avatar name={typedName.trim() || email} size={60} />
      <ScreenTitle title={translate('auth.name.title')} />
      <FormTextField
        control={control}
        name="displayName"
        label={translate('auth.name')}
        hint={translate('auth.name.hint')}
        maxLength={LIMITS.displayNameLength}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  content: { gap: SPACING.lg },
});
