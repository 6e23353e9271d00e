import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import type { QueueState } from '../queue/queue-state.ts';
import { BarText } from './BarText.tsx';
import { useNextItemLabels } from './use-next-item-labels.ts';

interface NextItemButtonProps {
  queue: QueueState;
  /** Shows only the arrow. `NextItemLine` then names the item. */
  isCompact: boolean;
  onPress: () => void;
}

/** Shows the title and key of the next item. A queue of one item has no such button. */
export function NextItemButton({ queue, isCompact, onPress }: NextItemButtonProps): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const labels = useNextItemLabels(queue);
  if (queue.items.length === 1) return null;
  const arrowProps = {
    icon: ChevronRight,
    label: translate('session.nextSong'),
    isDisabled: !labels,
    onPress,
  };
  if (isCompact) return <IconButton {...arrowProps} variant="muted" style={styles.compactArrow} />;

  return (
    <View style={styles.pill}>
      {labels ? (
        <Touchable onPress={onPress} style={styles.texts}>
          <View role="group" aria-label={labels.accessibleName}>
            <BarText preset="caption" color="textMuted">
              {translate('session.upNext')}
              {labels.keyName ? (
                <BarText preset="chord" color="accent">{` ${labels.keyName}`}</BarText>
              ) : null}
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
      <IconButton {...arrowProps} style={styles.arrow} />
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
  compactArrow: { width: 52, height: 52, marginLeft: 'auto' },
  title: { fontSize: 18 },
}));
