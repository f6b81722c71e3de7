import { startWithSilentMusic } from './support/silentMusic';
import { importPlaylist, openPlayer, playFromAlbum, tab } from './support/steps';
import { expect, test } from './support/test';

const heading = (app, name) => app.page.getByRole('heading', { name, exact: true }).last();
const firstSong = (app) => app.button(/^More for /).first();

test.beforeEach(({ app }) => startWithSilentMusic(app));

test('the browser’s Back retraces every page, and each page survives a reload', async ({ app }) => {
  test.slow();
  await importPlaylist(app, 'Run', ['Neon Orchard/Night Bus/01 Blue Hour.mp3']);
  await app.button(/^Blue Hour,/).click();
  await app.expectSounding('Blue Hour');
  const press = (name) => () => app.button(name).click();
  const viaMenu =
    (entry, menu = 'More for Blue Hour') =>
    async () => {
      await app.button(menu).click();
      await app.button(entry).click();
    };
  const walks = [
    [
      ['Run', async () => undefined],
      ['Night Bus', viaMenu('Go to album')],
      ['Neon Orchard', viaMenu('Go to artist')],
      ['Blue Hour', () => openPlayer(app)],
      ['Blue Hour', viaMenu('Hands-busy view', 'Player options')],
    ],
    [
      ['Library', () => app.open('/library/folders')],
      ['Greenhouse', press(/^Greenhouse,/)],
    ],
    [
      ['Library', () => app.open('/library')],
      ['Search', () => tab(app, 'Search')],
      ['Jazz', press(/^Jazz,/)],
    ],
    [
      ['Home', () => app.open('/')],
      ['Settings', press('Settings')],
      ['Excluded folders', press(/^Excluded folders/)],
    ],
  ];

  for (const walk of walks) {
    const visited = [];
    for (const [title, go] of walk) {
      await go();
      await expect(heading(app, title)).toBeVisible();
      await expect(app.page).not.toHaveURL(visited.at(-1)?.url ?? 'about:blank');
      visited.push({ title, url: app.page.url() });
    }
    const expectAt = async ({ title, url }) => {
      await expect(app.page).toHaveURL(url);
      await expect(heading(app, title)).toBeVisible();
    };
    for (const place of visited.slice(0, -1).reverse()) {
      await app.page.goBack();
      await expectAt(place);
    }
    for (const [index, place] of visited.entries()) {
      if (index > 0) await app.page.goForward();
      await expectAt(place);
      await app.page.reload();
      await expectAt(place);
    }
  }
});

test('no sheet is left over another page, and a page opened by address has a way out', async ({
  app,
}) => {
  for (const opener of [/^Sort by/, 'More for Blue Hour']) {
    await tab(app, 'Library');
    await app.button(opener).click();
    await app.page.getByRole('dialog').waitFor();
    await app.page.goBack();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await expect(heading(app, 'Home')).toBeVisible();
  }
  for (const address of ['/album/999', '/player']) {
    await app.open(address);
    await app.button('Back').click();
    await expect(heading(app, 'Home')).toBeVisible();
  }
  await app.open('/no/such/page');
  await expect(heading(app, 'Home')).toBeVisible();
});

test('each list remembers its own order, and plays in it', async ({ app }) => {
  await tab(app, 'Library');
  await app.button('Sort by: Title').click();
  await app.page.getByRole('radio', { name: 'Artist' }).click();
  await tab(app, 'Albums');
  await app.button('Sort by: Title').click();
  await app.page.getByRole('radio', { name: 'Year' }).click();
  const firstAlbum = app.button(/^(Greenhouse|Night Bus|Small Hours),/).first();
  await expect(firstAlbum).toHaveAccessibleName(/^Night Bus/);

  await app.page.reload();
  await expect(app.button('Sort by: Year')).toBeVisible();
  await expect(firstAlbum).toHaveAccessibleName(/^Night Bus/);
  await tab(app, 'Artists');
  await expect(app.button('Sort by: Name')).toBeVisible();
  await tab(app, 'Songs');
  await expect(app.button('Sort by: Artist')).toBeVisible();
  await app.button(/^Above the Pines,/).click();
  await app.expectSounding('Above the Pines');
  await app.button('Next').click();
  await app.expectSounding('Snowmelt');
});

test('a genre is reached from an album, from Search’s tiles and from its name', async ({ app }) => {
  await playFromAlbum(app, 'Night Bus', 'Terminus');
  await app.button('Electronic').click();
  await expect(app.page.getByText('Genre · 5 songs')).toBeVisible();

  await tab(app, 'Search');
  await app.button('Jazz, 2 songs').click();
  await expect(firstSong(app)).toHaveAccessibleName('More for Kettle On');
  await app.button('Back').click();
  await app.page.getByRole('searchbox').fill('latin');
  await app.button('Latin, Genre').click();
  await app.button('Play all').click();
  await app.expectSounding('Canción del Faro');
});

test('the media keys pause, play and seek, and the Player follows', async ({ app }) => {
  await app.page.evaluate(() => {
    navigator.mediaSession.setActionHandler = (action, handler) => {
      window[`key ${action}`] = handler;
    };
  });
  const key = (action, details = {}) =>
    app.page.evaluate(([name, given]) => window[`key ${name}`](given), [action, details]);
  await app.playSong('Blue Hour');
  await openPlayer(app);

  await key('pause');
  await app.expectSilence();
  await expect(app.button('Play')).toBeVisible();
  await key('seekto', { seekTime: 90 });
  await expect(app.page.getByRole('slider')).toHaveAttribute('aria-valuenow', '90');
  await key('play');
  await app.expectSounding('Blue Hour');
  await expect(app.button('Pause')).toBeVisible();
});
