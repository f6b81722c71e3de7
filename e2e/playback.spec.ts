import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { removeFromMusicFolder } from './support/musicFolder';
import { openPlayer, playFromAlbum, secondsOf, seekTo, tab } from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.startWith());

test('acceptance 3: an album plays in order and stops after its last track', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('03 Harbor Lights');
  await openPlayer(app);
  await seekTo(app, 124);
  await app.expectSounding('04 Low Water');

  for (const track of ['05', '06', '07', '08']) {
    await app.button('Next').click();
    await app.expectSounding(track);
  }
  await app.button('Next').click();
  await app.expectSilence();
  await expect(app.button('Play')).toBeVisible();
});

test('acceptance 4: Previous restarts after 3 s, and goes back before that', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('03 Harbor Lights');
  await openPlayer(app);
  await seekTo(app, 10);
  await expect.poll(() => secondsOf(app)).toBeGreaterThan(9);

  await app.button('Previous').click();
  await app.expectSounding('03 Harbor Lights');
  expect(await secondsOf(app)).toBeLessThan(3);
  await app.button('Previous').click();
  await app.expectSounding('02 Salt and Cedar');
});

test('acceptance 5: after a restart the song resumes at 1:30 in its album', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('03 Harbor Lights');
  await openPlayer(app);
  await seekTo(app, 85);
  await expect.poll(() => secondsOf(app)).toBeGreaterThan(91);

  await app.restart();
  const card = app.button(/^Continue listening: Harbor Lights/);
  await expect(card).toContainText('Tides');
  await card.click();
  const { seconds } = (await app.expectSounding('03 Harbor Lights'))!;
  expect(Math.abs(seconds - 90)).toBeLessThan(6);
  await app.button('Next').click();
  await app.expectSounding('04 Low Water');
});

test('acceptance 6: only a song heard for 10 s is in Recently Played', async ({ app }) => {
  await app.playSong('First Ferry');
  await expect.poll(() => secondsOf(app), { intervals: [200] }).toBeGreaterThan(5);
  await app.playSong('Blue Hour');
  await expect.poll(() => secondsOf(app), { timeout: 30_000 }).toBeGreaterThan(15);

  await tab(app, 'Home');
  await expect(app.page.getByRole('heading', { name: 'Recently Played' })).toBeVisible();
  await expect(app.button(/^Blue Hour/)).toBeVisible();
  await expect(app.button(/^First Ferry/)).toHaveCount(0);
});

test('acceptance 12: a hidden page plays on and obeys the media keys', async ({ app }) => {
  await app.page.evaluate(() => {
    const { mediaSession } = navigator;
    const register = mediaSession.setActionHandler.bind(mediaSession);
    mediaSession.setActionHandler = (action, handler) => {
      window[`mediaKey:${action}`] = handler;
      register(action, handler);
    };
  });
  const mediaKey = (action) => app.page.evaluate((name) => window[`mediaKey:${name}`]({}), action);
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('03 Harbor Lights');

  // A headless page cannot really be hidden.
  await app.page.evaluate(() => {
    Object.defineProperties(document, {
      visibilityState: { value: 'hidden' },
      hidden: { value: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.expectSounding('03 Harbor Lights');
  await mediaKey('nexttrack');
  await app.expectSounding('04 Low Water');
  await expect
    .poll(() => app.page.evaluate(() => navigator.mediaSession.metadata?.title))
    .toBe('Low Water');

  await expect.poll(() => secondsOf(app)).toBeGreaterThan(5);
  await mediaKey('previoustrack');
  await expect.poll(() => secondsOf(app), { intervals: [50] }).toBeLessThan(3);
  await app.expectSounding('04 Low Water');
});

test('a missing file and a damaged one are named, and the queue goes on', async ({ app }, info) => {
  const damaged = info.outputPath('damaged');
  mkdirSync(damaged);
  writeFileSync(path.join(damaged, '05 Seven Bridges.flac'), 'no longer audio');
  await removeFromMusicFolder(app.page, 'The Paper Lanterns/Tides/04 Low Water.flac');
  await app.addFiles(damaged, 'The Paper Lanterns/Tides');

  await playFromAlbum(app, 'Tides', 'Low Water');
  await expect(
    app.page.getByText(/Can’t play “0[45] .*\.flac”: the file is/).first(),
  ).toBeVisible();
  await app.expectSounding('06 Rain on Glass');
});
