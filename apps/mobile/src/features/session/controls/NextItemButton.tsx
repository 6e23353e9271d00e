import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { getAdjacentItem, type QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import { BarText } from './BarText.tsx';

/** Shows the title and key of the next item. A queue of one item has no such button. */
export function NextItemButton({
  queue,
  onPress,
}: {
  queue: QueueState;
  onPress: () => void;
}): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const getItemLabels = useItemLabels(queue);
  if (queue.items.length === 1) return null;
  const nextItem = getAdjacentItem(queue, 1);
  const labels = nextItem && getItemLabels(nextItem);
  const description = labels && `${translate('session.upNext')} ${joinLabels(labels.title, labels.keyName)}`;

  return (
    <Touchable
      aria-label={translate('session.nextSong')}
      accessibilityHint={description}
      disabled={!labels}
      onPress={onPress}
      style={styles.pill}
    >
      {labels ? (
        <View role="group" aria-label={description} style={styles.texts}>
          <BarText preset="caption" color="textMuted">
            {translate('session.upNext')}
            {labels.keyName ? <BarText preset="chord" color="accent">{` ${labels.keyName}`}</BarText> : null}
          </BarText>
          <BarText preset="bodyStrong" style={styles.title}>
            {labels.title}
          </BarText>
        </View>
      ) : (
        <BarText preset="secondaryStrong" style={styles.texts}>
          {translate('session.endOfQueue')}
        </BarText>
      )}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 320,
    minHeight: 56,
    marginLeft: 'auto',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  title: { fontSize: 18 },
}));
