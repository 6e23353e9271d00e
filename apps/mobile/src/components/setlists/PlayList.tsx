import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildSongHistoryQuery, type HistoryScope } from '../../data/setlists/history-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { usePlayFormatters } from './play-labels.ts';

/** The rows are not virtualized, and a weekly song has hundreds of plays. */
const PAGE_SIZE = 20;

interface PlayListProps {
  songId: string;
  scope: HistoryScope;
  /** The number of rows before "Show more". */
  initialRowCount: number;
}

/** When, where and in which key a song was played. Renders nothing for a song that never was. */
export function PlayList({ songId, scope, initialRowCount }: PlayListProps): ReactElement | null {
  const translate = useTranslate();
  const { formatKey, formatPlayDate } = usePlayFormatters(scope.scheduleDate);
  const [rowLimit, setRowLimit] = useState(initialRowCount);
  const {
    data: history,
    isError,
    refetch,
  } = useDatabaseQuery(buildSongHistoryQuery(songId, scope, rowLimit));

  if (isError) {
    const retry = { label: translate('common.retry'), onPress: refetch };
    return <Banner tone="danger" message={translate('common.error.loadFailed')} action={retry} />;
  }
  if (!history?.playCount) return null;
  return (
    <View>
      <SectionHeader title={translate('history.playCount', { count: history.playCount })} />
      {history.plays.map((play) => (
        <View key={play.setlistId} accessible style={styles.row}>
          <Text preset="secondaryStrong" color="accent" style={styles.key}>
            {formatKey(play) ?? '–'}
          </Text>
          <Text preset="secondary" numberOfLines={2} style={styles.event}>
            {joinLabels(play.setlistName, play.venue)}
          </Text>
          <Text preset="secondary" color="textMuted" numberOfLines={2} style={styles.details}>
            {joinLabels(play.singer?.name, play.date && formatPlayDate(play.date))}
          </Text>
        </View>
      ))}
      {history.playCount > history.plays.length && (
        <Button
          variant="text"
          size="compact"
          label={translate('setlists.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  key: { minWidth: 34 },
  event: { flex: 1 },
  details: { maxWidth: '45%', textAlign: 'right' },
});
