import type { SongPage } from '@setlist/protocol';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageList } from '../../components/pages/PageList.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { Text } from '../../ui/Text.tsx';
import { FLOATING_SHADOW, RADIUS, READABLE_WIDTH, SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';

/** The last page can scroll clear of the Play button. */
const FOOTER_HEIGHT = 88;

interface SongPagesProps {
  pages: SongPage[];
  header: ReactElement;
  onPlay: () => void;
}

/** What the song sheet shows in place of the text and its toolbar. */
export function SongPages({ pages, header, onPlay }: SongPagesProps): ReactElement {
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const safeWidth = usePaneWidth() - insets.left - insets.right;
  const footer = (
    <Text preset="secondary" color="textMuted" style={styles.footer}>
      {translate('pages.fixedKey')}
    </Text>
  );
  return (
    <View style={styles.column}>
      <PageList
        pages={pages}
        width={Math.min(safeWidth, READABLE_WIDTH.maxWidth) - 2 * SCREEN_MARGIN}
        header={header}
        footer={footer}
      />
      <Button
        icon={Play}
        label={translate('sheet.play')}
        onPress={onPlay}
        style={[styles.playButton, { bottom: Math.max(insets.bottom, SPACING.md) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH, flex: 1, paddingHorizontal: SCREEN_MARGIN },
  footer: { minHeight: FOOTER_HEIGHT, textAlign: 'center' },
  playButton: {
    position: 'absolute',
    right: SPACING.md,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
