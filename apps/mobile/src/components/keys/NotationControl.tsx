import { NOTATIONS, type Notation } from '@setlist/chords';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';

interface NotationControlProps {
  value: Notation;
  onChange: (notation: Notation) => void;
  canShowDegrees?: boolean;
}

export function NotationControl({
  value,
  onChange,
  canShowDegrees = true,
}: NotationControlProps): ReactElement {
  const translate = useTranslate();
  return (
    <SegmentedControl
      label={translate('sheet.notation')}
      options={NOTATIONS.map((notation) => ({
        value: notation,
        label: translate(`sheet.notation.${notation}`),
        isDisabled: notation === 'degrees' && !canShowDegrees,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
