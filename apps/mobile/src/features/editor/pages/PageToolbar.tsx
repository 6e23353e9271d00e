import type { SongPage } from '@setlist/protocol';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import type { PageEdits } from './use-page-edits.ts';

interface PageToolbarProps {
  edits: PageEdits;
  page: SongPage;
  pageIndex: number;
}

/** Moves, rotates and removes the selected page. */
export function PageToolbar({ edits, page, pageIndex }: PageToolbarProps): ReactElement {
  const translate = useTranslate();
  const pageNumber = pageIndex + 1;
  return (
    <View role="toolbar" aria-label={translate('pages.page', { pageNumber })} style={styles.toolbar}>
      <IconButton
        variant="muted"
        icon={ArrowLeft}
        label={translate('pages.moveEarlier')}
        isDisabled={pageIndex === 0}
        onPress={() => edits.movePage(page, pageIndex - 1)}
      />
      <IconButton
        variant="muted"
        icon={ArrowRight}
        label={translate('pages.moveLater')}
        isDisabled={pageNumber === edits.pages.length}
        onPress={() => edits.movePage(page, pageIndex + 1)}
      />
      <IconButton
        variant="muted"
        icon={RotateCw}
        label={translate('pages.rotate')}
        onPress={() => edits.rotatePage(page)}
      />
      <IconButton
        variant="muted"
        icon={Trash}
        color="danger"
        label={translate('pages.remove')}
        onPress={() => edits.removePage(page)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
