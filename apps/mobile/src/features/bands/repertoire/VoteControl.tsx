import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEntryVotes } from './use-entry-votes.ts';

const VOTE_BUTTONS = {
  against: { value: -1, icon: ThumbsDown, color: 'danger' },
  for: { value: 1, icon: ThumbsUp, color: 'positive' },
} as const;

interface VoteControlProps {
  entry: EntrySummary;
  onVote: () => void;
}

/** The score of an entry between its two vote buttons. */
export function VoteControl({ entry, onVote }: VoteControlProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { votes, isEntryRemoved, castVote } = useEntryVotes(entry);
  const score = String(votes.score).replace('-', '−');

  function renderButton(direction: keyof typeof VOTE_BUTTONS): ReactElement {
    const { value, icon, color } = VOTE_BUTTONS[direction];
    const isSelected = votes.ownVote === value;
    return (
      <Touchable
        aria-label={translate(`repertoire.vote.${direction}`, { title: entry.title })}
        isSelected={isSelected}
        disabled={isEntryRemoved}
        onPress={() => {
          onVote();
          void castVote(value);
        }}
        style={[styles.button, isSelected && styles[direction]]}
      >
        <Icon icon={icon} size={19} color={isSelected ? color : 'textMuted'} />
      </Touchable>
    );
  }

  return (
    <View style={styles.control}>
      {renderButton('against')}
      <Text
        aria-label={translate('repertoire.vote.score', { title: entry.title, score })}
        color={votes.score === 0 ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.score}
      >
        {score}
      </Text>
      {renderButton('for')}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  against: { backgroundColor: colors.dangerMuted },
  for: { backgroundColor: colors.positiveMuted },
  score: { minWidth: 20, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
}));
