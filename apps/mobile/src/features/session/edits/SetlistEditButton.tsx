import { buildChanges, type SetlistItemChanges } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { useAddItems } from '../../../components/setlists/use-add-items.ts';
import type { QueueSong } from '../../../data/session/queue-items.ts';
import { createSongItem } from '../../../data/setlists/setlist-items.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { getPrecedingItemId, getSemitones, hasTemporaryKey } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import type { StageController } from '../state/use-stage.ts';
import { InlineSaveButton } from './InlineSaveButton.tsx';

interface SetlistEditButtonProps {
  stage: StageController;
  setlistId: string;
}

/** Saves how the current song differs from the setlist: it adds a request, or keeps a temporary key. */
export function SetlistEditButton({ stage, setlistId }: SetlistEditButtonProps): ReactElement | null {
  const { queue, lineRangeStore, dispatch } = stage;
  const translate = useTranslate();
  const { ids } = useServices();
  const commitMutations = useCommitMutations();
  const addItems = useAddItems();
  const getItemLabels = useItemLabels(queue);
  const item = queue.currentItem;
  if (item.kind !== 'song') return null;
  const semitones = getSemitones(queue, item);

  async function addRequest({ id: requestId, songId, rewriteSemitones }: QueueSong): Promise<boolean> {
    const newItem = { ...createSongItem(ids.createId(), songId), keyOverride: semitones, rewriteSemitones };
    const isAdded = await addItems(setlistId, [newItem], getPrecedingItemId(queue));
    const linePosition = lineRangeStore.getRange()?.start ?? 0;
    if (isAdded) dispatch({ type: 'saveRequest', requestId, itemId: newItem.id, linePosition });
    return isAdded;
  }

  async function keepKey({
    id: itemId,
    semitones: keyOverride,
    rewriteSemitones,
  }: QueueSong): Promise<boolean> {
    const changes: SetlistItemChanges = buildChanges({ keyOverride }, { keyOverride: semitones });
    if (changes.keyOverride) changes.keyOverride.rewriteSemitones = rewriteSemitones;
    const isSaved = await commitMutations({ name: 'updateSetlistItem', setlistId, itemId, changes });
    if (isSaved) dispatch({ type: 'saveItem', itemId, fields: { semitones } });
    return isSaved;
  }

  const keyLabel = translate('session.key.keep', {
    keyName: getItemLabels(item).keyName ?? String(semitones),
  });
  return (
    <InlineSaveButton
      label={item.isRequest ? translate('session.request.add') : keyLabel}
      hasChange={item.isRequest === true || hasTemporaryKey(queue)}
      savedMessage={translate('session.savedInSetlist')}
      failedMessage={item.isRequest ? translate('session.request.notAdded') : undefined}
      onSave={() => (item.isRequest ? addRequest(item) : keepKey(item))}
    />
  );
}
