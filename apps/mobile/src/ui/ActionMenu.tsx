import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Action } from './action.ts';
import { BottomSheet } from './BottomSheet.tsx';
import { Icon } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';

export interface MenuAction extends Action {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/** A sheet of actions. It calls `onClose` before the chosen action, so that action can open another sheet. */
export function ActionMenu({ actions, onClose, ...sheetProps }: ActionMenuProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          subtitle={action.description}
          maxLineCount={0}
          leading={<Icon icon={action.icon} color={action.isDestructive ? 'danger' : 'textMuted'} />}
          hasDivider={false}
          isDisabled={action.isDisabled}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
