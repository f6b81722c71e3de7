import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { drawCover, writeSongs } from '../tools/sample-music/index.mjs';
import { startWithSilentMusic } from './support/silentMusic';
import { openPlayer, seekTo, songOrder, secondsOf, tab } from './support/steps';
import { expect, expectAccessible, test } from './support/test';
import { touchDragTo } from './support/touch';

test('acceptance 1: without access, Home shows the empty state and the banner', async ({ app }) => {
  await app.open();
  await app.button('Choose a music folder').waitFor();
  await expectAccessible(app.page);
  await app.button('Not now').click();
  await app.page.getByText('Say what you want to hear').waitFor();
  await app.button('Not now').click();

  await expect(app.page.getByText('No music yet')).toBeVisible();
  await expect(app.button('Grant access')).toBeVisible();
  await expectAccessible(app.page);
});

test('acceptance 7: a playlist keeps a dragged order, and can be deleted', async ({ app }) => {
  await app.startWith();
  await tab(app, 'Library');
  await tab(app, 'Playlists');
  await app.button('New playlist').click();
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Run');
  await app.button('Create').click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await tab(app, 'Library');
  await tab(app, 'Songs');
  for (const title of ['Blue Hour', 'First Ferry', 'Harbor Lights']) {
    await app.button(`More for ${title}`).click();
    await app.button('Add to playlist').click();
    await app.button(/^Run,/).click();
  }
  await tab(app, 'Playlists');
  await app.button('Run, 3 songs').click();
  await touchDragTo(app.button('Move Harbor Lights'), app.button('Move Blue Hour'));
  const dragged = ['Harbor Lights', 'Blue Hour', 'First Ferry'];
  await expect.poll(() => songOrder(app)).toEqual(dragged);

  // A drop shows before it is stored. Opened again, the list shows only what is stored.
  await app.button('Back').click();
  await app.button('Run, 3 songs').click();
  await expect.poll(() => songOrder(app)).toEqual(dragged);
  await app.restart(new URL(app.page.url()).pathname);
  await expect.poll(() => songOrder(app)).toEqual(dragged);
  await expectAccessible(app.page);
  await app.button('Playlist options').click();
  await app.button('Delete playlist').click();
  await app.button('Delete').click();
  await expect(app.page.getByText('Deleted “Run”')).toBeVisible();
  await app.open('/library');
  await tab(app, 'Playlists');
  await expect(app.page.getByText('No playlists yet')).toBeVisible();
});

test('acceptance 8: a favorite from the Player is in Favorites until it is taken back', async ({
  app,
}) => {
  await app.startWith();
  await app.playSong('Harbor Lights');
  await tab(app, 'Favorites');
  for (const [button, rows] of [
    ['Favorite', 1],
    ['Unfavorite', 0],
  ]) {
    await openPlayer(app);
    await app.button(button).click();
    await app.button('Close player').click();
    await expect(app.page.getByRole('tab', { name: 'Favorites' })).toBeVisible();
    await expect(app.button(/^Harbor Lights,/)).toHaveCount(rows);
  }
});

test('speed, lyrics and the hands-busy view are in the Player’s menu', async ({ app }) => {
  await app.startWith();
  await app.playSong('Harbor Lights');
  await openPlayer(app);
  await app.button('Player options').click();
  await app.button(/^Speed/).click();
  await app.page.getByRole('radio', { name: '1.5×' }).click();
  await expect.poll(async () => (await app.sounding())[0]?.rate).toBe(1.5);

  await app.button('Player options').click();
  await app.button('Lyrics').click();
  const line = app.page.getByRole('dialog').getByRole('button').nth(4);
  const before = await secondsOf(app);
  await line.click();
  await expect(line).toHaveAttribute('aria-current', 'true');
  expect(await secondsOf(app)).toBeGreaterThan(before + 5);
  await app.button('Close').click();

  await app.button('Player options').click();
  await app.button('Hands-busy view').click();
  await app.page.waitForURL(/hands/);
  await expectAccessible(app.page);
  await app.button('Pause').click();
  await app.expectSilence();
});

