import { zodResolver } from '@hookform/resolvers/zod';
import { lyricsQuerySchema } from '@setlist/protocol';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { SignInRequiredBanner } from '../../../components/account/SignInRequiredBanner.tsx';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../ui/tokens.ts';
import { FileImport } from '../files/FileImport.tsx';
import { usePickedFiles } from '../files/use-picked-files.ts';
import { LookupAlternatives } from './LookupAlternatives.tsx';
import { useLyricsLookup } from './use-lyrics-lookup.ts';

export function LyricsLookupScreen(): ReactElement {
  const translate = useTranslate();
  const { lookUpLyrics, isPending, missedQuery, isSignInRequired, errorKey } = useLyricsLookup();
  const { files, pickFiles, clearFiles } = usePickedFiles();
  // With large text, the subtitle would push the lookup's result off a small screen.
  const hasSubtitle = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE_LIMIT;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(lyricsQuerySchema),
    defaultValues: { artist: '', title: '' },
  });
  const submitForm = handleSubmit((query) => {
    Keyboard.dismiss();
    lookUpLyrics(query);
  });

  if (files.length > 0) return <FileImport files={files} onCancel={clearFiles} />;
  const messageKey = missedQuery ? 'import.lyrics.notFound' : errorKey;
  const footer = (
    <Button
      icon={Search}
      label={translate('import.lyrics.submit')}
      isLoading={isPending}
      onPress={submitForm}
    />
  );
  return (
    <Screen isScrollable header={<StackHeader fallbackHref="/" />} footer={footer}>
      <ScreenTitle
        title={translate('import.lyrics.title')}
        subtitle={hasSubtitle ? translate('import.lyrics.description') : undefined}
      />
      <FormTextField
        control={control}
        name="artist"
        label={translate('import.lyrics.artist')}
        icon={MicVocal}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
        containerStyle={styles.field}
      />
      <FormTextField
        control={control}
        name="title"
        label={translate('import.lyrics.songTitle')}
        icon={Music}
        autoCapitalize="words"
        enterKeyHint="search"
        onSubmitEditing={() => submitForm()}
        containerStyle={styles.field}
      />
      {messageKey && <Banner tone="danger" message={translate(messageKey)} style={styles.message} />}
      {isSignInRequired && (
        <SignInRequiredBanner message={translate('import.lyrics.unauthorized')} style={styles.message} />
      )}
      {missedQuery && <LookupAlternatives query={missedQuery} onPickFiles={pickFiles} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.md }, message: { marginTop: SPACING.lg } });
