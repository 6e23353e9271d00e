import Footprints from 'lucide-react-native/icons/footprints';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getKeyLabel, listAssignedKeys, type PedalAction, type PedalKeys } from './pedal-keys.ts';

interface AssignKeysBottomSheetProps {
  /** The sheet is open while this is defined. */
  action: PedalAction | undefined;
  pedalKeys: PedalKeys;
  onRemoveKey: (key: string) => void;
  onClose: () => void;
}

/** Asks for the pedal press to assign to `action`, and lists the keys that it already has. */
export function AssignKeysBottomSheet({
  action,
  pedalKeys,
  onRemoveKey,
  onClose,
}: AssignKeysBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const keys = action ? listAssignedKeys(pedalKeys, action) : [];
  return (
    <BottomSheet
      isOpen={action !== undefined}
      onClose={onClose}
      title={action ? translate(`session.pedal.action.${action}`) : ''}
      subtitle={action && translate(`session.pedal.action.${action}.hint`)}
    >
      <Banner
        tone="positive"
        icon={Footprints}
        message={translate('session.pedal.assign')}
        style={styles.banner}
      />
      {keys.map((key, index) => (
        <ListRow
          key={key}
          title={getKeyLabel(key, translate)}
          hasDivider={index < keys.length - 1}
          trailing={
            <IconButton
              icon={Trash}
              color="textMuted"
              label={translate('session.pedal.removeKey', { key: getKeyLabel(key, translate) })}
              onPress={() => onRemoveKey(key)}
              style={styles.removeButton}
            />
          }
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 56, marginVertical: SPACING.sm },
  removeButton: { marginVertical: -SPACING.xs, marginRight: -SPACING.md },
});
