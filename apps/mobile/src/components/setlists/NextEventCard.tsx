import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildUndownloadedPageCountQuery } from '../../data/pages/page-queries.ts';
import type { SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import { getReadiness } from '../../data/setlists/setlist-readiness.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { buildSessionHref } from '../../navigation/session-route.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { Card } from '../../ui/lists/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { AttendanceButtons } from './AttendanceButtons.tsx';
import { ChangeCount } from './ChangeCount.tsx';
import { useEventDayFormatter, useTimingFormatters } from './setlist-labels.ts';
import { DateBadge } from './SetlistListRow.tsx';

const READINESS_STYLES = {
  ready: { icon: CircleCheck, color: 'positive' },
  empty: { icon: Music, color: 'textMuted' },
  notDownloaded: { icon: CloudDownload, color: 'danger' },
  pagesNotDownloaded: { icon: CloudDownload, color: 'danger' },
  removed: { icon: TriangleAlert, color: 'danger' },
} as const;

interface NextEventCardProps {
  setlist: SetlistSummary;
  isSelected: boolean;
}

export function NextEventCard({ setlist, isSelected }: NextEventCardProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const formatEventDay = useEventDayFormatter();
  const { formatSummary } = useTimingFormatters();
  const { data: undownloadedPageCount } = useDatabaseQuery(buildUndownloadedPageCountQuery(setlist.id));
  const { status, count } = getReadiness(setlist, undownloadedPageCount ?? 0);
  const { icon, color } = READINESS_STYLES[status];

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable onPress={() => router.navigate(getSetlistHref(setlist.id))} style={styles.summary}>
        <View style={styles.header}>
          <View aria-hidden>
            <DateBadge date={setlist.date} isHighlighted />
          </View>
          <View style={styles.titles}>
            <Text preset="overline" color="accent">
              {translate('setlists.next.overline', { day: formatEventDay(setlist) })}
            </Text>
            <Text preset="title" numberOfLines={2}>
              {setlist.name}
            </Text>
          </View>
        </View>
        <Text preset="secondary" color="textMuted">
          {joinLabels(
            translate(`setlists.kind.${setlist.kind}`),
            setlist.bandName ?? translate('setlists.personal'),
            setlist.venue,
            formatSummary(setlist),
          )}
        </Text>
        <ChangeCount setlistId={setlist.id} />
      </Touchable>
      <AttendanceButtons setlist={setlist} style={styles.answers} />
      <View style={styles.footer}>
        <View style={[styles.readiness, undownloadedPageCount === undefined && styles.hidden]}>
          <Icon icon={icon} size={18} color={color} />
          <Text preset="secondaryStrong" color={color} style={styles.readinessText}>
            {translate(`setlists.readiness.${status}`, { count })}
          </Text>
        </View>
        {status === 'empty' ? (
          <Button
            size="compact"
            icon={Plus}
            label={translate('common.add')}
            onPress={() => router.navigate(getSetlistHref(setlist.id))}
            style={styles.button}
          />
        ) : (
          <Button
            size="compact"
            icon={Play}
            label={translate('setlists.next.start')}
            accessibilityLabel={translate('setlists.next.startLabel', { name: setlist.name })}
            isDisabled={setlist.playableCount === 0}
            onPress={() => router.navigate(buildSessionHref({ kind: 'setlist', id: setlist.id }))}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  // The touch target covers the card's padding.
  summary: {
    gap: SPACING.sm,
    margin: -SPACING.lg,
    marginBottom: 0,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  // When both do not fit on one line, the button takes a line of its own.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  readiness: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  hidden: { opacity: 0 },
  readinessText: { flexShrink: 1 },
  answers: { marginBottom: SPACING.md },
  button: { flexGrow: 1 },
});
