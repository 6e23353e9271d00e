import {
  copySectionChords,
  getSymbolAt,
  parseChord,
  replaceAllChords,
  type ChordPosition,
  type EditableRow,
} from '@setlist/chords';
import Copy from 'lucide-react-native/icons/copy';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { getShownText, type ShownKey } from './shown-key.ts';
import type { ChordEditing } from './use-chord-editing.ts';

interface BulkEditProps {
  editing: ChordEditing;
  position: ChordPosition;
}

/** Appears once the selected chord has been replaced, if the sheet has more of the old one. */
export function ReplaceAllButton({
  editing: { sheet, initialText, applyEdit },
  position,
  shownKey,
}: BulkEditProps & { shownKey: ShownKey }): ReactElement | null {
  const translate = useTranslate();
  const symbol = getSymbolAt(sheet, position);
  if (!symbol?.chord || initialText === undefined || initialText === symbol.text) return null;
  if (!sheet.rows.some(({ symbols }) => symbols.some(({ text }) => text === initialText))) return null;
  return (
    <Button
      variant="text"
      size="compact"
      icon={Replace}
      label={translate('editor.chords.replaceAll', {
        oldChord: getShownText({ text: initialText, chord: parseChord(initialText) }, shownKey),
        newChord: getShownText(symbol, shownKey),
      })}
      onPress={() => applyEdit({ sheet: replaceAllChords(sheet, initialText, symbol.text) })}
    />
  );
}

/** Fills the selected section from another one. It is hidden while no other section has chords over lyrics. */
export function CopyChordsButton({
  editing: { sheet, applyEdit },
  position,
}: BulkEditProps): ReactElement | null {
  const translate = useTranslate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedRow = sheet.rows[position.rowIndex];
  if (selectedRow?.kind !== 'lyrics') return null;
  const targetIndex = selectedRow.sectionIndex;
  const isSourceRow = ({ kind, symbols, sectionIndex }: EditableRow): boolean =>
    kind === 'lyrics' && symbols.length > 0 && sectionIndex !== targetIndex;
  if (!sheet.rows.some(isSourceRow)) return null;

  function createAction(sourceIndex: number): MenuAction {
    const sectionRows = sheet.rows.filter(({ sectionIndex }) => sectionIndex === sourceIndex);
    const firstLine = sectionRows.find(({ kind }) => kind === 'lyrics')?.lyrics.trim() ?? '';
    const label = sectionRows[0]?.label;
    return {
      icon: Copy,
      label: label || firstLine,
      description: label ? firstLine : undefined,
      onPress: () => applyEdit({ sheet: copySectionChords(sheet, sourceIndex, targetIndex) }),
    };
  }

  const sourceRows = isMenuOpen ? sheet.rows.filter(isSourceRow) : [];
  return (
    <>
      <Button
        variant="text"
        size="compact"
        icon={Copy}
        label={translate('editor.chords.copy')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={translate('editor.chords.copy')}
        subtitle={translate('editor.chords.copy.hint')}
        actions={[...new Set(sourceRows.map(({ sectionIndex }) => sectionIndex))].map(createAction)}
      />
    </>
  );
}
