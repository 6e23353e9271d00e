import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { RejectedEdit } from '../../data/sync/unsent-queries.ts';
import { useFormatEditTime } from '../../i18n/use-format-edit-time.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

interface RejectedTextBottomSheetProps {
  isOpen: boolean;
  title: string;
  edits: readonly RejectedEdit[];
  onClose: () => void;
}

/** Shows the whole text of each of `edits`. Lines do not wrap, so that chords stay above their syllables. */
export function RejectedTextBottomSheet({
  edits,
  ...bottomSheetProps
}: RejectedTextBottomSheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  return (
    <BottomSheet {...bottomSheetProps}>
      <View style={styles.versions}>
        {edits.map(({ mutationId, editedAt, fields: { body, originalKey: key } }) => (
          <View key={mutationId} style={styles.version}>
            <Text preset="secondary" color="textMuted">
              {joinLabels(formatEditTime(editedAt), key && translate('recovery.conflict.key', { key }))}
            </Text>
            <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.body}>
              <Text preset="monospace" selectable>
                {body}
              </Text>
            </ScrollView>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  versions: { gap: SPACING.lg },
  version: { gap: SPACING.xs },
  frame: { borderRadius: RADIUS.badge, backgroundColor: colors.background },
  body: { padding: SPACING.md },
}));
