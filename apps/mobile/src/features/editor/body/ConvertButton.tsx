import { convertToChordsOverLyrics, convertToInlineChords, type ParsedLine } from '@setlist/chords';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Brackets from 'lucide-react-native/icons/brackets';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useState, type ReactElement } from 'react';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { ActionMenu } from '../../../ui/overlay/ActionMenu.tsx';
import { RewriteBottomSheet } from './RewriteBottomSheet.tsx';

/** Rewrites the body between chords over lyrics and inline chords, or in another key. It is hidden while `lines` has no chords. */
export function ConvertButton({
  form,
  lines,
  originalKey,
}: {
  form: SongForm;
  lines: readonly ParsedLine[];
  /** Set or detected. */
  originalKey: string | undefined;
}): ReactElement | null {
  const translate = useTranslate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRewriting, setIsRewriting] = useState(false);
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
          {
            icon: ArrowUpDown,
            label: translate('editor.rewrite'),
            description: translate('editor.rewrite.hint'),
            isDisabled: !originalKey,
            onPress: () => setIsRewriting(true),
          },
        ]}
      />
      {originalKey ? (
        <RewriteBottomSheet
          form={form}
          originalKey={originalKey}
          isOpen={isRewriting}
          onClose={() => setIsRewriting(false)}
        />
      ) : null}
    </>
  );
}
