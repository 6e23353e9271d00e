import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';

export function NewSongButton(): ReactElement {
  const translate = useTranslate();
  return (
    <Button
      icon={Plus}
      variant="muted"
      label={translate('library.newSong')}
      onPress={() => router.navigate('/songs/new')}
    />
  );
}
