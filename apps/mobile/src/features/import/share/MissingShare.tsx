import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { FileImport } from '../files/FileImport.tsx';
import { usePickedFiles } from '../files/use-picked-files.ts';

/** Shown when a share has no readable content. On Android, expo-sharing drops a single `text/plain` file. */
export function MissingShare(): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { files, isPicking, pickFiles, clearFiles } = usePickedFiles();

  if (files.length > 0) return <FileImport files={files} onCancel={clearFiles} />;
  return (
    <Screen header={<StackHeader fallbackHref="/" />}>
      <EmptyState
        icon={Inbox}
        title={translate('import.share.missing.title')}
        message={translate('import.share.missing.message')}
      >
        <Button
          icon={FolderOpen}
          label={translate('import.files.choose')}
          isLoading={isPicking}
          onPress={pickFiles}
        />
        <Button
          variant="muted"
          icon={ClipboardPaste}
          label={translate('import.paste.title')}
          onPress={() => router.replace('/import/paste')}
        />
      </EmptyState>
    </Screen>
  );
}
