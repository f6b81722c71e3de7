import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildDirectory, writeServiceWorker } from '../../tools/web/buildWeb';
import { serve, type AppServer } from '../../tools/web/serve';
import { BrowserApp } from '../support/browserApp';
import { expect, test } from '../support/test';

let site: string;
let server: AppServer;
let app: BrowserApp;

// eslint-disable-next-line no-empty-pattern -- Playwright reads the parameter's pattern.
test.beforeEach(async ({}, info) => {
  site = info.outputPath('site');
  cpSync(buildDirectory('release'), site, { recursive: true });
  server = await serve(site, 0);
  app = await new BrowserApp(server.url).launch();
  await app.startWith();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

test.afterEach(async () => {
  await app.dispose();
  await server.close();
  expect(app.consoleProblems).toEqual([]);
});

async function publishNewVersion() {
  const index = path.join(site, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-version="new"'));
  await writeServiceWorker(site);
  await server.close();
  server = await serve(site, Number(new URL(server.url).port));
}

test('the app can be installed, and starts and plays with its server gone', async () => {
  const devtools = await app.context.newCDPSession(app.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await server.close();
  await app.restart('/library');

  await app.playSong('Harbor Lights');
});

test('an update waits while music plays, and takes over at the next launch', async () => {
  await app.playSong('Harbor Lights');
  await publishNewVersion();

  await app.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => app.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await app.expectSounding('Harbor Lights');
  await expect(app.page.locator('body[data-version]')).toHaveCount(0);

  await app.open();
  await expect(app.page.locator('body[data-version]')).toHaveCount(1);
  await expect(app.page.getByRole('button', { name: /^Continue listening: Harbor/ })).toBeVisible();
});
