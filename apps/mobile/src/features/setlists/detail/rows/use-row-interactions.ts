import type { AccessibilityActionEvent, AccessibilityActionInfo } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useTranslate } from '../../../../i18n/use-translate.ts';

export interface RowCallbacks {
  onPress: (itemId: string) => void;
  onMove: (itemId: string, offset: 1 | -1) => void;
}

interface RowInteractions {
  onPress: () => void;
  onLongPress: () => void;
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (event: AccessibilityActionEvent) => void;
}

/** Returns the props that make a row draggable by a long press, and movable by a screen reader. */
export function useRowInteractions(itemId: string, { onPress, onMove }: RowCallbacks): RowInteractions {
  const translate = useTranslate();
  return {
    onPress: () => onPress(itemId),
    onLongPress: useReorderableDrag(),
    accessibilityActions: [
      { name: 'moveUp', label: translate('setlists.item.moveUp') },
      { name: 'moveDown', label: translate('setlists.item.moveDown') },
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'moveUp') onMove(itemId, -1);
      if (actionName === 'moveDown') onMove(itemId, 1);
    },
  };
}
