import type { MutationInput } from '@setlist/protocol';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildConflictQuery, type Conflict } from '../../data/sync/conflict-queries.ts';
import {
  buildResolutionMutations,
  buildUndoMutations,
  type Resolution,
} from '../../data/sync/conflict-resolution.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { showToast, showUndoToast } from '../../ui/feedback/toast.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { SheetComparison } from './SheetComparison.tsx';

function ResolutionButtons({
  conflict,
  onResolved,
}: {
  conflict: Conflict;
  onResolved: () => void;
}): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const { ids } = useServices();

  async function undoResolution(mutations: MutationInput[]): Promise<void> {
    if (await commitMutations(...mutations)) showToast(translate('recovery.conflict.kept.both'));
  }

  const [resolveConflict, isPending] = useExclusiveAction(async (resolution: Resolution) => {
    const copy = { songId: ids.createId(), titleSuffix: translate('recovery.conflict.copySuffix') };
    if (!(await commitMutations(...buildResolutionMutations(conflict, resolution, copy)))) return;
    const message = translate(`recovery.conflict.kept.${resolution}`);
    if (resolution === 'both') showToast(message);
    else showUndoToast(message, () => undoResolution(buildUndoMutations(conflict, resolution, copy)));
    onResolved();
  });

  return (
    <>
      <View style={styles.sideButtons}>
        {(['current', 'other'] as const).map((side) => (
          <Button
            key={side}
            variant="muted"
            size="compact"
            label={translate(`recovery.conflict.keep.${side}`)}
            isDisabled={isPending}
            onPress={() => resolveConflict(side)}
            style={styles.sideButton}
          />
        ))}
      </View>
      <Button
        label={translate('recovery.conflict.keep.both')}
        isDisabled={isPending}
        onPress={() => resolveConflict('both')}
      />
    </>
  );
}

export function ConflictScreen(): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack('/');
  const { conflictId } = useLocalSearchParams<{ conflictId: string }>();
  const query = useDatabaseQuery(buildConflictQuery(conflictId));

  function renderContent(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    if (query.data) return <SheetComparison conflict={query.data} />;
    return (
      <EmptyState
        tone="positive"
        icon={CircleCheck}
        title={translate('recovery.conflict.resolved.title')}
        message={translate('recovery.conflict.resolved.message')}
      >
        <Button label={translate('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={<StackHeader fallbackHref="/" title={translate('recovery.conflict.title')} />}
      footer={query.data && <ResolutionButtons conflict={query.data} onResolved={goBack} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideButtons: { flexDirection: 'row', gap: 10 },
  sideButton: { flex: 1, paddingHorizontal: 0 },
});
