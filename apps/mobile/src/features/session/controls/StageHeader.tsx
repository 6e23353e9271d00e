import Radio from 'lucide-react-native/icons/radio';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describePartKey } from '../../../components/part/part-labels.ts';
import { isRequest, listCountedIds } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ProgressBar } from '../../../ui/feedback/ProgressBar.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import type { RoleStatus } from '../follow/role-status.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import type { QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import { BarText } from './BarText.tsx';
import { CurrentKeyButton } from './CurrentKeyButton.tsx';
import { useExitConfirmation } from './use-exit-confirmation.ts';

interface StageHeaderProps {
  queue: QueueState;
  roleStatus: RoleStatus | undefined;
  /** Shown under the title when `roleStatus` is undefined. */
  subtitle: string | null | undefined;
  onExit: () => void;
  onKeyPress: () => void;
  onOptionsPress: () => void;
  onPositionPress: () => void;
  /** Shown in the bar on a wide screen, and otherwise under it. */
  children?: ReactNode;
}

function Titles({
  queue,
  roleStatus: status,
  subtitle,
}: Pick<StageHeaderProps, 'queue' | 'roleStatus' | 'subtitle'>): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const getItemLabels = useItemLabels(queue);
  const { isCompact } = usePageFrame();
  const { currentItem } = queue;
  const detail = status?.text ?? (isRequest(currentItem) ? translate('session.request') : subtitle);
  const { title, keyName, partKey } = getItemLabels(currentItem);
  const partKeyLabel = describePartKey({ partKey, soundingKey: keyName }, translate);
  // A compact bar would truncate the concert key, and `CurrentKeyButton` already shows `partKey`.
  const partCaption = isCompact ? `${translate('part.concert')} ${keyName}` : partKeyLabel;
  const color = status?.isSynchronized ? 'positive' : 'textMuted';
  return (
    <>
      <View accessible role="heading" aria-label={joinLabels(title, partKeyLabel ?? keyName)}>
        <BarText preset="bodyStrong">{title}</BarText>
      </View>
      {partKeyLabel ? (
        <BarText preset="caption" color="accent">
          {partCaption}
        </BarText>
      ) : null}
      {detail && (status || !partKeyLabel) ? (
        <View style={styles.detailRow}>
          {status && <Icon icon={Radio} size={14} color={color} />}
          <BarText preset="caption" color={color} style={styles.detail}>
            {detail}
          </BarText>
        </View>
      ) : null}
    </>
  );
}

export function StageHeader({
  queue,
  roleStatus,
  subtitle,
  onExit,
  onKeyPress,
  onOptionsPress,
  onPositionPress,
  children,
}: StageHeaderProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { fitsTwoColumns: isWide } = usePageFrame();
  const { keyName, partKey } = useItemLabels(queue)(queue.currentItem);
  const { isAwaitingConfirmation, requestExit } = useExitConfirmation(onExit);
  const { items, currentItem } = queue;
  const songCount = listCountedIds(items).length;
  const reachedIds = listCountedIds(items.slice(0, items.indexOf(currentItem) + 1));
  const position = `${reachedIds.at(-1) === currentItem.id ? reachedIds.length : '–'}/${songCount}`;

  return (
    <View>
      <View
        style={[styles.bar, { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }]}
      >
        <IconButton
          icon={X}
          variant={isAwaitingConfirmation ? 'filled' : 'plain'}
          color={isAwaitingConfirmation ? undefined : 'textMuted'}
          label={translate('session.exit')}
          onPress={requestExit}
        />
        {keyName && !isAwaitingConfirmation ? (
          <CurrentKeyButton keyName={partKey ?? keyName} onPress={onKeyPress} />
        ) : null}
        <View style={styles.titles}>
          {isAwaitingConfirmation ? (
            <BarText preset="secondaryStrong" color="accent" numberOfLines={2}>
              {translate('session.exit.hint')}
            </BarText>
          ) : (
            <Titles queue={queue} roleStatus={roleStatus} subtitle={subtitle} />
          )}
        </View>
        {isWide && <View style={styles.wideSlot}>{children}</View>}
        <IconButton
          icon={SlidersHorizontal}
          color="textMuted"
          label={translate('session.options')}
          onPress={onOptionsPress}
        />
        <Touchable
          aria-label={translate('session.jump.open', { position })}
          onPress={onPositionPress}
          style={styles.positionTarget}
        >
          <View style={styles.positionPill}>
            <BarText preset="secondaryStrong">{position}</BarText>
          </View>
        </Touchable>
      </View>
      <ProgressBar
        label={translate('session.progress')}
        value={reachedIds.length}
        max={songCount}
        height={2}
      />
      {!isWide && children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 60,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  titles: { flex: 1, marginLeft: SPACING.sm },
  wideSlot: { maxWidth: '55%' },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detail: { flex: 1 },
  positionTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  positionPill: {
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
}));
