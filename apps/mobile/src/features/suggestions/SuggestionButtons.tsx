import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import type { SuggestionDetail } from '../../data/suggestions/suggestion-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../ui/tokens.ts';
import { useSuggestionActions, type SuggestionActionName } from './use-suggestion-actions.ts';
import type { SuggestionReview } from './use-suggestion-review.ts';

interface SuggestionButtonsProps {
  detail: SuggestionDetail;
  review: SuggestionReview;
}

/** What the user can do with the suggestion: as the song's owner, as its author, or for the band. */
export function SuggestionButtons({ detail, review }: SuggestionButtonsProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const [runAction, isRunning] = useSuggestionActions(detail, review.after);
  const { suggestion, song, band } = detail;
  const { status } = suggestion;
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;

  function getButtonProps(name: SuggestionActionName): ComponentProps<typeof Button> {
    const label = translate(`suggestions.${name}`, { count: review.changeCount });
    return { label, isDisabled: isRunning, onPress: () => runAction(name) };
  }

  // The author also owns the song after their suggestion has followed their corrected copy.
  const isOwner = song.ownerId === userId;
  if (isOwner && status === 'pending') {
    return (
      <View style={isStacked ? styles.column : styles.row}>
        <Button {...getButtonProps('decline')} variant="muted" />
        <Button {...getButtonProps('accept')} icon={Check} style={styles.mainButton} />
      </View>
    );
  }

  const isAuthor = suggestion.authorId === userId;
  const canCorrectCopy = !isOwner && band.canReplaceSong && status !== 'accepted' && review.changeCount > 0;
  return (
    <>
      {canCorrectCopy && <Button {...getButtonProps('correctCopy')} />}
      {isAuthor && status === 'pending' && <Button {...getButtonProps('withdraw')} variant="muted" />}
      {isAuthor && status === 'accepted' && <Button {...getButtonProps('dismiss')} />}
      {isAuthor && status === 'declined' && (
        <View style={isStacked ? styles.column : styles.row}>
          <Button {...getButtonProps('dismiss')} variant="muted" />
          <Button {...getButtonProps('keepOwnCopy')} variant="muted" style={styles.mainButton} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: 10 },
  mainButton: { flexGrow: 1, flexShrink: 1 },
});
