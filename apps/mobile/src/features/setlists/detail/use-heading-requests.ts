import type { HeadingItem } from '@setlist/protocol';

import { useAddItems } from '../../../components/setlists/use-add-items.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { DEFAULT_BREAK_SECONDS, getNextSetNumber, type HeadingFields } from './heading-form.ts';
import type { HeadingRequest } from './HeadingBottomSheet.tsx';
import { useItemActions } from './use-item-actions.ts';

interface HeadingRequestBuilders {
  /** `index` is the position that the heading will have. */
  buildNewSetRequest: (index: number) => HeadingRequest;
  buildNewBreakRequest: () => HeadingRequest;
  buildEditRequest: (heading: HeadingItem) => HeadingRequest;
}

export function useHeadingRequests(setlist: SetlistDetail): HeadingRequestBuilders {
  const { id: setlistId, items } = setlist;
  const translate = useTranslate();
  const { ids } = useServices();
  const addItems = useAddItems();
  const { updateHeading } = useItemActions(setlist);

  function insertHeading(fields: HeadingFields, index: number): Promise<boolean> {
    const heading: HeadingItem = { ...fields, id: ids.createId(), kind: 'heading' };
    if (index === items.length) return addItems(setlistId, [heading]);
    return addItems(setlistId, [heading], items[index - 1]?.id ?? null);
  }

  return {
    buildNewSetRequest: (index) => ({
      sheetTitle: translate('setlists.add.heading'),
      initialFields: {
        title: translate('setlists.heading.defaultTitle', {
          number: getNextSetNumber(items.slice(0, index)),
        }),
        durationSeconds: null,
      },
      onSave: (fields) => insertHeading(fields, index),
    }),
    buildNewBreakRequest: () => ({
      sheetTitle: translate('setlists.add.break'),
      initialFields: {
        title: translate('setlists.heading.defaultBreak'),
        durationSeconds: DEFAULT_BREAK_SECONDS,
      },
      onSave: (fields) => insertHeading(fields, items.length),
    }),
    buildEditRequest: (heading) => ({
      sheetTitle: translate(heading.durationSeconds ? 'setlists.heading.editBreak' : 'setlists.heading.edit'),
      initialFields: heading,
      onSave: (fields) => updateHeading(heading, fields),
    }),
  };
}
