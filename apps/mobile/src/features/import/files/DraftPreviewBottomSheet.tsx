import { parseSheet } from '@setlist/chords';
import type { SongDraft } from '@setlist/song-formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPreview } from '../../../components/chord-sheet/SheetPreview.tsx';
import { PageThumbnail } from '../../../components/pages/PageThumbnail.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { DraftChips } from '../DraftChips.tsx';

const PAGE_BOUNDS = { width: 280, height: 390 };

interface DraftPreviewBottomSheetProps {
  /** Null closes the sheet. */
  song: SongDraft | null;
  onClose: () => void;
}

export function DraftPreviewBottomSheet({ song, onClose }: DraftPreviewBottomSheetProps): ReactElement {
  const lines = parseSheet(song?.body ?? '');
  const firstPage = song?.body.trim() === '' ? song.pages?.[0] : undefined;
  return (
    <BottomSheet
      isOpen={song !== null}
      onClose={onClose}
      title={song?.title ?? ''}
      subtitle={song?.artistName}
    >
      <View style={styles.content}>
        {song && <DraftChips draft={song} />}
        {firstPage ? (
          <View style={styles.page}>
            <PageThumbnail page={firstPage} pageNumber={1} bounds={PAGE_BOUNDS} />
          </View>
        ) : (
          <SheetPreview lines={lines} />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm }, page: { alignItems: 'center' } });
