import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme.ts';
import { COLUMN_GAP } from './layout/paginate-sheet.ts';
import { PAGE_GAP, type StackedPage } from './layout/sheet-flow.ts';
import { SheetRows } from './SheetRows.tsx';

interface SheetColumnsProps extends Omit<ComponentProps<typeof SheetRows>, 'startIndex' | 'endIndex'> {
  page: StackedPage;
}

/** One page of a scrolling sheet, at its offset. */
export function SheetColumns({ page, ...rowsProps }: SheetColumnsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { top: page.offset }]}>
      {page.offset > 0 && <View style={styles.divider} />}
      {page.columns.map(({ startIndex, endIndex }, columnIndex) => (
        <SheetRows key={columnIndex} {...rowsProps} startIndex={startIndex} endIndex={endIndex} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', gap: COLUMN_GAP },
  divider: {
    position: 'absolute',
    top: -PAGE_GAP / 2,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
