import type { LyricsQuery } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildWebImportHref } from '../../../navigation/routes.ts';
import { useOpenEditor } from '../../../navigation/use-open-editor.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { RowGroup } from '../../../ui/lists/Card.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import type { MenuAction } from '../../../ui/overlay/ActionMenu.tsx';

interface LookupAlternativesProps {
  query: LyricsQuery;
  onPickFiles: () => void;
}

/** The other ways to add a song whose lyrics were not found. */
export function LookupAlternatives({
  query: { artist, title },
  onPickFiles,
}: LookupAlternativesProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const openEditor = useOpenEditor();
  const actions: MenuAction[] = [
    {
      icon: Globe,
      label: translate('import.web.title'),
      onPress: () => router.navigate(buildWebImportHref(`${artist} ${title}`)),
    },
    {
      icon: ClipboardPaste,
      label: translate('import.paste.title'),
      onPress: () => router.navigate('/import/paste'),
    },
    { icon: FolderOpen, label: translate('import.files.choose'), onPress: onPickFiles },
    {
      icon: Pencil,
      label: translate('import.lyrics.write'),
      onPress: () =>
        openEditor({ source: 'manual', song: { title, artistName: artist }, replacesScreen: true }),
    },
  ];
  return (
    <>
      <SectionHeader title={translate('import.lyrics.alternatives')} />
      <RowGroup>
        {actions.map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            title={label}
            leading={<Icon icon={icon} color="accent" />}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
