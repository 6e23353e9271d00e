import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useLocalValue } from '../../data/use-local-value.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { countBeatsPerBar } from './beats.ts';
import { ClickPlayer } from './click-player.ts';
import { CLICK_SETTINGS } from './click-settings.ts';

const KEEP_AWAKE_TAG = 'click';

export interface Tempo {
  bpm: number;
  timeSignature: string | null;
}

export interface Click {
  player: ClickPlayer;
  isPlaying: boolean;
  /** Undefined unless there is a song with a BPM. */
  tempo: Tempo | undefined;
}

/**
 * Returns a click at the tempo of `song`, which stops when the calling screen loses the focus. `song` is null if
 * there is none, and undefined while it loads, when a playing click keeps its tempo.
 */
export function useClick(
  song: { bpm: number | null; timeSignature: string | null } | null | undefined,
): Click {
  const translate = useTranslate();
  const { audio, keepAwake } = useServices();
  const isFocused = useIsFocused();
  const [{ mode, volume, channel }] = useLocalValue(CLICK_SETTINGS);
  const [player] = useState(() => new ClickPlayer(audio));
  const isPlaying = useSyncExternalStore(player.playingChanges.subscribe, player.getIsPlaying);
  const isLoading = song === undefined;
  const bpm = song?.bpm;
  const timeSignature = song?.timeSignature ?? null;

  useEffect(() => {
    if (isLoading) return;
    const beatsPerBar = countBeatsPerBar(timeSignature);
    player.setOptions(bpm ? { bpm, beatsPerBar, mode, volume, channel } : null);
  }, [player, isLoading, bpm, timeSignature, mode, volume, channel]);

  useEffect(() => (isFocused ? () => player.stop() : undefined), [player, isFocused]);

  useEffect(
    () => player.errors.subscribe(() => showErrorToast(translate('click.failed'))),
    [player, translate],
  );

  // A screen that locks sends the app to the background, which would stop the click.
  useEffect(() => {
    if (!isPlaying) return undefined;
    void keepAwake.activate(KEEP_AWAKE_TAG);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [isPlaying, keepAwake]);

  return { player, isPlaying, tempo: bpm ? { bpm, timeSignature } : undefined };
}
