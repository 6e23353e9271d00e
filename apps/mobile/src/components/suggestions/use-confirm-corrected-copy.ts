import type { SongBand } from '../../data/suggestions/song-band-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

/** Returns a function that says what a corrected copy does in `band`, and resolves with whether the user agreed. */
export function useConfirmCorrectedCopy(): (band: SongBand) => Promise<boolean> {
  const confirmAction = useConfirm();
  const translate = useTranslate();
  return ({ bandName }) =>
    confirmAction({
      title: translate('suggestions.copy.title', { bandName }),
      message: translate('suggestions.copy.message'),
      confirmLabel: translate('suggestions.copy.confirm'),
    });
}
