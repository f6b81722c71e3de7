import { DESKTOP } from './support/chromium';
import { startWithSilentMusic } from './support/silentMusic';
import { hear } from './support/speech';
import { playFromAlbum, secondsOf, songOrder } from './support/steps';
import { expect, test } from './support/test';

const MOST_TABS = 60;

const dialog = (app) => app.page.getByRole('dialog');
const tabNamed = (app, name) => app.page.getByRole('tab', { name });
const hasFocus = (control) => control.evaluate((element) => element === document.activeElement);

/** Reaches a control with the Tab key alone, and checks that it shows the focus. */
async function tabTo(control) {
  await control.waitFor();
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-width', '2px');
  await expect(control).toHaveCSS('outline-style', 'solid');
}

async function choose(control) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

test.use({ browserOptions: DESKTOP });
test.beforeEach(({ app }) => startWithSilentMusic(app));

test('a playlist is made, filled and reordered, and every dialog gives the focus back', async ({
  app,
}) => {
  const { keyboard } = app.page;
  await choose(tabNamed(app, 'Library'));
  await choose(app.button('More for Above the Pines'));
  await expect(dialog(app).locator(':focus')).toHaveCount(1);
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 9; presses++) {
      await keyboard.press(key);
      expect(await dialog(app).locator(':focus').count()).toBe(1);
    }
  }
  await keyboard.press('/');
  await keyboard.press('Escape');
  await expect(app.button('More for Above the Pines')).toBeFocused();

  await keyboard.press('Enter');
  await choose(app.button('Add to playlist'));
  await choose(app.button('New playlist'));
  await expect(app.page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await keyboard.type('Nap / van');
  await keyboard.press('Enter');
  await expect(app.button('More for Above the Pines')).toBeFocused();
  await choose(app.button('More for Blue Hour'));
  await choose(app.button('Add to playlist'));
  await choose(app.button(/^Nap \/ van,/));

  await choose(tabNamed(app, 'Playlists'));
  await choose(app.button('Nap / van, 2 songs'));
  await choose(app.button('Move Blue Hour'));
  await choose(app.button('Move up'));
  await expect.poll(() => songOrder(app)).toEqual(['Blue Hour', 'Above the Pines']);
  await expect(app.button('Move Blue Hour')).toBeFocused();
  await choose(app.button('Playlist options'));
  await choose(app.button('Rename'));
  await expect(app.page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await keyboard.type('Snooze\n');
  await expect(dialog(app)).toHaveCount(0);
  await choose(app.button('Back'));
  await expect(app.button('Snooze, 2 songs')).toBeFocused();
});

test('the Player seeks with the arrows, and Escape closes one layer at a time', async ({ app }) => {
  const { keyboard } = app.page;
  await playFromAlbum(app, 'Tides', 'Low Water');
  await app.expectSounding('Low Water');
  await choose(app.button(/^Open player/));
  await choose(app.button('Pause'));
  const bar = app.page.getByRole('slider', { name: 'Seek' });
  await tabTo(bar);
  for (const [key, seconds] of Object.entries({
    Home: 0,
    ArrowRight: 10,
    ArrowUp: 20,
    ArrowLeft: 10,
  })) {
    await keyboard.press(key);
    await expect(bar).toHaveAttribute('aria-valuenow', String(seconds));
  }
  await keyboard.press('Space');
  await app.expectSounding('Low Water');
  expect(await secondsOf(app)).toBeGreaterThan(9);

  await choose(app.button('Player options'));
  await choose(app.button(/^Speed/));
  await tabTo(app.page.getByRole('radio', { name: '2×' }));
  await keyboard.press('Space');
  await expect.poll(async () => (await app.sounding())[0]?.rate).toBe(2);
  await expect(app.button('Player options')).toBeFocused();

  await choose(app.button('Queue'));
  await dialog(app).waitFor();
  await keyboard.press('Escape');
  await expect(app.button('Queue')).toBeFocused();
  await keyboard.press('Escape');
  await expect(app.button(/^Open player/)).toBeFocused();
});

test('single keys play, skip, search and listen, but not from inside a field', async ({ app }) => {
  const { keyboard } = app.page;
  await playFromAlbum(app, 'Tides', 'Low Water');
  await app.expectSounding('Low Water');
  await keyboard.press('n');
  await app.expectSounding('Seven Bridges');

  const field = app.page.getByRole('searchbox');
  await keyboard.press('/');
  await expect(field).toBeFocused();
  await keyboard.type('open v');
  await expect(field).toHaveValue('open v');
  await app.expectSounding('Seven Bridges');
  await keyboard.press('Escape');
  await keyboard.press('Space');
  await app.expectSilence();
  // The first press only rewinds a song that is past its start.
  await expect(async () => {
    await keyboard.press('p');
    await expect(app.button(/^Open player: Low Water/)).toBeVisible({ timeout: 2000 });
  }).toPass();

  await keyboard.press('v');
  await hear(app.page, 'play blue hour');
  await app.expectSounding('Blue Hour');
  await dialog(app).waitFor({ state: 'detached' });
  await keyboard.press('/');
  await expect(field).toBeFocused();
});
