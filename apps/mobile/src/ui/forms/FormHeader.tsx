import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';

interface FormHeaderProps {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  /** Defaults to "Save". */
  saveLabel?: string;
  isSaving?: boolean;
}

export function FormHeader({
  title,
  onCancel,
  onSave,
  saveLabel,
  isSaving = false,
}: FormHeaderProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View style={styles.header}>
      <Touchable onPress={() => onCancel()} style={styles.target}>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {translate('common.cancel')}
        </Text>
      </Touchable>
      <Text
        role="heading"
        preset="bodyStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
      <Touchable aria-busy={isSaving} disabled={isSaving} onPress={() => onSave()} style={styles.target}>
        <View style={styles.savePill}>
          <Text preset="bodyStrong" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {saveLabel ?? translate('common.save')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  target: { minWidth: 72, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flex: 1, textAlign: 'center' },
  savePill: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
