import { parseSheet } from '@setlist/chords';
import type { SongDraft } from '@setlist/song-formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPreview } from '../../../components/chord-sheet/SheetPreview.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { DraftChips } from '../DraftChips.tsx';

interface DraftPreviewBottomSheetProps {
  /** Null closes the sheet. */
  song: SongDraft | null;
  onClose: () => void;
}

export function DraftPreviewBottomSheet({ song, onClose }: DraftPreviewBottomSheetProps): ReactElement {
  const lines = parseSheet(song?.body ?? '');
  return (
    <BottomSheet
      isOpen={song !== null}
      onClose={onClose}
      title={song?.title ?? ''}
      subtitle={song?.artistName}
    >
      <View style={styles.content}>
        {song && <DraftChips draft={song} />}
        <SheetPreview lines={lines} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
