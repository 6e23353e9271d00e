import type { ArrangeOptions, ParsedLine } from '@setlist/chords';
import {
  buildExportFileName,
  formatSongAsChordPro,
  formatSongAsHtml,
  formatSongAsText,
  type ExportSong,
  type ExportView,
} from '@setlist/song-formats/writers';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { loadPageUris } from '../../data/export/page-uris.ts';
import type { Part } from '../../data/song-views/part.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { useDiagramOptions } from '../diagrams/use-diagram-options.ts';
import { formatPartName } from '../part/part-labels.ts';
import { PartExportBottomSheet } from './PartExportBottomSheet.tsx';
import { useRunExport } from './use-run-export.ts';

/** With `text/plain`, iOS would append `.txt` to the file name. */
const CHORDPRO_MIME_TYPE = 'application/octet-stream';

interface SongExportMenuProps {
  isOpen: boolean;
  onClose: () => void;
  song: ExportSong;
  /** The key, capo and notation on screen. */
  view: ArrangeOptions & Part;
  /** The parsed body of `song`. */
  sourceLines: readonly ParsedLine[];
}

export function SongExportMenu({
  song: savedSong,
  view,
  sourceLines,
  ...menuProps
}: SongExportMenuProps): ReactElement {
  const translate = useTranslate();
  const { shareSheet } = useServices();
  const { pageQueue } = useAccount();
  const { showsDiagrams } = useReadingSettings();
  const diagramOptions = useDiagramOptions(sourceLines);
  const runExport = useRunExport();
  const [isPartPickerOpen, setIsPartPickerOpen] = useState(false);
  const shownPart = { notation: view.notation, instrumentSemitones: view.instrumentSemitones };
  // `view` has the key that the player assumed for a bandmate's song that has none.
  const song = { ...savedSong, originalKey: view.originalKey ?? null };
  // A file for another app, or another player's part, keeps the chords that the author wrote.
  const fullChordsView = { ...view, simplificationDialect: undefined };
  const baseName = buildExportFileName(song.title);
  const hasOnlyPages = song.pages.length > 0 && song.body.trim() === '';

  function sharePdf(name: string, printedView: ExportView): Promise<void> {
    return runExport(async (labels) => {
      const pageUris = await loadPageUris(song.pages, (hash) => pageQueue.loadImage(hash));
      const html = formatSongAsHtml({ ...song, pageUris }, printedView, labels);
      await shareSheet.sharePdf(`${buildExportFileName(name)}.pdf`, html);
    });
  }

  const pdfAction: MenuAction = {
    icon: FileText,
    label: translate('export.song.pdf'),
    description: translate('export.song.pdfHint'),
    onPress: () => sharePdf(song.title, { ...view, diagrams: showsDiagrams ? diagramOptions : undefined }),
  };
  const actions: MenuAction[] = [
    {
      icon: MessageCircle,
      label: translate('export.text'),
      description: translate('export.song.textHint'),
      onPress: () => runExport((labels) => shareSheet.shareText(formatSongAsText(song, view, labels))),
    },
    pdfAction,
    {
      icon: UserRound,
      label: translate('part.export.title'),
      description: translate('part.export.hint'),
      onPress: () => setIsPartPickerOpen(true),
    },
    {
      icon: FileMusic,
      label: translate('export.song.chordPro'),
      description: translate('export.song.chordProHint'),
      onPress: () =>
        runExport(() =>
          shareSheet.shareFile({
            fileName: `${baseName}.cho`,
            mimeType: CHORDPRO_MIME_TYPE,
            content: formatSongAsChordPro(song, fullChordsView),
          }),
        ),
    },
  ];
  return (
    <>
      <ActionMenu
        {...menuProps}
        title={translate('export.song.title')}
        subtitle={hasOnlyPages ? undefined : translate('export.song.subtitle')}
        actions={hasOnlyPages ? [pdfAction] : actions}
      />
      <PartExportBottomSheet
        isOpen={isPartPickerOpen}
        onClose={() => setIsPartPickerOpen(false)}
        initialPart={shownPart}
        onExport={(part) =>
          sharePdf(formatPartName(song.title, part, translate), { ...fullChordsView, ...part })
        }
      />
    </>
  );
}
