import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderUi } from '../../../test/render-ui.tsx';
import { createEmitter } from '../../services/emitter.ts';
import { BeatLights } from './BeatLights.tsx';

test('the lights move to the beat that the audio clock reports', async () => {
  const clock = createEmitter();
  const player = { subscribeToClock: clock.subscribe };
  await renderUi({ index: () => <BeatLights tempo={{ bpm: 60, timeSignature: '3/4' }} player={player} /> });

  await act(async () => {
    clock.emit(302);
    await jest.advanceTimersByTimeAsync(100);
  });

  const lights = screen.getAllByTestId('beat-light');
  expect(lights.map((light) => getAnimatedStyle(light).opacity > 0)).toEqual([false, false, true]);
});
