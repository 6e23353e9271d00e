import { LIMITS } from '@setlist/protocol';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmCorrectedCopy } from '../../../components/suggestions/use-confirm-corrected-copy.ts';
import type { SongBand } from '../../../data/suggestions/song-band-queries.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Chip, ChipRow } from '../../../ui/Chip.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { TextField } from '../../../ui/forms/TextField.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import type { FixDelivery } from './plan-fix.ts';

interface SendFixFormProps {
  bands: SongBand[];
  initialMessage: string;
  onMessageChange: (message: string) => void;
  /** Resolves with whether the edit was saved. */
  onSend: (delivery: FixDelivery) => Promise<boolean>;
}

function SendFixForm({
  bands,
  initialMessage,
  onMessageChange,
  onSend,
}: SendFixFormProps): ReactElement | null {
  const translate = useTranslate();
  const confirmCorrectedCopy = useConfirmCorrectedCopy();
  const [message, setMessage] = useState(initialMessage);
  const [chosenBandId, setChosenBandId] = useState<string>();
  const band = bands.find(({ bandId }) => bandId === chosenBandId) ?? bands[0];

  const [sendFix, isSending] = useExclusiveAction(async (kind: FixDelivery['kind']) => {
    if (!band || (kind === 'correctedCopy' && !(await confirmCorrectedCopy(band)))) return;
    const { bandId, bandName } = band;
    const isSaved = await onSend({ kind, bandId, message: message.trim() || null });
    if (isSaved && kind === 'correctedCopy') showToast(translate('suggestions.copy.done', { bandName }));
  });

  function changeMessage(text: string): void {
    setMessage(text);
    onMessageChange(text);
  }

  if (!band) return null;
  const { songOwnerName: name, bandName } = band;
  return (
    <View style={styles.form}>
      {bands.length > 1 && (
        <ChipRow>
          {bands.map(({ bandId, bandName: label }) => (
            <Chip
              key={bandId}
              label={label}
              isSelected={bandId === band.bandId}
              onPress={() => setChosenBandId(bandId)}
            />
          ))}
        </ChipRow>
      )}
      <Text preset="secondary" color="textMuted">
        {name === null
          ? translate('suggestions.status.ownerLeft')
          : translate('suggestions.send.hint', { name, bandName })}
      </Text>
      <TextField
        label={translate('suggestions.send.message')}
        placeholder={translate('suggestions.send.placeholder')}
        maxLength={LIMITS.suggestionMessageLength}
        value={message}
        onChangeText={changeMessage}
      />
      <Button
        icon={Send}
        label={translate('suggestions.send.submit')}
        isDisabled={isSending}
        onPress={() => sendFix('suggestion')}
      />
      {band.canReplaceSong && (
        <Button
          variant="muted"
          label={translate('suggestions.correctCopy')}
          isDisabled={isSending}
          onPress={() => sendFix('correctedCopy')}
        />
      )}
    </View>
  );
}

interface SendFixBottomSheetProps extends Pick<SendFixFormProps, 'bands' | 'onSend'> {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks how an edit of a bandmate's song reaches the band. The message stays while the user returns to the sheet. */
export function SendFixBottomSheet({ isOpen, onClose, ...formProps }: SendFixBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const [message, setMessage] = useState('');
  return (
    <BottomSheet isOpen={isOpen} title={translate('suggestions.send.title')} onClose={onClose}>
      <SendFixForm {...formProps} initialMessage={message} onMessageChange={setMessage} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
