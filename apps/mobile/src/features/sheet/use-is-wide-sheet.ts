import { use } from 'react';

import { PaneContext } from '../../ui/screen/pane.ts';
import { SPACING } from '../../ui/tokens.ts';

const MIN_WIDE_PANE_WIDTH = 640;
export const WIDE_SHEET_MARGIN = SPACING.xxxl;

/** Returns whether a tablet's pane has room for the title beside the actions, and the diagrams beside the chips. */
export function useIsWideSheet(): boolean {
  return (use(PaneContext)?.width ?? 0) >= MIN_WIDE_PANE_WIDTH;
}
