import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { deleteRejectedEdit, type RejectedEdit } from '../../data/sync/unsent-queries.ts';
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
import { useFormatEditTime } from './use-format-edit-time.ts';

const EXCERPT_LINE_COUNT = 4;

export function RejectedEditCard({ edit }: { edit: RejectedEdit }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  const confirmAction = useConfirm();
  const { ids } = useServices();
  const { database, sync } = useAccount();
  const title = edit.fields.title || translate('recovery.rejected.untitled');
  const excerptLines = edit.fields.body
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(0, EXCERPT_LINE_COUNT);

  function deleteEdit(): Promise<void> {
    return database.write((executor) => deleteRejectedEdit(executor, edit.mutationId));
  }

  async function saveAsNewSong(): Promise<void> {
    const fields = { ...edit.fields, title };
    await sync.commitMutations([{ name: 'createSong', songId: ids.createId(), source: 'manual', fields }]);
    await deleteEdit();
    showToast(translate('recovery.rejected.saved', { title }));
  }

  const [saveEdit, isSaving] = useExclusiveAction(useDatabaseAction(saveAsNewSong, undefined));
  const discardEdit = useDatabaseAction(deleteEdit, undefined);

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
      <View style={styles.actions}>
        <Button
          variant="muted"
          size="compact"
          label={translate('recovery.rejected.save')}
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
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  excerpt: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
