import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { startFakeProvider, type FakeProvider } from '../../dev/server/startFakeProvider';
import { VITE_CONFIG_PATH } from './buildPreview';

type Role = Parameters<Page['getByRole']>[0];

function createAppDriver(page: Page, provider: FakeProvider, previewUrl: string) {
  /** The last match is the topmost: a dialog follows the screen in the document. */
  const getControl = (role: Role, name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true }).last();

  const app = {
    page,
    provider,
    getControl,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    press: (name: string | RegExp, role: Role = 'button') => getControl(role, name).click(),
    fill: (label: string | RegExp, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    async launch(scenario = 'default') {
      await page.goto(
        `${previewUrl}?capture&scenario=${scenario}&providerPort=${new URL(provider.baseUrl).port}`,
      );
      await page.getByRole('button').first().waitFor();
    },
    async openZone(zoneName: string, tabLabel: string) {
      await app.press('Zones', 'tab');
      await page
        .getByRole('button')
        .filter({ has: page.getByText(zoneName, { exact: true }) })
        .last()
        .click();
      await page
        .getByRole('tablist')
        .filter({ hasText: 'Cache' })
        .getByRole('tab', { name: tabLabel })
        .click();
    },
    async openProduct(title: string) {
      await app.press('Products', 'tab');
      await page.getByRole('searchbox').first().fill(title);
      await page
        .getByRole('button')
        .filter({ has: page.getByText(title, { exact: true }) })
        .last()
        .click();
    },
    setNetworkConnected: (isConnected: boolean) =>
      page.evaluate(
        value => window.preview.services.networkStatus.isConnected.set(value),
        isConnected,
      ),
    setClipboardText: (text: string) =>
      page.evaluate(value => window.preview.services.clipboard.setText(value), text),
    /** From now on, a focused input covers the bottom of the window with a keyboard. */
    simulateKeyboard: () => page.evaluate(() => window.preview.isKeyboardSimulated.set(true)),
    relaunch: () => page.evaluate(() => window.preview.launchApp()),
  };
  return app;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Each test gets its own fake provider, and fails on an uncaught error in the page. */
export const test = base.extend<{ app: AppDriver }, { previewUrl: string }>({
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const { preview } = await import('vite');
      const server = await preview({
        configFile: VITE_CONFIG_PATH,
        preview: { host: '127.0.0.1', port: 0 },
      });
      await provide(server.resolvedUrls.local[0]);
      await server.close();
    },
    { scope: 'worker' },
  ],
  async app({ page, previewUrl }, provide) {
    const provider = await startFakeProvider();
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      // React reports an error that a boundary caught to the console only.
      if (
        message.type() === 'error' &&
        !/^Failed to load resource|^BackHandler is not supported/.test(message.text())
      ) {
        pageErrors.push(message.text());
      }
    });
    await provide(createAppDriver(page, provider, previewUrl));
    await provider.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
