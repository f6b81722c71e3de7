import { writeSongs } from '../tools/sample-music/index.mjs';
import { DESKTOP } from './support/chromium';
import { openPlayer, tab } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

const LONG = 'An Unreasonably Long Title That Goes On Past the Edge of Every Screen (Live)';
const AWKWARD = [
  { path: 'odd/long.flac', title: LONG, artist: LONG, album: LONG, seconds: 120 },
  { path: 'odd/arabic.mp3', title: 'أضواء الميناء في الليل', artist: 'فرقة النورس', seconds: 40 },
  { path: 'odd/japanese.mp3', title: '港の灯り', artist: 'かもめ楽団', seconds: 40 },
];

const WINDOWS = {
  'a small dark phone': { viewport: { width: 360, height: 640 }, colorScheme: 'dark' },
  'a light desktop': DESKTOP,
};

for (const [name, browserOptions] of Object.entries(WINDOWS)) {
  test.describe(name, () => {
    test.use({ browserOptions });

    test('every screen passes axe, with long and right-to-left titles', async ({ app }, info) => {
      test.slow();
      let count = 10;
      async function check() {
        await expectAccessible(app.page);
        await app.page.screenshot({ path: info.outputPath(`${count++}.png`) });
      }
      writeSongs(info.outputPath('music'), AWKWARD);
      await app.startWith(info.outputPath('music'));
      await check();

      await tab(app, 'Library');
      await app.button(/^An Unreasonably/).click();
      await check();
      await app.button(/^More for An Unreasonably/).click();
      await check();
      await app.button('Close').click();
      for (const segment of ['Albums', 'Artists', 'Folders', 'Favorites', 'Playlists']) {
        await tab(app, segment);
        await check();
      }
      for (const [segment, item] of [
        ['Albums', /^An Unreas/],
        ['Artists', /^فرقة/],
        ['Folders', /^odd/],
      ]) {
        await tab(app, segment);
        await app.button(item).first().click();
        await app.button('Play all').waitFor();
        await check();
        await app.page.goBack();
      }

      await tab(app, 'Search');
      await app.page.getByRole('searchbox').fill('unreasonably');
      await expect(app.page.getByRole('heading', { name: 'On this device' })).toBeVisible();
      await check();
      await tab(app, 'Home');
      await check();
      await openPlayer(app);
      await check();
      for (const sheet of ['Queue', 'Player options']) {
        await app.button(sheet).click();
        await check();
        await app.page.keyboard.press('Escape');
        await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      }

      await app.open('/settings');
      await app.button('What can I say?').click();
      await check();
      await app.button('Close').click();
      await app.button(/^Excluded folders/).click();
      await check();
    });
  });
}

test('the keyboard plays, skips, pauses and opens Search', async ({ app }) => {
  await app.startWith();
  await app.button(/^Shuffle/).press('Enter');
  await app.expectSounding('.flac');
  const [first] = await app.sounding();
  await app.page.keyboard.press('n');
  await expect.poll(async () => (await app.sounding())[0]?.file ?? first.file).not.toBe(first.file);
  await app.page.keyboard.press('Space');
  await app.expectSilence();
  await app.page.keyboard.press('/');
  await expect(app.page.getByRole('searchbox')).toBeFocused();
});
