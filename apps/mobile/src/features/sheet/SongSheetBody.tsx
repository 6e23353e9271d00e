import FileMusic from 'lucide-react-native/icons/file-music';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChordSheet } from '../../components/chord-sheet/ChordSheet.tsx';
import { useSheetLayout } from '../../components/chord-sheet/use-sheet-layout.ts';
import { ChordDiagramBottomSheet } from '../../components/diagrams/ChordDiagramBottomSheet.tsx';
import { DiagramStrip } from '../../components/diagrams/DiagramStrip.tsx';
import { useDiagramOptions } from '../../components/diagrams/use-diagram-options.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { RESET_ROW_HEIGHT } from './KeyResetButtons.tsx';
import { TOOLBAR_OVERLAP } from './SheetToolbar.tsx';
import { useChordDiagram } from './use-chord-diagram.ts';
import { useEditChord } from './use-edit-chord.ts';
import { clamp } from 'es-toolkit/math/clamp';
import { countColumns, getColumnWidth } from '../../components/chord-sheet/layout/paginate-sheet.ts';
import { useIsWideSheet, WIDE_SHEET_MARGIN } from './use-is-wide-sheet.ts';

/** On a phone in landscape, the sheet is a centered column that grows with the font size. */
const MAX_WIDTH_EMS = 38;
const MIN_COLUMN_WIDTH_EMS = 15;
const MAX_COLUMN_COUNT = 3;
/** Four diagrams, and the button that hides them. */
const SIDE_STRIP_WIDTH = 344;

function NoLyricsState({ onShowChords }: { onShowChords: () => void }): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon={MicOff}
      tone="neutral"
      title={translate('sheet.noLyrics.title')}
      message={translate('sheet.noLyrics.message')}
    >
      <Button variant="muted" label={translate('sheet.showChords')} onPress={onShowChords} />
    </EmptyState>
  );
}

function EmptyBodyState({ onEdit }: { onEdit?: () => void }): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon={FileMusic}
      title={translate('sheet.empty.title')}
      message={translate(onEdit ? 'sheet.empty.ownMessage' : 'sheet.empty.sharedMessage')}
    >
      {onEdit && <Button icon={Pencil} label={translate('sheet.empty.action')} onPress={onEdit} />}
    </EmptyState>
  );
}

interface SongSheetBodyProps {
  songId: string;
  sheet: PlayerSheet;
  hasBody: boolean;
  header: ReactNode;
  /** Undefined for a bandmate's song. */
  onEdit?: () => void;
}

/** The scrolling part of the song sheet. */
export function SongSheetBody({ songId, sheet, hasBody, onEdit, header }: SongSheetBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { showsDiagrams, updateSettings } = useReadingSettings();
  const diagramOptions = useDiagramOptions(sheet.sourceLines);
  const { showChord, diagramProps } = useChordDiagram(diagramOptions);
  const editChord = useEditChord(songId, sheet);
  const isWide = useIsWideSheet();
  const { lines, notation, view } = sheet;
  const safeWidth = usePaneWidth() - insets.left - insets.right;
  const emSize = view.fontSize * fontScale;
  const width = isWide
    ? safeWidth - 2 * WIDE_SHEET_MARGIN
    : Math.min(safeWidth - 2 * SCREEN_MARGIN, emSize * MAX_WIDTH_EMS);
  const columnCount = isWide
    ? clamp(countColumns(width, emSize * MIN_COLUMN_WIDTH_EMS), 1, MAX_COLUMN_COUNT)
    : 1;
  const toolbarHeight = 2 * TOOLBAR_OVERLAP + Math.max(insets.bottom, SPACING.md);
  // The toolbar of a wide sheet floats over it whole.
  const coveredHeight = isWide ? toolbarHeight : TOOLBAR_OVERLAP;
  const layout = useSheetLayout({
    lines,
    notation,
    fontSize: view.fontSize,
    width: getColumnWidth(width, columnCount),
  });
  const emptyState =
    hasBody && notation === 'lyrics' ? (
      <NoLyricsState onShowChords={() => sheet.updateView({ notation: 'chords' })} />
    ) : (
      <EmptyBodyState onEdit={onEdit} />
    );

  return (
    <>
      <ChordSheet
        layout={layout}
        columnCount={columnCount}
        viewportHeight={windowHeight - insets.top - MIN_TOUCH_SIZE - toolbarHeight}
        header={
          <View style={isWide && styles.wideHeader}>
            <View style={isWide && styles.summary}>{header}</View>
            {showsDiagrams && notation === 'chords' && (
              <DiagramStrip
                lines={lines}
                options={diagramOptions}
                onChordPress={showChord}
                onCollapse={() => updateSettings({ showsDiagrams: false })}
                style={isWide && styles.sideStrip}
              />
            )}
          </View>
        }
        footer={layout.rows.length === 0 && emptyState}
        contentContainerStyle={[
          styles.content,
          {
            paddingHorizontal: (safeWidth - width) / 2,
            paddingBottom: coveredHeight + RESET_ROW_HEIGHT + SPACING.sm,
          },
        ]}
        onChordPress={showChord}
        onChordLongPress={editChord}
      />
      <ChordDiagramBottomSheet {...diagramProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  wideHeader: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxxl },
  summary: { flex: 1 },
  sideStrip: { width: SIDE_STRIP_WIDTH, marginLeft: -SPACING.md, marginRight: -SPACING.md, borderWidth: 0 },
});