test('lyrics from an .lrc file open at the line being sung, and follow the song', async ({
  app,
}, info) => {
  const folder = info.outputPath('music');
  writeSongs(folder, [{ path: 'Ballad.mp3', title: 'Ballad', seconds: 200 }]);
  const lines = Array.from(
    { length: 59 },
    (_, at) => `[00:${`${at}`.padStart(2, '0')}.00]Line ${at}`,
  );
  writeFileSync(path.join(folder, 'Ballad.lrc'), lines.join('\n'));
  await app.startWith(folder);
  await app.playSong('Ballad');
  await openPlayer(app);
  await seekTo(app, 30);
  await app.button('Pause').click();
  await app.button('Player options').click();
  await app.button('Lyrics').click();
  const sung = app.page.getByRole('dialog').locator('[aria-current=true]');
  await expect(sung).toHaveText(/^Line (29|3\d)$/);
  await expect(sung).toBeInViewport();

  await app.button('Line 55').click();
  await app.button('Close').click();
  await app.button('Play').click();
  await app.button('Player options').click();
  await app.button('Lyrics').click();
  await expect(sung).toHaveText('Line 58');
  await expect(sung).toBeInViewport();
});

test('the hands-busy view keeps the screen on, and its buttons are huge either way up', async ({
  app,
}) => {
  // Browsers grant this unasked; the headless shell does not.
  await app.context.grantPermissions(['screen-wake-lock']);
  await app.context.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async (type) => (window.screenLock = await request(type));
  });
  const isHeld = () => app.page.evaluate(() => window.screenLock?.released === false);
  await app.startWith();
  await app.playSong('Harbor Lights');
  await openPlayer(app);
  await app.button('Player options').click();
  await app.button('Hands-busy view').click();
  await expect.poll(isHeld).toBe(true);

  for (const [width, height] of [
    [360, 640],
    [640, 360],
  ]) {
    await app.page.setViewportSize({ width, height });
    for (const name of ['Previous', 'Pause', 'Next', 'Voice']) {
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
      expect((await app.button(name).boundingBox())!.height).toBeGreaterThanOrEqual(80);
    }
  }
  await app.button('Back').click();
  await expect.poll(isHeld).toBe(false);
});

test('a Recently Played card opens its menu by the menu key and the right button', async ({
  app,
}) => {
  await app.startWith();
  await app.playSong('Harbor Lights');
  await tab(app, 'Home');
  const card = app.button('Harbor Lights, The Paper Lanterns');
  for (const open of [() => card.press('ContextMenu'), () => card.click({ button: 'right' })]) {
    await open();
    await app.button('Add to queue').waitFor();
    await app.button('Close').click();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
  }
});

test('after a fling the rows have their covers and their order, and play their own songs', async ({
  app,
}) => {
  const names = Array.from({ length: 50 }, (_, at) => `Zither ${at}`);
  await startWithSilentMusic(
    app,
    names.map((title) => ({
      path: `${title}/song.mp3`,
      title,
      album: title,
      cover: Buffer.concat([drawCover('Tides'), Buffer.from(title)]),
    })),
  );
  await tab(app, 'Library');
  await app.button(/^Blue Hour,/).hover();
  await app.button(/^Blue Hour,/).focus();
  for (let turns = 0; turns < 10; turns++) await app.page.mouse.wheel(0, 600);
  await expect(app.button(/^Zither 49,/).locator('img')).toBeVisible();

  const rows = app.button(/^More for /);
  await expect(async () => {
    const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass();
  await expect(app.page.locator('button:focus')).toHaveCount(0);
  await app.button(/^Zither 45,/).click();
  await expect(app.button(/^Open player/)).toContainText('Zither 45');
});
