import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SONG_ACTIONS, type SongActionName } from '../../components/song-list/use-song-actions.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { useBackButton } from '../../ui/screen/use-back-button.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const TOOLBAR_HEIGHT = 60;

interface SelectionToolbarProps {
  isDisabled: boolean;
  onAction: (name: SongActionName) => void;
  /** Called for Android's back button. */
  onClose: () => void;
}

/** Overlaps the end of the list before it by half of its height, so that no row shows under it. */
export function SelectionToolbar({ isDisabled, onAction, onClose }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  useBackButton(useIsFocused(), onClose);
  return (
    <View style={styles.toolbar}>
      {SONG_ACTIONS.map(({ name, icon, labelKey, shortLabelKey }) => {
        const color = name === 'delete' ? 'danger' : 'text';
        return (
          <Touchable
            key={name}
            aria-label={translate(labelKey)}
            disabled={isDisabled}
            onPress={() => onAction(name)}
            style={styles.action}
          >
            <Icon icon={icon} color={color} />
            <Text
              preset="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {translate(shortLabelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    marginTop: -TOOLBAR_HEIGHT / 2,
    marginBottom: SPACING.md,
    marginHorizontal: -SPACING.sm,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  action: {
    flex: 1,
    minHeight: TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
