import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Part } from '../../data/song-views/part.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { PartFields } from '../part/PartFields.tsx';

interface PartFormProps {
  initialPart: Part;
  onExport: (part: Part) => void;
}

function PartForm({ initialPart, onExport }: PartFormProps): ReactElement {
  const translate = useTranslate();
  const [part, setPart] = useState(initialPart);
  return (
    <View style={styles.form}>
      <PartFields part={part} onChange={(changes) => setPart({ ...part, ...changes })} />
      <Button label={translate('part.export.action')} onPress={() => onExport(part)} />
    </View>
  );
}

interface PartExportBottomSheetProps extends PartFormProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks whose part a PDF is for. The choice changes none of the player's own settings. */
export function PartExportBottomSheet({
  isOpen,
  onClose,
  initialPart,
  onExport,
}: PartExportBottomSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={translate('part.export.title')}>
      <PartForm
        initialPart={initialPart}
        onExport={(part) => {
          onClose();
          onExport(part);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.xl, marginTop: SPACING.sm } });
