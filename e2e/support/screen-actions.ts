import type { Page } from '@playwright/test';
import type { Translate } from '../../apps/mobile/src/i18n/use-translate.ts';
import { isWideWindow } from '../../apps/mobile/src/shell/panes/pane-widths.ts';

type Message = Parameters<Translate>;

/** Returns actions that find a control by its message key, so that a scenario runs in both languages. */
export function createScreenActions(page: Page, translate: Translate) {
  /** Of several buttons with one name, the last is the one in a sheet or a dialog. */
  function getButton(...message: Message) {
    return page.getByRole('button', { name: translate(...message), exact: true }).last();
  }

  return {
    getButton,
    getField: (...message: Message) => page.getByRole('textbox', { name: translate(...message) }),
    tapButton: (...message: Message) => getButton(...message).tap(),
    /** Taps a row by its title. Its accessible name continues with its subtitle. */
    tapRow: (...message: Message) =>
      page
        .getByRole('button', { name: new RegExp(`^${translate(...message)}`) })
        .last()
        .tap(),
    /** Waits for the switch, so that the next locator cannot resolve to a row of the previous tab. */
    async tapTab(...message: Message) {
      const name = translate(...message);
      await page.getByRole('tab', { name }).tap();
      await page.getByRole('tab', { name, selected: true }).waitFor();
    },
    /** Closes a screen that a tab opened. Beside its list it has no Back button, so the rail closes it. */
    returnToTab: () =>
      (isWideWindow(page.viewportSize()!.width)
        ? page.getByRole('tablist').first().getByRole('tab', { selected: true })
        : getButton('common.back')
      ).tap(),
    waitForMessage: (...message: Message) =>
      page
        .getByText(translate(...message))
        .last()
        .waitFor(),
  };
}

export type ScreenActions = ReturnType<typeof createScreenActions>;
