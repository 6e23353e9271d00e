import { stepSemitones } from '@setlist/chords';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isRequest } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Stepper } from '../../../ui/forms/Stepper.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SetlistEditButton } from '../edits/SetlistEditButton.tsx';
import { getCurrentPosition, hasTemporaryKey } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import type { StageController } from '../state/use-stage.ts';
import { BarText } from './BarText.tsx';

interface SongOptionsProps {
  stage: StageController;
  setlistId: string | undefined;
  onKeyPickerOpen: () => void;
}

/** The options of the song on screen: its temporary key, and adding a request to the setlist. */
export function SongOptions(props: SongOptionsProps): ReactElement {
  const { stage, setlistId, onKeyPickerOpen } = props;
  const translate = useTranslate();
  const getItemLabels = useItemLabels(stage.queue);
  const { semitones } = getCurrentPosition(stage.queue);
  const canKeepKey = setlistId !== undefined && hasTemporaryKey(stage.queue);
  // Read on mount, so that the confirmation stays after the request has become an item.
  const [wasRequest] = useState(isRequest(stage.queue.currentItem));
  const keyHint = canKeepKey ? 'session.key.openToKeep' : 'session.key.open';

  return (
    <>
      <ListRow
        title={translate('sheet.key')}
        subtitle={
          <Text preset="secondary" color="accent">
            {translate(stage.showsPages ? 'pages.fixedKey' : keyHint)}
          </Text>
        }
        onPress={onKeyPickerOpen}
        trailing={
          <Stepper
            value={semitones}
            decrementLabel={translate('sheet.transposeDown')}
            incrementLabel={translate('sheet.transposeUp')}
            onChange={(value) =>
              stage.dispatch({
                type: 'changeKey',
                semitones: stepSemitones(semitones, value > semitones ? 1 : -1),
              })
            }
          >
            <BarText preset="chord" color="accent" aria-live="polite" style={styles.stepperValue}>
              {getItemLabels(stage.queue.currentItem).keyName ?? semitones}
            </BarText>
          </Stepper>
        }
      />
      {setlistId !== undefined && wasRequest && <SetlistEditButton stage={stage} setlistId={setlistId} />}
    </>
  );
}

const styles = StyleSheet.create({
  stepperValue: { minWidth: 40, textAlign: 'center' },
});
