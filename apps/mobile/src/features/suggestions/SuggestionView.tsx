import { parseSheet } from '@setlist/chords';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPreview } from '../../components/chord-sheet/SheetPreview.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { buildSongSharesQuery } from '../../data/bands/sharing-queries.ts';
import type { SuggestionDetail } from '../../data/suggestions/suggestion-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useFormatEditTime } from '../../i18n/use-format-edit-time.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';
import { ChangeCards } from './ChangeCards.tsx';
import { SuggestionButtons } from './SuggestionButtons.tsx';
import { SuggestionStatusBanner } from './SuggestionStatusBanner.tsx';
import { useSuggestionReview } from './use-suggestion-review.ts';

/** Several times the length of a song, and a bound on the time to open a whole songbook. */
const MAX_SHOWN_ROW_COUNT = 400;

function Byline({ detail: { suggestion, author } }: { detail: SuggestionDetail }): ReactElement {
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  return (
    <View style={styles.byline}>
      <Avatar name="?" {...author} size={40} />
      <View style={styles.bylineTexts}>
        <Text preset="secondary" color="textMuted">
          <Text preset="bodyStrong">{author?.name ?? translate('suggestions.formerMember')}</Text>
          {` · ${formatEditTime(suggestion.createdAt)}`}
        </Text>
        {suggestion.message !== null && <Text color="textMuted">{suggestion.message}</Text>}
      </View>
    </View>
  );
}

function AffectedBands({ songId }: { songId: string }): ReactElement | null {
  const translate = useTranslate();
  const { data: shares } = useDatabaseQuery(buildSongSharesQuery(songId));
  if (!shares) return null;
  const names = shares.map(({ bandName }) => bandName).join(', ');
  return (
    <Text
      preset="caption"
      color="textMuted"
      numberOfLines={3}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.affectedBands}
    >
      {translate('suggestions.affectedBands', { count: shares.length, names })}
    </Text>
  );
}

export function SuggestionView({ detail }: { detail: SuggestionDetail }): ReactElement {
  const translate = useTranslate();
  const review = useSuggestionReview(detail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { suggestion, song, band } = detail;
  const needsDecision = song.ownerId === useAccount().userId && suggestion.status === 'pending';
  return (
    <Screen
      isScrollable
      header={<StackHeader fallbackHref={getSongHref(song.id)} />}
      footer={
        <>
          {needsDecision && review.changeCount > 0 && <AffectedBands songId={song.id} />}
          <SuggestionButtons detail={detail} review={review} />
        </>
      }
    >
      <ScreenTitle overline={joinLabels(translate('suggestions.title'), band.bandName)} title={song.title} />
      <View style={styles.content}>
        <Byline detail={detail} />
        <SuggestionStatusBanner detail={detail} review={review} />
        <ChangeCards review={review} />
        {review.changeCount > 0 && (
          <Button
            variant="text"
            size="compact"
            label={translate('suggestions.readWholeSong')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <BottomSheet
        isOpen={isSheetOpen}
        title={song.title}
        subtitle={translate('suggestions.wholeSong')}
        onClose={() => setIsSheetOpen(false)}
      >
        <SheetPreview lines={parseSheet(review.after.body)} maxRowCount={MAX_SHOWN_ROW_COUNT} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bylineTexts: { flex: 1 },
  affectedBands: { textAlign: 'center' },
});
