import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import type { Size } from '../../services/images/image-size.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, useTheme } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';

const ICONS = { downloading: null, notUploaded: CloudUpload, offline: CloudOff, damaged: ImageOff };
/** A smaller placeholder has room only for its icon. */
const MIN_SIDE_FOR_TEXT = 170;

type PagePlaceholderReason = keyof typeof ICONS;

interface PagePlaceholderProps {
  size: Size;
  label: string;
  /** Undefined for the moment in which a stored image is looked up. */
  reason?: PagePlaceholderReason;
}

/** Has the size of a page whose image cannot be shown, and says why. */
export function PagePlaceholder({ size, label, reason }: PagePlaceholderProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { colors } = useTheme();
  if (!reason) return <View style={[styles.placeholder, size]} />;

  const icon = ICONS[reason];
  const hasText = Math.min(size.width, size.height) >= MIN_SIDE_FOR_TEXT;
  const title = translate(`pages.${reason}.title`);
  const message = translate(`pages.${reason}.message`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${title}. ${message}`}
      style={[styles.placeholder, size]}
    >
      {icon ? (
        <Icon icon={icon} size={hasText ? 32 : 20} color="textMuted" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      )}
      {hasText && (
        <>
          <Text preset="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.text}>
            {title}
          </Text>
          <Text
            preset="secondary"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.text}
          >
            {message}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  text: { maxWidth: 320, paddingHorizontal: SPACING.lg, textAlign: 'center' },
}));
