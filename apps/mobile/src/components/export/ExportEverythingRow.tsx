import Archive from 'lucide-react-native/icons/archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { readLibrary } from '../../data/export/read-library.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { ExportProgress } from './ExportProgress.tsx';
import { useLibraryExport } from './use-library-export.ts';

const ZIP_PARTS = [
  { name: 'backup', icon: Archive },
  { name: 'chordPro', icon: FileMusic },
] as const;

export function ExportEverythingRow(): ReactElement {
  const translate = useTranslate();
  const account = useAccount();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const [isOpen, setIsOpen] = useState(false);
  const { progress, hasFailed, startExport, cancelExport } = useLibraryExport(
    (labels) => readLibrary(account, labels),
    (hash) => account.pageQueue.loadImage(hash),
    () => setIsOpen(false),
  );
  const title = translate('export.everything.title');

  function closeBottomSheet(): void {
    cancelExport();
    setIsOpen(false);
  }

  const footer = progress ? (
    <ExportProgress progress={progress} onCancel={cancelExport} />
  ) : (
    <>
      {hasFailed && <Banner tone="danger" message={translate('export.failed')} />}
      {!hasCompletedFirstSync && <Banner message={translate('export.everything.incomplete')} />}
      <Button icon={Share} label={translate('export.everything.submit')} onPress={startExport} />
    </>
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={translate('export.everything.hint')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={closeBottomSheet}
        title={title}
        subtitle={translate('export.everything.subtitle')}
        footer={footer}
      >
        {ZIP_PARTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={translate(`export.everything.${name}`)}
            subtitle={translate(`export.everything.${name}Hint`)}
            maxLineCount={0}
            leading={<IconBadge icon={icon} />}
            hasDivider={false}
          />
        ))}
      </BottomSheet>
    </>
  );
}
