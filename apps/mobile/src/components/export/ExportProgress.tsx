import type { Progress } from '@setlist/song-formats';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ProgressBar } from '../../ui/feedback/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';

interface ExportProgressProps {
  progress: Progress;
  onCancel: () => void;
}

/** The footer of a screen or bottom sheet while the backup ZIP is built. */
export function ExportProgress({ progress, onCancel }: ExportProgressProps): ReactElement {
  const translate = useTranslate();
  const { completedCount, totalCount } = progress;
  return (
    <>
      <Text preset="secondaryStrong">
        {translate('export.everything.progress', { fraction: completedCount / totalCount })}
      </Text>
      <ProgressBar label={translate('export.everything.title')} value={completedCount} max={totalCount} />
      <Button variant="muted" label={translate('common.cancel')} onPress={onCancel} />
    </>
  );
}
