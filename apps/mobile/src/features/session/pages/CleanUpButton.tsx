import { useState, type ReactElement } from 'react';

import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';

/** Removes the item of a removed song from its setlist. Its page stays until the player leaves it. */
export function CleanUpButton({ setlistId, itemId }: { setlistId: string; itemId: string }): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const [result, setResult] = useState<'removed' | 'failed'>();

  async function removeItem(): Promise<void> {
    const isRemoved = await commitMutations({
      name: 'removeSetlistItems',
      setlistId,
      itemIds: [itemId],
      isCleanUp: true,
    });
    setResult(isRemoved ? 'removed' : 'failed');
  }

  if (result === 'removed')
    return <Banner tone="positive" message={translate('setlists.remove.doneUntitled')} />;
  return (
    <>
      <Button variant="muted" label={translate('session.removed.cleanUp')} onPress={removeItem} />
      {/* The error toast is deferred until the session ends. */}
      {result === 'failed' && <Banner tone="danger" message={translate('common.error.saveFailed')} />}
    </>
  );
}
