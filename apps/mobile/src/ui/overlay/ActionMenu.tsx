import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../action.ts';
import { Icon } from '../Icon.tsx';
import { ListRow } from '../lists/ListRow.tsx';
import { Text } from '../Text.tsx';
import { SPACING } from '../tokens.ts';
import { BottomSheet } from './BottomSheet.tsx';

const ICON_SIZE = 22;

export interface MenuAction extends Action {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A disabled row is dimmed, so its `description`, which gives the reason, is rendered outside it. */
function ActionRow({
  label,
  icon,
  description,
  isDestructive,
  isDisabled,
  onPress,
}: MenuAction): ReactElement {
  return (
    <>
      <ListRow
        title={label}
        titleColor={isDestructive ? 'danger' : 'text'}
        subtitle={!isDisabled && description}
        maxLineCount={0}
        leading={<Icon icon={icon} size={ICON_SIZE} color={isDestructive ? 'danger' : 'textMuted'} />}
        hasDivider={false}
        isDisabled={isDisabled}
        onPress={onPress}
      />
      {isDisabled && description ? (
        <Text preset="secondary" color="textMuted" style={styles.reason}>
          {description}
        </Text>
      ) : null}
    </>
  );
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
  footer?: ReactNode;
}

/** A sheet of actions. It calls `onClose` before the chosen action, so that action can open another sheet. */
export function ActionMenu({ actions, onClose, ...sheetProps }: ActionMenuProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      {actions.map((action) => (
        <ActionRow
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -SPACING.md, marginLeft: ICON_SIZE + SPACING.md, marginBottom: SPACING.sm },
});
