import { useEffectEvent, useLayoutEffect } from 'react';

import type { PageControls } from './page-controls.ts';

/** Reports the size that a page has chosen. `fontSize` is undefined until the page is measured. */
export function useFontSizeReport(controls: PageControls, fontSize: number | undefined): void {
  const isCurrent = controls.handleRef !== undefined;
  const reportFontSize = useEffectEvent(() => {
    controls.onFontSizeChange?.(fontSize);
    return () => controls.onFontSizeChange?.(undefined);
  });
  useLayoutEffect(() => reportFontSize(), [isCurrent, fontSize]);
}
