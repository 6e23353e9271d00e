// Renders the app's scheduler with the browser's audio engine, without the app.
import { fileURLToPath } from 'node:url';
import { expect, test, type Page } from '@playwright/test';
import { build } from 'esbuild';

const TRACK_URL = new URL('../apps/mobile/src/components/click/click-track.ts', import.meta.url);
const OPTIONS = { bpm: 97, beatsPerBar: 7, mode: 'continuous', volume: 10, channel: 'both' };
const FIRST_BEAT_SECONDS = 0.1;
/** Irregular, as the timers of a busy JavaScript thread are. */
const SCHEDULE_INTERVALS_SECONDS = [0.25, 1.9, 0.31, 1.2, 0.77];

interface Onset {
  time: number;
  peak: number;
}

/** Returns the onsets in the rendered samples of each channel. */
async function renderOnsets(
  page: Page,
  durationSeconds: number,
  options = {},
  intervals = SCHEDULE_INTERVALS_SECONDS,
): Promise<{ left: Onset[]; right: Onset[] }> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(TRACK_URL)],
    bundle: true,
    globalName: 'clickModule',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  return page.evaluate(
    async ({ durationSeconds, options, intervals }) => {
      const sampleRate = 44_100;
      const context = new OfflineAudioContext(2, durationSeconds * sampleRate, sampleRate);
      const track = new globalThis.clickModule.ClickTrack(context, options);
      track.scheduleBeats();
      for (let index = 1, time = intervals[0]; time < durationSeconds; index++) {
        void context.suspend(time).then(() => {
          track.scheduleBeats();
          return context.resume();
        });
        time += intervals[index % intervals.length];
      }
      const buffer = await context.startRendering();

      function findOnsets(samples: Float32Array) {
        const onsets: Onset[] = [];
        for (let index = 0; index < samples.length; index++) {
          if (Math.abs(samples[index]) < 0.01) continue;
          const clickSamples = samples.subarray(index, index + 0.05 * sampleRate);
          onsets.push({ time: index / sampleRate, peak: Math.max(...clickSamples) });
          index += clickSamples.length;
        }
        return onsets;
      }
      return { left: findOnsets(buffer.getChannelData(0)), right: findOnsets(buffer.getChannelData(1)) };
    },
    { durationSeconds, options: { ...OPTIONS, ...options }, intervals },
  );
}

test('every onset of ten minutes is within 1 ms of its beat', async ({ page }) => {
  const { left } = await renderOnsets(page, 600);

  const errorsMs = left.map(
    ({ time }, index) => Math.abs(time - FIRST_BEAT_SECONDS - (index * 60) / 97) * 1000,
  );
  console.log(`Largest onset error: ${Math.max(...errorsMs).toFixed(3)} ms`);
  expect(left).toHaveLength(970);
  expect(Math.max(...errorsMs)).toBeLessThan(1);
});

test('the first beat of each bar is louder', async ({ page }) => {
  const { left } = await renderOnsets(page, 4, { beatsPerBar: 3 });

  expect(left.map(({ peak }) => peak > 0.55)).toEqual([true, false, false, true, false, false, true]);
});

for (const [channel, silentChannel] of [
  ['left', 'right'],
  ['right', 'left'],
] as const) {
  test(`a click on the ${channel} leaves the ${silentChannel} silent`, async ({ page }) => {
    const onsets = await renderOnsets(page, 2, { channel });

    expect(onsets[channel]).toHaveLength(4);
    expect(onsets[silentChannel]).toEqual([]);
  });
}

test('after a stall longer than the lookahead, the missed beats are skipped', async ({ page }) => {
  const { left } = await renderOnsets(page, 7, { bpm: 60 }, [4.5]);

  expect(left.map(({ time }) => time.toFixed(2))).toEqual(['0.10', '1.10', '5.10', '6.10']);
});
