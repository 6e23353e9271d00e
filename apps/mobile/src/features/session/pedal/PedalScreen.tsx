import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalValue } from '../../../data/use-local-value.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Button } from '../../../ui/Button.tsx';
import { showUndoToast } from '../../../ui/feedback/toast.ts';
import { RowGroup } from '../../../ui/lists/Card.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { AssignKeysBottomSheet } from './AssignKeysBottomSheet.tsx';
import {
  getKeyLabel,
  hasDefaultKeys,
  listAssignedKeys,
  PEDAL_ACTIONS,
  PEDAL_KEYS,
  removeKey,
  type PedalAction,
} from './pedal-keys.ts';
import { PedalListener, type PedalPress } from './PedalListener.tsx';
import { PedalStatusCard, type TestedKey } from './PedalStatusCard.tsx';

/** Tests a pedal and assigns its keys. */
export function PedalScreen(): ReactElement {
  const translate = useTranslate();
  const { haptics } = useServices();
  const [pedalKeys, updatePedalKeys] = useLocalValue(PEDAL_KEYS);
  const [testedKey, setTestedKey] = useState<TestedKey>();
  const [editedAction, setEditedAction] = useState<PedalAction>();

  function handlePress({ key }: PedalPress): void {
    haptics.playEffect('selection');
    setTestedKey((previous) => ({ key, pressCount: previous?.key === key ? previous.pressCount + 1 : 1 }));
    if (!editedAction) return;
    updatePedalKeys((keys) => ({ ...keys, [key]: editedAction }));
    setEditedAction(undefined);
  }

  function restoreDefaults(): void {
    updatePedalKeys(() => PEDAL_KEYS.defaultValue);
    showUndoToast(translate('session.pedal.restored'), () => updatePedalKeys(() => pedalKeys));
  }

  function describeKeys(action: PedalAction): string {
    const labels = listAssignedKeys(pedalKeys, action).map((key) => getKeyLabel(key, translate));
    return labels.length > 0 ? labels.join(', ') : translate('session.pedal.noKeys');
  }

  return (
    <Screen isScrollable header={<StackHeader fallbackHref="/settings" />}>
      <PedalListener onPress={handlePress} />
      <ScreenTitle title={translate('session.pedal.title')} subtitle={translate('session.pedal.pairHint')} />
      <PedalStatusCard testedKey={testedKey} pedalKeys={pedalKeys} />
      <SectionHeader title={translate('session.pedal.actions')} />
      <RowGroup>
        {PEDAL_ACTIONS.map((action) => (
          <ListRow
            key={action}
            title={translate(`session.pedal.action.${action}`)}
            subtitle={describeKeys(action)}
            maxLineCount={0}
            hasChevron
            onPress={() => setEditedAction(action)}
          />
        ))}
      </RowGroup>
      {!hasDefaultKeys(pedalKeys) && (
        <Button
          variant="text"
          label={translate('session.pedal.restore')}
          onPress={restoreDefaults}
          style={styles.restoreButton}
        />
      )}
      <AssignKeysBottomSheet
        action={editedAction}
        pedalKeys={pedalKeys}
        onRemoveKey={(key) => updatePedalKeys((keys) => removeKey(keys, key))}
        onClose={() => setEditedAction(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ restoreButton: { marginTop: SPACING.md } });
