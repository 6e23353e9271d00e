import { formatShiftedKey } from '@setlist/chords';

import { useProfile } from '../../../data/account/use-profile.ts';
import type { ItemChange } from '../../../data/setlists/setlist-changes.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';

/** Returns a function that describes a change, such as "Was in G · Moved". */
export function useChangeFormatter(): (change: ItemChange) => string {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  return ({ kinds, previousKey }) => {
    const key =
      previousKey && formatShiftedKey(previousKey.originalKey, previousKey.keyOverride, preferFlats);
    const labels = kinds.map((kind) =>
      kind === 'key' && key ? translate('changes.wasInKey', { key }) : translate(`changes.kind.${kind}`),
    );
    return joinLabels(...labels);
  };
}
