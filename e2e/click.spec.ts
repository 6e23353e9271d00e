import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './support/fixtures.ts';
import { seedSong } from './support/seed.ts';
import { buildVerses, getButton } from './support/session.ts';

const test = baseTest.extend<{ sheetPage: Page }>({
  /** The sheet of a song at 240 BPM in 3/4. Its window records what the app plays in `sounds`. */
  async sheetPage({ createAccount, openDevice }, provideFixture) {
    const account = await createAccount('Ana');
    const songId = await seedSong(account, { body: buildVerses(1), bpm: 240, timeSignature: '3/4' });
    const { page } = await openDevice({ account, path: `/songs/${songId}` });
    await getButton(page, 'Click, 240 BPM · 3/4').waitFor();
    await page.evaluate(() => {
      globalThis.sounds = [];
      for (const { prototype } of [AudioBufferSourceNode, OscillatorNode]) {
        const { start } = prototype;
        prototype.start = function (time) {
          globalThis.sounds.push(this);
          start.call(this, time);
        };
      }
    });
    await provideFixture(page);
  },
});

function getOutputState(page: Page) {
  return page.evaluate(() => globalThis.sounds[0]?.context.state);
}

test('a count-in plays two bars and closes the output', async ({ sheetPage: page }) => {
  await getButton(page, /^Click, /).tap();
  await page.getByRole('radio', { name: '2-bar count-in' }).tap();
  await getButton(page, 'Start the click').tap();

  await expect.poll(() => getOutputState(page)).toBe('suspended');
  expect(await page.evaluate(() => globalThis.sounds.length)).toBe(6);
  await expect(getButton(page, 'Start the click')).toBeVisible();
});

test('the click stops when another screen covers the sheet', async ({ sheetPage: page }) => {
  await getButton(page, /^Click, /).tap();
  await getButton(page, 'Start the click').tap();
  await getButton(page, 'Close').tap();
  await expect.poll(() => getOutputState(page)).toBe('running');

  await getButton(page, /^Edit/).tap();

  await expect.poll(() => getOutputState(page)).toBe('suspended');
});

test('a session 320 points wide has the click button', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ana');
  const songId = await seedSong(account, { bpm: 90 });

  const { page } = await openDevice({ account, size: 'small', path: `/session?songId=${songId}` });

  await expect(getButton(page, 'Click, 90 BPM')).toBeInViewport({ ratio: 1 });
});

test('a diagram sounds the strings of its shape', async ({ sheetPage: page }) => {
  await page.getByTestId('chord-sheet').getByText('Em', { exact: true }).last().tap();
  await getButton(page, 'Hear the chord').tap();

  await expect
    .poll(() => page.evaluate(() => globalThis.sounds.map(({ frequency }) => Math.round(frequency.value))))
    .toEqual([82, 123, 165, 196, 247, 330]);
});
