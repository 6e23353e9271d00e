import { useState, type ReactElement } from 'react';

import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { InlineSaveButton } from '../edits/InlineSaveButton.tsx';

/** Removes the item of a removed song from its setlist. Its page stays until the player leaves it. */
export function CleanUpButton({ setlistId, itemId }: { setlistId: string; itemId: string }): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const [isRemoved, setIsRemoved] = useState(false);

  async function removeItem(): Promise<boolean> {
    const isSaved = await commitMutations({
      name: 'removeSetlistItems',
      setlistId,
      itemIds: [itemId],
      isCleanUp: true,
    });
    setIsRemoved(isSaved);
    return isSaved;
  }

  return (
    <InlineSaveButton
      label={translate('session.removed.cleanUp')}
      hasChange={!isRemoved}
      savedMessage={translate('setlists.remove.doneUntitled')}
      onSave={removeItem}
    />
  );
}
