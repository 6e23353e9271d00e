import { LIMITS, type SongPage } from '@setlist/protocol';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenPages } from '../../../components/pages/FullScreenPages.tsx';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { encodeImageFile } from '../../../data/pages/encode-pages.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { AddingProgress } from './AddingProgress.tsx';
import { PageGrid } from './PageGrid.tsx';
import { PageSources } from './PageSources.tsx';
import { PageToolbar } from './PageToolbar.tsx';
import { PdfPagePicker } from './PdfPagePicker.tsx';
import { useAddPages } from './use-add-pages.ts';
import { usePageEdits } from './use-page-edits.ts';

interface PagesBottomSheetProps {
  form: SongForm;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds, orders, rotates and removes the pages of `form`. */
export function PagesBottomSheet({ form, isOpen, onClose }: PagesBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { imageEncoder } = useServices();
  const edits = usePageEdits(form);
  const [selectedPageId, setSelectedPageId] = useState<string>();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [pdfFile, setPdfFile] = useState<PickedFile>();
  const adder = useAddPages((page) => {
    setSelectedPageId(page.id);
    edits.appendPage(page);
  });
  const { pages } = edits;
  const maxCount = LIMITS.pagesPerSong - pages.length;
  const selectedPage = pages.find(({ id }) => id === selectedPageId) ?? pages[0];
  const selectedIndex = selectedPage ? pages.indexOf(selectedPage) : -1;

  function handlePagePress(page: SongPage): void {
    if (page.id === selectedPage?.id) setIsEnlarged(true);
    else setSelectedPageId(page.id);
  }

  function movePage(page: SongPage, toIndex: number): void {
    setSelectedPageId(page.id);
    edits.movePage(page, toIndex);
  }

  function removePage(page: SongPage): void {
    setSelectedPageId((pages[selectedIndex + 1] ?? pages[selectedIndex - 1])?.id);
    edits.removePage(page);
  }

  function addImages(files: PickedFile[]): void {
    void adder.addPages(files.map((file) => () => encodeImageFile(file, imageEncoder)));
  }

  function closePdf(): void {
    adder.cancelAdding();
    setPdfFile(undefined);
  }

  function closeBottomSheet(): void {
    adder.cancelAdding();
    onClose();
  }

  const footer = selectedPage && (
    <View style={styles.footer}>
      <PageToolbar edits={{ ...edits, movePage, removePage }} page={selectedPage} pageIndex={selectedIndex} />
      <Button
        size="compact"
        style={styles.doneButton}
        label={translate('common.done')}
        isDisabled={adder.progress !== undefined}
        onPress={closeBottomSheet}
      />
    </View>
  );
  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={closeBottomSheet}
        title={translate('pages.title')}
        layout="list"
        hasUnsavedChanges={adder.progress !== undefined}
        footer={footer}
      >
        <View style={styles.sources}>
          {adder.progress && !pdfFile ? (
            <AddingProgress progress={adder.progress} onStop={adder.cancelAdding} />
          ) : (
            <PageSources maxCount={maxCount} onImagesPick={addImages} onPdfPick={setPdfFile} />
          )}
        </View>
        {selectedPage ? (
          <PageGrid pages={pages} selectedIndex={selectedIndex} onPagePress={handlePagePress} />
        ) : (
          <EmptyState
            icon={Images}
            title={translate('pages.empty.title')}
            message={translate('pages.empty.message')}
          />
        )}
      </BottomSheet>
      <BottomSheet
        isOpen={pdfFile !== undefined}
        onClose={closePdf}
        title={translate('pages.range.title')}
        subtitle={pdfFile?.fileName}
        hasUnsavedChanges={adder.progress !== undefined}
      >
        {pdfFile && <PdfPagePicker file={pdfFile} maxCount={maxCount} adder={adder} onClose={closePdf} />}
      </BottomSheet>
      {isEnlarged && selectedPage && (
        <FullScreenPages
          pages={pages}
          initialPageIndex={selectedIndex}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { paddingBottom: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  doneButton: { paddingHorizontal: 10, minWidth: 88 },
});
