import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { buildDirectory } from '../../tools/web/buildWeb';
import { serve } from '../../tools/web/serve';
import { BrowserApp } from './browserApp';
import { HEADLESS_SHELL, type LaunchOptions } from './chromium';

export { expect };

interface Fixtures {
  app: BrowserApp;
  /** For `test.use`: viewport, colour scheme, arguments and so on. A phone's size by default. */
  browserOptions: LaunchOptions;
  /** Chromium itself logs every failed request; a test that causes one names it here. */
  expectedConsole: RegExp | null;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  browserOptions: [{}, { option: true }],
  expectedConsole: [null, { option: true }],
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the parameter's pattern.
    async ({}, provide) => {
      const server = await serve(buildDirectory('standIn'), 0);
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ appUrl, browserOptions, expectedConsole }, provide, info) => {
    const app = await new BrowserApp(appUrl, { ...HEADLESS_SHELL, ...browserOptions }).launch();
    await provide(app);
    if (info.status !== 'passed') {
      await app.page.screenshot({ path: info.outputPath('failure.png') }).catch(() => undefined);
    }
    await app.dispose();
    expect(app.consoleProblems.filter((text) => !expectedConsole?.test(text))).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}
