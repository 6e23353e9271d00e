import { suggestKeyCorrection, type ParsedLine } from '@setlist/chords';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';

interface KeyConflictBannerProps {
  lines: readonly ParsedLine[];
  originalKey: string;
  writtenCapoFret: number;
  onAccept: (key: string) => void;
}

/** Says that the chords of `lines` contradict `originalKey`, and offers the key that they sound in. */
export function KeyConflictBanner({
  lines,
  originalKey,
  writtenCapoFret,
  onAccept,
}: KeyConflictBannerProps): ReactElement | null {
  const translate = useTranslate();
  const suggestedKey = suggestKeyCorrection(lines, { originalKey, writtenCapoFret });
  if (!suggestedKey) return null;

  const keys = { key: originalKey, suggestedKey };
  const message =
    writtenCapoFret === 0
      ? translate('editor.key.conflict', keys)
      : translate('editor.key.conflictWithCapo', {
          ...keys,
          capo: describeCapo({ fret: writtenCapoFret }, translate),
        });
  return (
    <Banner
      icon={TriangleAlert}
      message={message}
      action={{
        label: translate('sheet.originalKey.accept', { key: suggestedKey }),
        onPress: () => onAccept(suggestedKey),
      }}
    />
  );
}
