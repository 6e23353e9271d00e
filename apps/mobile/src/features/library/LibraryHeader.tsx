import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { SelectMode } from '../../components/song-list/use-select-mode.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { TabHeader } from '../../ui/screen/TabHeader.tsx';

function HeaderActions({ selectMode }: { selectMode: SelectMode }): ReactElement {
  const translate = useTranslate();
  if (selectMode.isActive) {
    return <Button size="compact" label={translate('common.done')} onPress={selectMode.stopSelecting} />;
  }
  return (
    <>
      <IconButton
        icon={Download}
        variant="muted"
        label={translate('library.import')}
        onPress={() => router.navigate('/import')}
      />
      <IconButton
        icon={Plus}
        variant="filled"
        label={translate('library.newSong')}
        onPress={() => router.navigate('/songs/new')}
      />
    </>
  );
}

/** The header of the Library in every state. A Library without songs has no `selectMode` and no buttons. */
export function LibraryHeader({ selectMode }: { selectMode?: SelectMode }): ReactElement {
  const translate = useTranslate();
  return (
    <TabHeader
      title={translate('common.tab.library')}
      actions={selectMode && <HeaderActions selectMode={selectMode} />}
    />
  );
}
