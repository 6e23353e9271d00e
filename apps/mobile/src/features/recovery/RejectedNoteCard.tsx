import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { deleteRejectedNote, type RejectedNote } from '../../data/sync/unsent-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Text } from '../../ui/Text.tsx';
import { RejectedCard } from './RejectedCard.tsx';

export function RejectedNoteCard({ note }: { note: RejectedNote }): ReactElement {
  const translate = useTranslate();
  const { clipboard } = useServices();
  const { database } = useAccount();

  async function copyText(): Promise<void> {
    await clipboard.writeText(note.text);
    showToast(translate('recovery.rejectedNote.copied'));
  }

  return (
    <RejectedCard
      title={note.documentName ?? translate('recovery.rejectedNote.untitled')}
      editedAt={note.editedAt}
      reason={translate('recovery.rejectedNote.reason', { rejection: note.rejection })}
      excerpt={<Text selectable>{note.text}</Text>}
      action={{ label: translate('recovery.rejectedNote.copy'), onPress: copyText }}
      onDiscard={() => database.write((executor) => deleteRejectedNote(executor, note.mutationId))}
    />
  );
}
