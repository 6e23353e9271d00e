import type { MutationInput } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { appendTitleSuffix } from '../../data/songs/song-titles.ts';
import { deleteRejectedEdit, type RejectedSong } from '../../data/sync/unsent-queries.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../ui/tokens.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { RejectedCard } from './RejectedCard.tsx';
import { RejectedTextBottomSheet } from './RejectedTextBottomSheet.tsx';

const EXCERPT_LINE_COUNT = 4;

/** Shows the latest of the rejected `edits` of one song. Its actions apply to all of them. */
export function RejectedEditCard({ edits }: Pick<RejectedSong, 'edits'>): ReactElement {
  const [edit] = edits;
  const translate = useTranslate();
  const { ids } = useServices();
  const { database, sync } = useAccount();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const title = edit.fields.title || translate('recovery.rejected.untitled');
  const excerptLines = edit.fields.body
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(0, EXCERPT_LINE_COUNT);

  function deleteEdits(): Promise<void> {
    return database.write(async (executor) => {
      for (const { mutationId } of edits) await deleteRejectedEdit(executor, mutationId);
    });
  }

  async function saveAsNewSongs(): Promise<void> {
    const earlierTitle = appendTitleSuffix(title, translate('recovery.conflict.copySuffix'));
    await sync.commitMutations(
      edits.map(({ fields }, index): MutationInput => ({
        name: 'createSong',
        songId: ids.createId(),
        source: 'manual',
        fields: { ...fields, title: index === 0 ? title : earlierTitle },
      })),
    );
    await deleteEdits();
    showToast(translate('recovery.rejected.saved', { title }));
  }

  const [saveEdit, isSaving] = useExclusiveAction(useDatabaseAction(saveAsNewSongs, undefined));

  const excerpt = excerptLines.map((line, index) => (
    <Text key={index} preset="monospace" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {line.replaceAll(' ', '\u00a0')}
    </Text>
  ));

  return (
    <RejectedCard
      title={title}
      editedAt={edit.editedAt}
      reason={translate(`recovery.rejected.reason.${edit.rejection}`, {
        pageCount: edit.fields.pages.length,
      })}
      excerpt={excerpt.length > 0 && excerpt}
      action={{
        label: translate('recovery.rejected.save', { count: edits.length }),
        isLoading: isSaving,
        onPress: saveEdit,
      }}
      onDiscard={deleteEdits}
    >
      {edits.some(({ fields }) => fields.body.trim() !== '') && (
        <Button
          variant="text"
          size="compact"
          label={translate('recovery.rejected.read', { count: edits.length })}
          onPress={() => setIsTextOpen(true)}
        />
      )}
      <RejectedTextBottomSheet
        isOpen={isTextOpen}
        title={title}
        edits={edits}
        onClose={() => setIsTextOpen(false)}
      />
    </RejectedCard>
  );
}
