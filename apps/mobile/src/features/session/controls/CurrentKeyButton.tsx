import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { createThemedStyles } from '../../../ui/theme.ts';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { BarText } from './BarText.tsx';

const SIZE = 48;

/** Shows the key of the current song, and opens the key picker. */
export function CurrentKeyButton({
  keyName,
  onPress,
}: {
  keyName: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <Touchable
      aria-label={translate('session.key.change', { keyName })}
      onPress={onPress}
      style={styles.badge}
    >
      <BarText preset="title" color="accent" style={[styles.key, keyName.length > 2 && styles.longKey]}>
        {keyName}
      </BarText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: SIZE,
    height: SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.accentMuted,
  },
  key: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32 },
  longKey: { fontSize: 22 },
}));
