import { convertToChordsOverLyrics, convertToInlineChords, type ParsedLine } from '@setlist/chords';
import Brackets from 'lucide-react-native/icons/brackets';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useState, type ReactElement } from 'react';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { ActionMenu } from '../../../ui/overlay/ActionMenu.tsx';

/** Rewrites the body between chords over lyrics and inline chords. It is hidden while `lines` has no chords. */
export function ConvertButton({
  form,
  lines,
}: {
  form: SongForm;
  lines: readonly ParsedLine[];
}): ReactElement | null {
  const translate = useTranslate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasChordLines = lines.some(({ kind }) => kind === 'chords');
  const hasInlineLines = lines.some(({ kind }) => kind === 'inline');
  if (!hasChordLines && !hasInlineLines) return null;

  function convertBody(convert: (body: string) => string): void {
    form.setValue('body', convert(form.getValues('body')), { shouldDirty: true });
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={translate('editor.convert')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={translate('editor.convert.title')}
        subtitle={translate('editor.convert.hint')}
        actions={[
          {
            icon: Brackets,
            label: translate('editor.convert.inline'),
            description: translate('editor.convert.inlineHint'),
            isDisabled: !hasChordLines,
            onPress: () => convertBody(convertToInlineChords),
          },
          {
            icon: Rows2,
            label: translate('editor.convert.overLyrics'),
            description: translate('editor.convert.overLyricsHint'),
            isDisabled: !hasInlineLines,
            onPress: () => convertBody(convertToChordsOverLyrics),
          },
        ]}
      />
    </>
  );
}
