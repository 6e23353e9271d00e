import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon.tsx';
import { createThemedStyles } from '../theme.ts';
import { RADIUS } from '../tokens.ts';

/** The visible state of a `ListRow` with `role="checkbox"`. The row handles the press. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: RADIUS.pill,
  },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
