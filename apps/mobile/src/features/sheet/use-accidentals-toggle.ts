import { getNextAccidentals, getShapeShift } from '@setlist/chords';

import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast, showUndoToast } from '../../ui/feedback/toast.ts';

const TOAST_ID = 'accidentals';

/** Returns the handler of the sharps/flats toggle. Each respelling of an unshifted sheet offers "As written". */
export function useAccidentalsToggle(sheet: PlayerSheet): () => void {
  const translate = useTranslate();
  return () => {
    const accidentals = getNextAccidentals(sheet.sourceLines, sheet.options);
    if (accidentals === sheet.options.accidentals) {
      showToast(translate('sheet.accidentals.forced', { key: sheet.shapeKey ?? '' }), TOAST_ID);
      return;
    }
    sheet.updateView({ accidentals: accidentals ?? null });
    if (!accidentals) {
      showToast(translate('sheet.accidentals.shown.asWritten'), TOAST_ID);
    } else if (getShapeShift(sheet.options) === 0) {
      showUndoToast(
        translate(`sheet.accidentals.shown.${accidentals}`),
        () => sheet.updateView({ accidentals: null }),
        {
          id: TOAST_ID,
          undoLabel: translate('sheet.accidentals.asWritten'),
        },
      );
    }
  };
}
