import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  buildPartOverrides,
  resolvePart,
  type Part,
  type PartOverrides,
} from '../../data/song-views/part.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { PartFields } from './PartFields.tsx';

const SCOPES = ['song', 'all'] as const;

interface SongPartControlsProps {
  overrides: PartOverrides;
  onOverridesChange: (changes: Partial<PartOverrides>) => void;
  hasKey: boolean;
  /** Called for degrees in a song with no key. Without it, that choice is disabled. */
  onKeyRequired?: () => void;
}

/** Sets the player's part for one song, or as their default. The song on screen follows a new default. */
export function SongPartControls({
  overrides,
  onOverridesChange,
  hasKey,
  onKeyRequired,
}: SongPartControlsProps): ReactElement {
  const translate = useTranslate();
  const settings = useReadingSettings();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('song');
  const songPart = resolvePart(overrides, settings);
  const notation = songPart.notation === 'degrees' && !hasKey ? 'chords' : songPart.notation;

  function changeSongPart(changes: Partial<Part>): void {
    if (changes.notation === 'degrees' && !hasKey) onKeyRequired?.();
    else onOverridesChange(buildPartOverrides(changes, settings));
  }

  function changeDefaultPart(changes: Partial<Part>): void {
    settings.updateSettings(changes);
    onOverridesChange(buildPartOverrides(changes, { ...settings, ...changes }));
  }

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={translate('part.scope')}
        options={SCOPES.map((value) => ({ value, label: translate(`part.scope.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'all' ? (
        <PartFields part={settings} onChange={changeDefaultPart} />
      ) : (
        <PartFields
          part={{ ...songPart, notation }}
          canShowDegrees={hasKey || onKeyRequired !== undefined}
          onChange={changeSongPart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.lg, marginVertical: SPACING.xs } });
