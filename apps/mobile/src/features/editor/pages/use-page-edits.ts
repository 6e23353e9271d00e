import { LIMITS, rotatePage, type SongPage } from '@setlist/protocol';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { dismissToast, showUndoToast } from '../../../ui/feedback/toast.ts';

const UNDO_TOAST_ID = 'pageRemoval';

export interface PageEdits {
  pages: SongPage[];
  appendPage: (page: SongPage) => void;
  movePage: (page: SongPage, toIndex: number) => void;
  rotatePage: (page: SongPage) => void;
  /** Offers Undo. */
  removePage: (page: SongPage) => void;
}

/** Edits the pages of `form`. Its draft stores each change. */
export function usePageEdits(form: SongForm): PageEdits {
  const translate = useTranslate();
  const pages = useWatch({ control: form.control, name: 'pages' });
  const setPages = (nextPages: SongPage[]): void => form.setValue('pages', nextPages, { shouldDirty: true });
  const listOtherPages = (page: SongPage): SongPage[] =>
    form.getValues('pages').filter(({ id }) => id !== page.id);

  // Undo has no effect once the editor has closed.
  useEffect(() => () => dismissToast(UNDO_TOAST_ID), []);

  function insertPage(page: SongPage, index: number): void {
    const otherPages = listOtherPages(page);
    if (otherPages.length >= LIMITS.pagesPerSong) return;
    setPages([...otherPages.slice(0, index), page, ...otherPages.slice(index)]);
  }

  function removePage(page: SongPage): void {
    const index = pages.findIndex(({ id }) => id === page.id);
    setPages(listOtherPages(page));
    const message = translate('pages.removed', { pageNumber: index + 1 });
    showUndoToast(message, () => insertPage(page, index), { id: UNDO_TOAST_ID });
  }

  return {
    pages,
    appendPage: (page) => insertPage(page, Infinity),
    movePage: insertPage,
    rotatePage: ({ id }) =>
      setPages(form.getValues('pages').map((page) => (page.id === id ? rotatePage(page) : page))),
    removePage,
  };
}
