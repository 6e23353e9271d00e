import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { CodeField } from '../../../ui/forms/CodeField.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { InviteSummary } from './InviteSummary.tsx';
import { useJoinForm } from './use-join-form.ts';

function JoinBandForm({ linkedCode }: { linkedCode: string }): ReactElement {
  const translate = useTranslate();
  const form = useJoinForm(linkedCode);
  const hasSummary = !['idle', 'failed'].includes(form.lookup.status);
  return (
    <Screen
      isScrollable
      header={<StackHeader fallbackHref="/bands" />}
      footer={<Button {...form.mainAction} isLoading={form.isBusy} />}
      contentStyle={styles.content}
    >
      <ScreenTitle
        title={translate('bands.join')}
        subtitle={
          hasSummary ? undefined : translate(linkedCode ? 'bands.join.invited' : 'bands.join.message')
        }
      />
      <InviteSummary lookup={form.lookup} />
      <CodeField
        label={translate('bands.invite.code')}
        hint={translate('bands.join.privacy')}
        error={form.errorMessage}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.mainAction.onPress}
        autoFocus={!linkedCode}
        autoComplete="off"
        pasteAction={{ label: translate('bands.join.paste'), onPress: form.pasteCode }}
      />
    </Screen>
  );
}

/** An invite link fills in the code but never submits it: joining shows the user's name to the band. */
export function JoinBandScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams();
  // A repeated query parameter arrives as an array.
  const linkedCode = String(code);
  return <JoinBandForm key={linkedCode} linkedCode={linkedCode} />;
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
