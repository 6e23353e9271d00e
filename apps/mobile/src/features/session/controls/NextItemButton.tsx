import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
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
  const keyName = labels?.partKey ?? labels?.keyName;

  return (
    <View style={styles.pill}>
      {labels ? (
        <Touchable onPress={onPress} style={styles.texts}>
          <View
            role="group"
            aria-label={`${translate('session.upNext')} ${joinLabels(labels.title, keyName)}`}
          >
            <BarText preset="caption" color="textMuted">
              {translate('session.upNext')}
              {keyName ? <BarText preset="chord" color="accent">{` ${keyName}`}</BarText> : null}
            </BarText>
            <BarText preset="bodyStrong" style={styles.title}>
              {labels.title}
            </BarText>
          </View>
        </Touchable>
      ) : (
        <View style={styles.texts}>
          <BarText preset="secondaryStrong" color="textMuted">
            {translate('session.endOfQueue')}
          </BarText>
        </View>
      )}
      <IconButton
        icon={ChevronRight}
        label={translate('session.nextSong')}
        isDisabled={!labels}
        onPress={onPress}
        style={styles.arrow}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    maxWidth: 320,
    minHeight: 56,
    marginLeft: 'auto',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.xl },
  arrow: { height: 'auto' },
  title: { fontSize: 18 },
}));
