import { areValuesEqual, type ItemOrderFields } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import { SectionOrderEditor } from '../../../components/section-order/SectionOrderEditor.tsx';
import {
  getItemOrderFields,
  type SetlistDetail,
  type SongItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { useSong } from '../../../data/songs/use-song.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { useItemActions } from './use-item-actions.ts';

function ItemOrderEditor({
  item,
  onChange,
}: {
  item: SongItemDetail;
  onChange: (sectionOrder: string[] | null) => void;
}): ReactElement | null {
  const { data: song } = useSong(item.songId);
  if (!song) return null;
  return (
    <SectionOrderEditor
      sheet={song}
      inheritedOrder={song.sectionOrder}
      initialOrder={item.sectionOrder ?? null}
      onChange={onChange}
    />
  );
}

interface ItemOrderBottomSheetProps {
  setlist: SetlistDetail;
  /** The item as it was when the sheet opened, or null while it is closed. */
  item: SongItemDetail | null;
  onClose: () => void;
}

/** Edits the section order and the segue of one item. */
export function ItemOrderBottomSheet({ setlist, item, onClose }: ItemOrderBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { setOrderFields } = useItemActions(setlist);
  const [edits, setEdits] = useState<Partial<ItemOrderFields>>({});
  const savedFields = getItemOrderFields(item ?? {});
  const fields = { ...savedFields, ...edits };
  const hasUnsavedChanges = !areValuesEqual(fields, savedFields);

  function closeBottomSheet(): void {
    setEdits({});
    onClose();
  }

  const [saveFields, isSaving] = useExclusiveAction(async () => {
    if (!item || !hasUnsavedChanges || (await setOrderFields(item, fields))) closeBottomSheet();
  });

  return (
    <BottomSheet
      isOpen={item !== null}
      onClose={closeBottomSheet}
      hasUnsavedChanges={hasUnsavedChanges}
      title={translate('order.item.action')}
      subtitle={joinLabels(item?.song?.title, translate('order.item.hint'))}
      footer={<Button label={translate('common.save')} isLoading={isSaving} onPress={() => saveFields()} />}
    >
      <SwitchRow
        title={translate('order.segue')}
        subtitle={translate('order.segue.hint')}
        value={fields.hasSegue}
        onChange={(hasSegue) => setEdits((current) => ({ ...current, hasSegue }))}
      />
      {item && !item.song?.hasOnlyPages && (
        <ItemOrderEditor
          item={item}
          onChange={(sectionOrder) => setEdits((current) => ({ ...current, sectionOrder }))}
        />
      )}
    </BottomSheet>
  );
}
