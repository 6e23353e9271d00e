import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';

import { buildLastPlaysQuery } from '../../data/setlists/history-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { usePlayFormatters } from './play-labels.ts';
import { PlayList } from './PlayList.tsx';
import { useScheduleDate } from './use-today.ts';

const INITIAL_ROW_COUNT = 8;

/** Says when the song was last played in any setlist, and opens its history. Renders nothing if it never was. */
export function LastPlayedChip({ song }: { song: { id: string; title: string } }): ReactElement | null {
  const translate = useTranslate();
  const scope = { scheduleDate: useScheduleDate() };
  const { formatPlay } = usePlayFormatters(scope.scheduleDate);
  const [isOpen, setIsOpen] = useState(false);
  const lastPlay = useDatabaseQuery(buildLastPlaysQuery([song.id], scope)).data?.[0];
  if (!lastPlay) return null;

  const label = formatPlay(lastPlay);
  return (
    <>
      <Chip
        icon={History}
        label={label}
        accessibilityLabel={translate('history.lastPlayed', { play: label })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={translate('history.title')}
        subtitle={song.title}
        onClose={() => setIsOpen(false)}
      >
        <PlayList songId={song.id} scope={scope} initialRowCount={INITIAL_ROW_COUNT} />
      </BottomSheet>
    </>
  );
}
