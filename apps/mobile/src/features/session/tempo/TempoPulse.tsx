import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeatLights } from '../../../components/click/BeatLights.tsx';
import type { Click } from '../../../components/click/use-click.ts';
import { describeTempo } from '../../../components/songs/song-details.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';

/** Shows the beat, whether or not the click sounds. */
export function TempoPulse({ click: { tempo, player } }: { click: Click }): ReactElement | null {
  const translate = useTranslate();
  const { padding } = usePageFrame();
  if (!tempo) return null;
  return (
    <View style={[styles.row, padding]}>
      <BeatLights tempo={tempo} player={player} />
      <Text preset="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {describeTempo(tempo, translate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
