import type { Page } from '@playwright/test';
import { API_PATHS } from '@setlist/protocol';
import { DARK_COLORS, LIGHT_COLORS } from '../apps/mobile/src/ui/tokens.ts';
import { findAccessibilityViolations } from './support/accessibility.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { seedSharedSetlist } from './support/seed-shared-setlist.ts';

const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };

const test = baseTest.extend<{ link: Awaited<ReturnType<typeof seedSharedSetlist>> }>({
  /** Opens a shared setlist. A policy violation or a script error in the page fails the test. */
  link: [
    async ({ server, page }, provideFixture) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) problems.push(message.text());
      });
      const link = await seedSharedSetlist(server);
      await page.goto(link.url);
      await provideFixture(link);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

function getSong(page: Page, title: string) {
  return page.getByRole('article').filter({ has: page.getByRole('heading', { name: title }) });
}

for (const [viewport, locale, colorScheme, notationName] of [
  [SMALL_PHONE, 'pt-BR', 'dark', 'Graus'],
  [DESKTOP, 'en-US', 'light', 'Degrees'],
] as const) {
  test.describe(`${viewport.width} pixels wide, ${locale}, ${colorScheme}`, () => {
    test.use({ viewport, locale, colorScheme });

    test('the page fits, is accessible and is in the language of the browser', async ({ page }) => {
      await expect(page.getByRole('link', { name: notationName }).first()).toBeVisible();
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
      expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    test("the page has the app's colors and fonts", async ({ page }) => {
      const { backdrop, accentCard, accentCardBorder, ...colors } =
        colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
      const pageColors = await page.evaluate(
        (names) => names.map((name) => getComputedStyle(document.body).getPropertyValue(`--${name}`)),
        Object.keys(colors).map((name) => name.replace(/[A-Z]/g, '-$&').toLowerCase()),
      );
      const fontStatuses = await page.evaluate(async () =>
        [...(await document.fonts.ready)].map(({ status }) => status),
      );

      expect(pageColors).toEqual(Object.values(colors));
      expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
    });

    test('a revoked link shows an accessible page with nothing of the setlist', async ({ page, link }) => {
      const { owner, setlistId, token } = link;
      await owner.postRequest(API_PATHS.shareLinkRevocations, { setlistId, token });

      await page.reload();

      await expect(page.getByRole('heading')).toHaveText([/not active|não está ativo/]);
      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false, viewport: SMALL_PHONE });

  test('a change of key and notation returns to the same song', async ({ page }) => {
    const song = getSong(page, 'Night Shift Blues');
    await page.getByRole('link', { name: '6 Night Shift Blues' }).click();

    await song.getByRole('link', { name: 'Raise the key' }).click();
    await expect(song.getByText('Bb7', { exact: true }).first()).toBeInViewport();
    await song.getByRole('link', { name: 'Lyrics' }).click();

    await expect(song.locator('.chord')).toHaveCount(0);
    await expect(song.getByRole('heading', { level: 2 })).toBeInViewport({ ratio: 1 });
    await expect(song.getByText('Bb Key')).toBeVisible();
  });

  test('a chosen language lasts through a change of key', async ({ page }) => {
    await page.getByRole('link', { name: 'Português' }).click();
    await getSong(page, 'Rain Road').getByRole('link', { name: 'Baixar o tom' }).click();

    await expect(page.getByText('Ab Tom')).toBeVisible();
  });

  test('the print button is hidden', async ({ page }) => {
    await expect(page.getByLabel('Print')).toBeHidden();
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('a long line wraps, and each chord stays over its syllable', async ({ page }) => {
    const line = getSong(page, 'Lighthouse').locator('.line', { hasText: 'Nobody told' });

    const boxes = await line.locator('.chord').evaluateAll((chords) =>
      chords.map((chord) => {
        const syllable = new Range();
        syllable.selectNode(chord.nextSibling!);
        return { chord: chord.getBoundingClientRect(), syllable: syllable.getClientRects()[0]! };
      }),
    );

    expect(new Set(boxes.map(({ chord }) => chord.top)).size).toBeGreaterThan(2);
    for (const { chord, syllable } of boxes) {
      expect(chord.left).toBeCloseTo(syllable.left);
      expect(Math.abs(syllable.top - chord.bottom)).toBeLessThan(4);
    }
  });

  test('a line of bars is a grid of equal cells, with its repeat mark beside the last one', async ({
    page,
  }) => {
    const cells = getSong(page, 'Lighthouse').locator('.bar, .bars-end');

    const boxes = await cells.evaluateAll((elements) => elements.map((cell) => cell.getBoundingClientRect()));

    await expect(cells).toHaveText(['G', 'D/F#', 'Em7', 'C9', '(2x)']);
    expect(new Set(boxes.slice(0, -1).map(({ width }) => width)).size).toBe(1);
    expect(boxes.at(-1)!.top).toBe(boxes.at(-2)!.top);
  });

  test('the chip of the song being read is marked and in view', async ({ page }) => {
    await getSong(page, 'Night Shift Blues').evaluate((song) => song.scrollIntoView());

    const chip = page.getByRole('link', { name: '6 Night Shift Blues' });
    await expect(chip).toHaveAttribute('aria-current', 'true');
    await expect(chip).toBeInViewport({ ratio: 0.9 });
  });

  test('every song and page stays readable when the signal goes', async ({ page, context }) => {
    await context.setOffline(true);

    await page.getByRole('link', { name: '5 Evening Lantern' }).click();

    await expect(page.getByAltText('Page 1 of Evening Lantern')).toBeInViewport();
    await expect(page.getByAltText('Page 2 of Evening Lantern')).toHaveJSProperty('naturalWidth', 1200);
  });
});

test('no request names the link as its referrer', async ({ page, link }) => {
  const referrers: (string | undefined)[] = [];
  page.on('request', (request) => referrers.push(request.headers().referer));

  await page.getByRole('link', { name: 'Degrees' }).first().click();
  await page.waitForLoadState();

  expect(referrers.length).toBeGreaterThan(1);
  expect(referrers.join()).not.toContain(link.token);
});

test('the print button opens the print dialog', async ({ page }) => {
  await page.evaluate(() => addEventListener('beforeprint', () => (document.title = 'printing')));

  await page.getByRole('button', { name: 'Print' }).click();

  await expect(page).toHaveTitle('printing');
});

test('on paper the running order, each sheet and each image have a page', async ({ page }) => {
  const pdf = (await page.pdf({ format: 'A4' })).toString('latin1');

  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(6);
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test("on paper a segue is in the song's header, so that it never takes a page of its own", async ({
  page,
}) => {
  const song = getSong(page, 'Rain Road');

  await page.emulateMedia({ media: 'print' });

  await expect(song.locator('.segue:visible')).toHaveCount(1);
  await expect(song.locator('header .segue')).toBeVisible();
});

test('on paper there is no control, and the text is dark in either theme', async ({ page }) => {
  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });

  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.locator('body')).toHaveCSS('color', 'rgb(29, 26, 22)');
});
