import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Share2 from 'lucide-react-native/icons/share-2';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { getNewPagesSongHref } from '../../navigation/routes.ts';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { Card, RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { FileImport } from './files/FileImport.tsx';
import { usePickedFiles } from './files/use-picked-files.ts';
import { usePasteSong } from './paste/use-paste-song.ts';

const SINGLE_SONG_MODES = [
  { name: 'paste', icon: ClipboardPaste },
  { name: 'web', icon: Globe },
  { name: 'lyrics', icon: TextSearch },
] as const;

export function ImportScreen(): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { files, isPicking, pickFiles, clearFiles } = usePickedFiles();
  const pasteSong = usePasteSong();

  if (files.length > 0) return <FileImport files={files} onCancel={clearFiles} />;
  return (
    <Screen isScrollable header={<StackHeader fallbackHref="/" />}>
      <ScreenTitle title={translate('import.title')} />
      <Card variant="accent" style={styles.filesCard}>
        <Text role="heading" preset="title">
          {translate('import.files.title')}
        </Text>
        <Text preset="secondary">{translate('import.files.description')}</Text>
        <Button
          icon={FolderOpen}
          label={translate('import.files.choose')}
          isLoading={isPicking}
          onPress={pickFiles}
          style={styles.filesButton}
        />
      </Card>

      <SectionHeader title={translate('import.singleSong')} />
      <RowGroup>
        {SINGLE_SONG_MODES.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={translate(`import.${name}.title`)}
            subtitle={translate(`import.${name}.description`)}
            maxLineCount={0}
            leading={<IconBadge icon={icon} />}
            hasChevron
            onPress={name === 'paste' ? pasteSong : () => router.navigate(`/import/${name}`)}
          />
        ))}
        <ListRow
          title={translate('pages.import.title')}
          subtitle={translate('pages.import.description')}
          maxLineCount={0}
          leading={<IconBadge icon={Camera} />}
          hasChevron
          onPress={() => router.navigate(getNewPagesSongHref())}
        />
      </RowGroup>
      <Banner icon={Share2} message={translate('import.share.hint')} style={styles.shareHint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filesCard: { gap: SPACING.xs, marginTop: SPACING.sm },
  filesButton: { marginTop: SPACING.md },
  shareHint: { marginTop: SPACING.lg, paddingVertical: SPACING.xs },
});
