import type { ExportLabels } from '@setlist/song-formats';

import { MAX_PRINTED_PAGE_MEGABYTES, TooManyPagesError } from '../../data/export/page-uris.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { getDisplayNames } from '../chord-sheet/use-sheet-layout.ts';

/** Returns a function that calls `shareExport` with labels in the user's language, and reports its failure. */
export function useRunExport(): (shareExport: (labels: ExportLabels) => Promise<void>) => Promise<void> {
  const translate = useTranslate();
  return async (shareExport) => {
    try {
      await shareExport({
        key: translate('export.label.key'),
        capo: translate('export.label.capo'),
        shapes: translate('export.label.shapes'),
        concert: translate('part.concert'),
        tuning: translate('editor.capo.tuning'),
        halfStepDown: translate('sheet.capo.tunedDown', { semitones: 1 }),
        wholeStepDown: translate('sheet.capo.tunedDown', { semitones: 2 }),
        missingPage: translate('export.label.missingPage'),
        fixedKeyPages: translate('pages.fixedKey'),
        ...getDisplayNames(translate),
      });
    } catch (error) {
      const messageKey = error instanceof TooManyPagesError ? 'export.tooManyPages' : 'export.failed';
      showErrorToast(translate(messageKey, { limit: MAX_PRINTED_PAGE_MEGABYTES }));
    }
  };
}
