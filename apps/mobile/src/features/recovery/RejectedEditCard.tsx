import type { MutationInput } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { appendTitleSuffix } from '../../data/songs/song-titles.ts';
import { deleteRejectedEdit, type RejectedSong } from '../../data/sync/unsent-queries.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Card } from '../../ui/lists/Card.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { RejectedTextBottomSheet } from './RejectedTextBottomSheet.tsx';
import { useFormatEditTime } from './use-format-edit-time.ts';

const EXCERPT_LINE_COUNT = 4;

/** Shows the latest of the rejected `edits` of one song. Its actions apply to all of them. */
export function RejectedEditCard({ edits }: Pick<RejectedSong, 'edits'>): ReactElement {
  const [edit] = edits;
  const styles = useStyles();
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  const confirmAction = useConfirm();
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
  const discardEdit = useDatabaseAction(deleteEdits, undefined);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('recovery.rejected.discard.title', { title }),
      message: translate('recovery.rejected.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardEdit();
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text preset="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text preset="secondary" color="textMuted">
          {formatEditTime(edit.editedAt)}
        </Text>
        <Text preset="secondary" color="danger">
          {translate(`recovery.rejected.reason.${edit.rejection}`)}
        </Text>
      </View>
      {excerptLines.length > 0 && (
        <View style={styles.excerpt}>
          {excerptLines.map((line, index) => (
            <Text
              key={index}
              preset="monospace"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {line.replaceAll(' ', '\u00a0')}
            </Text>
          ))}
        </View>
      )}
      {edits.some(({ fields }) => fields.body.trim() !== '') && (
        <Button
          variant="text"
          size="compact"
          label={translate('recovery.rejected.read', { count: edits.length })}
          onPress={() => setIsTextOpen(true)}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="muted"
          size="compact"
          label={translate('recovery.rejected.save', { count: edits.length })}
          isLoading={isSaving}
          onPress={saveEdit}
          style={styles.action}
        />
        <Button
          variant="danger"
          size="compact"
          label={translate('common.discard.confirm')}
          onPress={confirmDiscard}
          style={styles.action}
        />
      </View>
      <RejectedTextBottomSheet
        isOpen={isTextOpen}
        title={title}
        edits={edits}
        onClose={() => setIsTextOpen(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  excerpt: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
