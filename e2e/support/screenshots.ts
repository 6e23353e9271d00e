import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Language } from '@setlist/protocol';
import { createIntl } from 'react-intl';
import { MESSAGES_BY_LOCALE } from '../../apps/mobile/src/i18n/messages.ts';
import type { Translate } from '../../apps/mobile/src/i18n/use-translate.ts';
import { DEMO_EMAIL } from '../../apps/server/dev/demo/users.ts';
import { findAccessibilityViolations } from './accessibility.ts';
import { signInAccount, type Account } from './account.ts';
import { DEVICE_SIZES, type Device } from './device.ts';
import { expect, test, type Fixtures } from './fixtures.ts';
import { createScreenActions, type ScreenActions } from './screen-actions.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 400;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_DEVICES = [
  { size: 'phone', language: 'en' },
  { size: 'phone', language: 'pt' },
] as const;
const MAIN_SCREEN_DEVICES = [
  ...PHONE_DEVICES,
  { size: 'small', language: 'pt' },
  { size: 'tablet', language: 'en' },
] as const;
const TABLET_DEVICES = [
  { size: 'tablet', language: 'en' },
  { size: 'tablet', language: 'pt' },
  { size: 'portrait', language: 'en' },
  { size: 'mini', language: 'pt' },
] as const;
const HOME_INDICATOR_STYLE = `#root::after {
  content: ''; position: fixed; z-index: 99999; bottom: 8px; left: calc(50% - 67px);
  width: 134px; height: 5px; border-radius: 3px; background: gray;
}`;

type ColorScheme = (typeof COLOR_SCHEMES)[number];

interface ScenarioOptions {
  /** Who is signed in: the demo user (the default), a new user with no data, or nobody. */
  user?: 'demo' | 'new' | 'none';
  /** Adds the 320-point phone and the tablet. */
  isMainScreen?: boolean;
  /** Uses tablets in both orientations instead of phones. */
  isTabletScreen?: boolean;
}

interface Scenario extends Omit<Fixtures, 'shouldSeedDemoData'>, ScreenActions {
  page: Page;
  device: Device;
  account: Account;
  language: Language;
  /** Returns the app's message in the language of the device. */
  translate: Translate;
  /** Saves the current screen in each theme. */
  captureScreen(stateName: string): Promise<void>;
}

/** `VARIANTS=phone-en-light,small` selects the variants that have every part of one of its terms. */
function isVariantSelected(variantParts: string[]) {
  if (!process.env.VARIANTS) return true;
  return process.env.VARIANTS.split(',').some((term) =>
    term.split('-').every((part) => variantParts.includes(part)),
  );
}

async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function checkAccessibility(page: Page, colorSchemes: ColorScheme[], stateName: string) {
  for (const colorScheme of colorSchemes) {
    await applyColorScheme(page, colorScheme);
    expect.soft(await findAccessibilityViolations(page), `${stateName}-${colorScheme}`).toEqual([]);
  }
}

/**
 * Runs `runScenario` once per device. In `<feature>.screens.ts`, each `captureScreen(stateName)` writes
 * `screenshots/<feature>/<stateName>.<size>-<language>-<theme>.png`.
 * With `CHECK_ACCESSIBILITY` set, a serious accessibility violation in a captured state fails its scenario.
 */
export function defineScreenshots(
  title: string,
  { user = 'demo', isMainScreen = false, isTabletScreen = false }: ScenarioOptions,
  runScenario: (scenario: Scenario) => Promise<void>,
) {
  test.describe(title, () => {
    test.use({ shouldSeedDemoData: user === 'demo' });

    const devices = isMainScreen ? MAIN_SCREEN_DEVICES : PHONE_DEVICES;
    for (const { size, language } of isTabletScreen ? TABLET_DEVICES : devices) {
      const colorSchemes = COLOR_SCHEMES.filter((scheme) => isVariantSelected([size, language, scheme]));
      if (colorSchemes.length === 0) continue;

      test(`${size}-${language}`, async ({ server, createAccount, openDevice }, testInfo) => {
        const featureName = path.basename(testInfo.titlePath[0]!, '.screens.ts');
        const account = user === 'demo' ? await signInAccount(server, DEMO_EMAIL) : await createAccount();
        const device = await openDevice({
          account: user === 'none' ? undefined : account,
          size,
          language,
          colorScheme: colorSchemes[0],
          deviceScaleFactor: size === 'phone' || size === 'small' ? 2 : 1,
        });
        const { page } = device;
        const intl = createIntl({ locale: language, messages: MESSAGES_BY_LOCALE[language] });
        const translate: Translate = (id, values) => intl.formatMessage({ id }, values);

        async function captureScreen(stateName: string) {
          const baseName = `${stateName}.${size}-${language}`;
          const style = DEVICE_SIZES[size].insets.bottom > 0 ? HOME_INDICATOR_STYLE : undefined;
          for (const colorScheme of colorSchemes) {
            await applyColorScheme(page, colorScheme);
            const fileName = `${baseName}-${colorScheme}.png`;
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, featureName, fileName), style });
          }
          // After all images, because the check takes longer than a toast stays.
          if (process.env.CHECK_ACCESSIBILITY) await checkAccessibility(page, colorSchemes, baseName);
        }

        await runScenario({
          ...createScreenActions(page, translate),
          page,
          device,
          account,
          language,
          translate,
          captureScreen,
          server,
          createAccount,
          openDevice,
        });
      });
    }
  });
}
