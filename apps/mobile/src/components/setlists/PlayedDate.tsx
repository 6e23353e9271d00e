import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { usePlayFormatters } from './play-labels.ts';
import { useScheduleDate } from './use-today.ts';

/** A row's line that says when its song was last played. A null `date` means never. */
export function PlayedDate({ date }: { date: string | null }): ReactElement {
  const translate = useTranslate();
  const { formatPlayDate } = usePlayFormatters(useScheduleDate());
  return (
    <Text preset="secondary" color="textMuted">
      {date ? translate('history.played', { play: formatPlayDate(date) }) : translate('history.neverPlayed')}
    </Text>
  );
}
