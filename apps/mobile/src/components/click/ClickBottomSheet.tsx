import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalValue } from '../../data/use-local-value.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { Stepper } from '../../ui/forms/Stepper.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { describeTempo } from '../songs/song-details.ts';
import { BeatLights } from './BeatLights.tsx';
import { CLICK_SETTINGS } from './click-settings.ts';
import { CLICK_CHANNELS, CLICK_MODES, VOLUME_RANGE } from './click-track.ts';
import type { Click } from './use-click.ts';

function ClickSettingsControls(): ReactElement {
  const translate = useTranslate();
  const [settings, updateSettings] = useLocalValue(CLICK_SETTINGS);
  const changeSettings = (changes: Partial<typeof settings>): void =>
    updateSettings((current) => ({ ...current, ...changes }));
  return (
    <>
      <SegmentedControl
        label={translate('click.mode')}
        options={CLICK_MODES.map((value) => ({ value, label: translate(`click.mode.${value}`) }))}
        value={settings.mode}
        onChange={(mode) => changeSettings({ mode })}
      />
      <SectionHeader title={translate('click.channel')} />
      <SegmentedControl
        label={translate('click.channel')}
        options={CLICK_CHANNELS.map((value) => ({ value, label: translate(`click.channel.${value}`) }))}
        value={settings.channel}
        onChange={(channel) => changeSettings({ channel })}
        style={styles.channel}
      />
      <ListRow
        title={translate('click.volume')}
        hasDivider={false}
        trailing={
          <Stepper
            {...VOLUME_RANGE}
            value={settings.volume}
            decrementLabel={translate('click.volume.lower')}
            incrementLabel={translate('click.volume.raise')}
            onChange={(volume) => changeSettings({ volume })}
          />
        }
      />
    </>
  );
}

interface ClickBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  click: Click;
}

/** Starts and stops the click, and holds its settings, which apply to all songs. */
export function ClickBottomSheet({ click, ...sheetProps }: ClickBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { player, isPlaying, tempo } = click;
  return (
    <BottomSheet
      {...sheetProps}
      title={translate('click.title')}
      subtitle={tempo ? describeTempo(tempo, translate) : translate('click.noTempo')}
    >
      <View style={styles.lights}>{isPlaying && tempo && <BeatLights tempo={tempo} player={player} />}</View>
      <ClickSettingsControls />
      <Button
        variant={isPlaying ? 'muted' : 'filled'}
        icon={isPlaying ? Square : Play}
        label={translate(isPlaying ? 'click.stop' : 'click.start')}
        isDisabled={!tempo && !isPlaying}
        onPress={() => player.toggle()}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Reserved while the click is stopped, so that the sheet keeps its height.
  lights: { flexDirection: 'row', height: 8, marginBottom: SPACING.md },
  channel: { marginBottom: SPACING.xs },
  button: { marginTop: SPACING.sm },
});
