import {
  findChordPosition,
  getSymbolAt,
  readEditableSheet,
  type ChordLocation,
  type ChordPosition,
  type EditableSheet,
} from '@setlist/chords';
import { useEffect, useEffectEvent, useState } from 'react';

import { getDisplayNames } from '../../../components/chord-sheet/use-sheet-layout.ts';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';

interface ChordEditingState {
  sheet: EditableSheet;
  position?: ChordPosition;
  /** The written text of the selected chord when it was selected, which "Replace all" looks for. */
  initialText?: string;
}

export interface ChordEditing extends ChordEditingState {
  selectPosition: (position: ChordPosition) => void;
  /** Writes the body of `edit.sheet` to the form. An edit with no position clears the selection. */
  applyEdit: (edit: { sheet: EditableSheet; position?: ChordPosition }) => void;
}

function selectInSheet(sheet: EditableSheet, position: ChordPosition | undefined): ChordEditingState {
  return { sheet, position, initialText: position && getSymbolAt(sheet, position)?.text };
}

/** Holds the body of `form` as editable rows. It reads the whole body again only when something else changes it. */
export function useChordEditing(form: SongForm, initialLocation: ChordLocation | undefined): ChordEditing {
  const { subscribe, getValues, setValue } = form;
  const displayNames = getDisplayNames(useTranslate());
  const [state, setState] = useState(() => {
    const sheet = readEditableSheet(getValues('body'), displayNames);
    return selectInSheet(sheet, initialLocation && findChordPosition(sheet, initialLocation));
  });

  const readChangedBody = useEffectEvent((body: string) =>
    setState((current) =>
      current.sheet.body === body ? current : { sheet: readEditableSheet(body, displayNames) },
    ),
  );

  useEffect(
    () =>
      subscribe({
        name: 'body',
        formState: { values: true },
        callback: ({ values }) => readChangedBody(values.body),
      }),
    [subscribe],
  );

  return {
    ...state,
    selectPosition: (position) => setState(({ sheet }) => selectInSheet(sheet, position)),
    applyEdit({ sheet, position }) {
      const hasChord = position?.symbolIndex !== undefined;
      setState(({ initialText }) => ({ sheet, position, initialText: hasChord ? initialText : undefined }));
      setValue('body', sheet.body, { shouldDirty: true });
    },
  };
}
