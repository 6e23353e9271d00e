import type { ChordPosition, EditableRow } from '@setlist/chords';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHORUS_INDENT, CHORUS_RULE_WIDTH } from '../../../components/chord-sheet/layout/sheet-metrics.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { SPACING } from '../../../ui/tokens.ts';
import { ChordCell, SymbolSpacer, type CellOptions } from './ChordCell.tsx';
import { getWordAt, listRunGroups, type Cell, type CellRun } from './row-cells.ts';

interface EditableRowViewProps {
  row: EditableRow;
  rowIndex: number;
  /** Undefined unless the selection is in this row. */
  selection: ChordPosition | undefined;
  draggedText: string | undefined;
  options: CellOptions;
}

function Words({ row, rowIndex, selection, draggedText, options }: EditableRowViewProps): ReactElement {
  const styles = useStyles();
  const isSelected = ({ lyricIndex, symbolIndex }: Cell): boolean =>
    selection?.lyricIndex === lyricIndex && selection.symbolIndex === symbolIndex;

  function renderRun(cells: CellRun, runIndex: number): ReactElement {
    const symbol = cells[0]?.symbol;
    return (
      <View key={runIndex} style={[styles.run, cells.some(isSelected) && styles.selected]}>
        {symbol && <SymbolSpacer symbol={symbol} shownKey={options.shownKey} />}
        <View style={styles.wrapping}>
          {cells.map((cell, cellIndex) => (
            <ChordCell
              key={cellIndex}
              cell={cell}
              rowIndex={rowIndex}
              word={getWordAt(row.lyrics, cell.lyricIndex)}
              hasLyrics={row.lyrics.trim() !== ''}
              isSelected={isSelected(cell)}
              draggedText={draggedText}
              options={options}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.wrapping}>
      {listRunGroups(row).map((runs, groupIndex) => (
        <View key={groupIndex} style={[styles.wrapping, runs.flat().some(isSelected) && styles.selected]}>
          {runs.map(renderRun)}
        </View>
      ))}
    </View>
  );
}

export function EditableRowView(props: EditableRowViewProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { kind, label, lyrics, isChorus } = props.row;
  return (
    <View style={[styles.row, isChorus && styles.chorusRow, kind === 'gap' && styles.gap]}>
      {label ? (
        <Text role="heading" preset="overline" color="textMuted" style={styles.note}>
          {label}
        </Text>
      ) : null}
      {(kind === 'lyrics' || kind === 'chords') && <Words {...props} />}
      {(kind === 'comment' || kind === 'tablature') && (
        <Text preset="secondary" color="textMuted" style={styles.note}>
          {kind === 'comment' ? lyrics : translate('editor.chords.tablature')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 1 },
  chorusRow: {
    borderLeftWidth: CHORUS_RULE_WIDTH,
    borderLeftColor: colors.accent,
    paddingLeft: CHORUS_INDENT - CHORUS_RULE_WIDTH,
  },
  gap: { height: SPACING.lg },
  note: { paddingTop: SPACING.xs },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  run: { maxWidth: '100%' },
  selected: { zIndex: 1 },
}));
