import { listPeople } from '@setlist/protocol';
import {
  buildExportFileName,
  formatSetlistAsFloorHtml,
  formatSetlistAsSheetsHtml,
  formatSetlistAsText,
  type ExportLabels,
  type ExportSetlist,
} from '@setlist/song-formats/writers';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useProfile } from '../../data/account/use-profile.ts';
import { loadPageUris } from '../../data/export/page-uris.ts';
import { readSetlistItems } from '../../data/export/read-setlist-items.ts';
import { listNamedPerformers } from '../../data/setlists/lineup.ts';
import { useSetlist } from '../../data/setlists/use-setlist.ts';
import type { Part } from '../../data/song-views/part.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { describePart, formatPartName } from '../part/part-labels.ts';
import { PartExportBottomSheet } from './PartExportBottomSheet.tsx';
import { useRunExport } from './use-run-export.ts';

interface SetlistExportMenuProps {
  isOpen: boolean;
  onClose: () => void;
  setlistId: string;
  /** Listed before the exports. */
  leadingActions: MenuAction[];
}

type SetlistFormatter = (setlist: ExportSetlist, labels: ExportLabels) => string | Promise<string>;

export function SetlistExportMenu({
  setlistId,
  leadingActions,
  ...menuProps
}: SetlistExportMenuProps): ReactElement | null {
  const translate = useTranslate();
  const { formatDate, formatTime } = useFormatters();
  const { shareSheet } = useServices();
  const { database, pageQueue } = useAccount();
  const { preferFlats } = useProfile();
  const { prefersNoCapo, notation, instrumentSemitones } = useReadingSettings();
  const [isPartPickerOpen, setIsPartPickerOpen] = useState(false);
  const runExport = useRunExport();
  const { data: setlist } = useSetlist(setlistId);
  if (!setlist) return null;
  const { name, notes, date, startTime, venue, band } = setlist;
  const singerLabels = new Map(
    listPeople(setlist).map((person) => [person.id, translate('history.sungBy', { name: person.name })]),
  );
  const itemLabels = { singerLabels, segueLabel: translate('order.segue.mark') };
  const lineupLines = listNamedPerformers(setlist)
    .filter(({ attendance }) => attendance !== 'declined')
    .map((performer) => (performer.part ? `${performer.name} (${performer.part})` : performer.name));

  async function readExportSetlist(part?: Part): Promise<ExportSetlist> {
    const items = await database.read((executor) =>
      readSetlistItems(executor, setlistId, { preferFlats, prefersNoCapo, part }, itemLabels),
    );
    const subtitle = joinLabels(
      band?.name,
      date && formatDate(date, 'long'),
      startTime && formatTime(startTime),
      venue,
      part && describePart(part, translate),
    );
    return {
      name,
      subtitle,
      lineup: { title: translate('lineup.exportTitle'), lines: lineupLines },
      notes,
      items,
    };
  }

  async function formatSheetsWithPages(exportSetlist: ExportSetlist, labels: ExportLabels): Promise<string> {
    const pages = exportSetlist.items.flatMap((item) => (item.kind === 'song' ? item.song.pages : []));
    const pageUris = await loadPageUris(pages, (hash) => pageQueue.loadImage(hash));
    const items = exportSetlist.items.map((item) =>
      item.kind === 'song' ? { ...item, song: { ...item.song, pageUris } } : item,
    );
    return formatSetlistAsSheetsHtml({ ...exportSetlist, items }, labels);
  }

  function sharePdf(title: string, formatHtml: SetlistFormatter, part?: Part): Promise<void> {
    showToast(translate('export.preparingPdf'));
    return runExport(async (labels) =>
      shareSheet.sharePdf(
        `${buildExportFileName(title)}.pdf`,
        await formatHtml(await readExportSetlist(part), labels),
      ),
    );
  }

  const actions: MenuAction[] = [
    ...leadingActions,
    {
      icon: MessageCircle,
      label: translate('export.text'),
      description: translate('export.setlist.textHint'),
      onPress: () =>
        runExport(async (labels) =>
          shareSheet.shareText(formatSetlistAsText(await readExportSetlist(), labels)),
        ),
    },
    {
      icon: ListOrdered,
      label: translate('export.setlist.floor'),
      description: translate('export.setlist.floorHint'),
      onPress: () => sharePdf(name, formatSetlistAsFloorHtml),
    },
    {
      icon: BookOpen,
      label: translate('export.setlist.sheets'),
      description: translate('export.setlist.sheetsHint'),
      onPress: () => sharePdf(translate('export.setlist.sheetsFileName', { name }), formatSheetsWithPages),
    },
    {
      icon: UserRound,
      label: translate('part.export.title'),
      description: translate('part.export.hint'),
      onPress: () => setIsPartPickerOpen(true),
    },
  ];
  return (
    <>
      <ActionMenu
        {...menuProps}
        title={translate('export.setlist.title')}
        subtitle={name}
        actions={actions}
      />
      <PartExportBottomSheet
        isOpen={isPartPickerOpen}
        onClose={() => setIsPartPickerOpen(false)}
        initialPart={{ notation, instrumentSemitones }}
        onExport={(part) => sharePdf(formatPartName(name, part, translate), formatSheetsWithPages, part)}
      />
    </>
  );
}
