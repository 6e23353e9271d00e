import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { FONT_FAMILIES, RADIUS, type Colors } from '../../ui/tokens.ts';
import {
  CHORUS_INDENT,
  CHORUS_RULE_WIDTH,
  RAISED_SUFFIX_SCALE,
  TABLATURE_PADDING,
  type SheetMetrics,
} from './layout/sheet-metrics.ts';
import { BAR_RULE_WIDTH } from './layout/wrap-bars.ts';

type ViewStyleName =
  | 'row'
  | 'chorusRow'
  | 'horizontal'
  | 'segments'
  | 'symbol'
  | 'chordButton'
  | 'flag'
  | 'joiner'
  | 'bar'
  | 'repeatRule'
  | 'tablatureBlock'
  | 'tablatureContent';
type TextStyleName =
  | 'lyrics'
  | 'chord'
  | 'loneChord'
  | 'raisedSuffix'
  | 'mark'
  | 'repeatStart'
  | 'repeatEnd'
  | 'flagText'
  | 'section'
  | 'segue'
  | 'comment'
  | 'tablature'
  | 'tablatureChords'
  | 'tablatureString';

export type SheetStyles = Record<ViewStyleName, ViewStyle> & Record<TextStyleName, TextStyle>;

const HALF_OPACITY_HEX = '80';

export function buildSheetStyles(metrics: SheetMetrics, colors: Colors): SheetStyles {
  const joinerMargin = metrics.minJoinerWidth / 6;
  const symbolText = { ...metrics.chord, fontFamily: FONT_FAMILIES.bold };
  return StyleSheet.create({
    row: { justifyContent: 'flex-end' },
    chorusRow: {
      borderLeftWidth: CHORUS_RULE_WIDTH,
      borderLeftColor: colors.accent,
      paddingLeft: CHORUS_INDENT - CHORUS_RULE_WIDTH,
    },
    horizontal: { flexDirection: 'row' },
    segments: { flexDirection: 'row', alignItems: 'flex-end' },
    symbol: { flexDirection: 'row', alignItems: 'flex-start', alignSelf: 'flex-start' },
    // Above the lyrics, which would otherwise receive the touches in its `hitSlop`.
    chordButton: { zIndex: 1 },
    flag: {
      paddingHorizontal: metrics.flagPadding,
      borderRadius: metrics.flagPadding,
      backgroundColor: colors.danger,
    },
    joiner: {
      flexGrow: 1,
      minWidth: metrics.minJoinerWidth - 2 * joinerMargin,
      height: Math.max(1, Math.round(metrics.lyrics.fontSize / 16)),
      marginHorizontal: joinerMargin,
      marginTop: Math.round(metrics.lyrics.lineHeight * 0.55),
      backgroundColor: colors.textMuted,
    },
    bar: {
      flexDirection: 'row',
      paddingLeft: metrics.barPadding,
      borderLeftWidth: BAR_RULE_WIDTH,
      borderLeftColor: colors.textMuted + HALF_OPACITY_HEX,
    },
    repeatRule: { borderLeftColor: colors.text },
    repeatStart: { marginLeft: -metrics.barPadding / 2, marginRight: metrics.barPadding, color: colors.text },
    repeatEnd: { marginLeft: 'auto', marginRight: metrics.barPadding / 2, color: colors.text },
    tablatureBlock: { overflow: 'hidden', borderRadius: RADIUS.badge, backgroundColor: colors.surfaceMuted },
    tablatureContent: { padding: TABLATURE_PADDING },
    // The height keeps the chord of a segment that has no lyrics level with the others.
    lyrics: {
      ...metrics.lyrics,
      flexShrink: 0,
      minHeight: metrics.lyrics.lineHeight,
      fontFamily: FONT_FAMILIES.regular,
      color: colors.text,
    },
    chord: { ...symbolText, color: colors.accent },
    loneChord: { alignSelf: 'flex-start' },
    raisedSuffix: {
      ...symbolText,
      fontSize: metrics.chord.fontSize * RAISED_SUFFIX_SCALE,
      lineHeight: metrics.raisedSuffixLineHeight,
      color: colors.accent,
    },
    mark: { ...metrics.chord, fontFamily: FONT_FAMILIES.semibold, color: colors.textMuted },
    flagText: { ...symbolText, color: colors.onAccent },
    section: {
      ...metrics.section,
      fontFamily: FONT_FAMILIES.semibold,
      color: colors.textMuted,
      textTransform: 'uppercase',
    },
    segue: { color: colors.onAccent, backgroundColor: colors.accent, textAlign: 'center' },
    comment: { ...metrics.comment, fontFamily: FONT_FAMILIES.regular, color: colors.textMuted },
    tablature: {
      ...metrics.tablature,
      fontFamily: FONT_FAMILIES.monospace,
      color: colors.text,
    },
    tablatureString: { color: colors.textMuted + HALF_OPACITY_HEX },
    tablatureChords: { color: colors.accent },
  });
}
