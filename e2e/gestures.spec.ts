import { startWithSilentMusic } from './support/silentMusic';
import { failToHear } from './support/speech';
import { importPlaylist, openPlayer, playFromAlbum, secondsOf, songOrder } from './support/steps';
import { expect, test } from './support/test';
import { touchDragBy, touchDragTo } from './support/touch';

const TIDES = 'The Paper Lanterns/Tides';
const [A, B, C, D] = ['Seven Bridges', 'Rain on Glass', 'Walk by the Sea', 'Last Buoy'];
const FILES = [A, B, C, D].map((title, index) => `${TIDES}/0${index + 5} ${title}.mp3`);

const LISTS = {
  async 'a playlist'(app) {
    await importPlaylist(app, 'Run', FILES);
  },
  async 'the queue'(app) {
    await playFromAlbum(app, 'Tides', 'Low Water');
    await openPlayer(app);
    await app.button('Queue').click();
  },
};

const grip = (app, title) => app.button(`Move ${title}`);
const expectOrder = (app, ...titles) => expect.poll(() => songOrder(app)).toEqual(titles);

test.use({ browserOptions: { viewport: { width: 390, height: 1000 } } });
test.beforeEach(({ app }) => startWithSilentMusic(app));

for (const [name, open] of Object.entries(LISTS)) {
  test(`in ${name}, a drag lands where it is let go, also after a swipe and its Undo`, async ({
    app,
  }) => {
    await open(app);
    await touchDragBy(app.button(`${B}, The Paper Lanterns`), { x: 60 });
    await touchDragBy(app.button(`${A}, The Paper Lanterns`), { x: 160 });
    await expectOrder(app, B, C, D);
    await touchDragTo(grip(app, D), grip(app, C));
    await expectOrder(app, B, D, C);

    await touchDragBy(app.button(`${B}, The Paper Lanterns`), { x: -140 });
    await expectOrder(app, D, C);
    await app.button('Undo').click();
    await expectOrder(app, B, D, C);
    await touchDragTo(grip(app, C), grip(app, D));
    await expectOrder(app, B, C, D);
    await touchDragTo(grip(app, B), grip(app, D));
    await expectOrder(app, C, D, B);
  });
}

test('a mouse drags a row too, even to exactly its new place, and opens no menu', async ({
  app,
}) => {
  await LISTS['a playlist'](app);
  const { mouse } = app.page;
  await grip(app, A).hover();
  const { x, y } = await grip(app, A).boundingBox();
  await mouse.down();
  // The list measures from where the drag is recognised, and its rows are 64 apart.
  for (const down of [8, 40, 72, 104, 8 + 128]) {
    await mouse.move(x + 24, y + 24 + down);
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await mouse.up();
  await expectOrder(app, B, C, A, D);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(async () => (await grip(app, A).boundingBox())?.y).toBeCloseTo(y + 128, 0);
});

test('a song that ends during a drag in the queue does not change which one moves', async ({
  app,
}) => {
  await LISTS['the queue'](app);
  await touchDragBy(grip(app, C), { y: 70 }, async () => {
    await app.page.keyboard.press('n');
    await app.expectSounding(A);
  });
  await expectOrder(app, B, D, C);
  await app.page.keyboard.press('n');
  await app.expectSounding(B);
  await app.page.keyboard.press('n');
  await app.expectSounding(D);
});

test('the Player is worked by drags: the needle, the cover and a sheet', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Low Water');
  await app.expectSounding('Low Water');
  await openPlayer(app);
  const bar = app.page.getByRole('slider', { name: 'Seek' });
  const { width } = await bar.boundingBox();
  await touchDragBy(bar, { x: width / 4, y: -60 }, async () => {
    await expect(bar).toHaveAttribute('aria-valuenow', '150');
    expect(await secondsOf(app)).toBeLessThan(60);
  });
  await expect.poll(() => secondsOf(app)).toBeGreaterThan(149);

  const cover = app.page.getByTestId('stage-cover');
  await touchDragBy(cover, { x: -140 });
  await app.expectSounding(A);
  await app.button('Queue').click();
  await touchDragBy(app.page.getByRole('heading', { name: 'Queue' }), { y: 140 });
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await touchDragBy(cover, { y: 140 });
  await expect(app.button('Play all')).toBeVisible();
});

test('Undo brings a replaced queue back, and its toast covers no control', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Low Water');
  await app.expectSounding('Low Water');
  await app.playSong('Blue Hour');
  const toast = app.page.getByText('Queue replaced').locator('../..');
  async function expectAbove(control) {
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThan((await control.boundingBox()).y);
  }

  await openPlayer(app);
  await expectAbove(app.button('Favorite'));
  await app.button('Voice').click();
  await failToHear(app.page, 'no-speech');
  await expectAbove(app.button('Close'));
  await app.button('Undo').click();
  await app.expectSounding('Low Water');
  await app.button('Close').click();
  await app.button('Next').click();
  await app.expectSounding(A);
});

test('deep in a long list, rows stay put when one goes, and a drag scrolls at the edge', async ({
  app,
}) => {
  const filler = Array(120).fill(`${TIDES}/04 Low Water.mp3`);
  await importPlaylist(app, 'Long', [...filler, ...FILES, ...filler]);
  await app.button('Play all').waitFor();
  const list = app.page.getByTestId('editable-songs');
  await expect
    .poll(() => list.evaluate((element) => element.scrollHeight))
    .toBeGreaterThan(filler.length * 2 * 64);
  await list.evaluate((element, top) => (element.scrollTop = top), filler.length * 64);
  const placeOf = async (title) => {
    await grip(app, title).click({ trial: true });
    return (await grip(app, title).boundingBox()).y;
  };
  const top = await placeOf(A);
  await touchDragBy(app.button(`${B}, The Paper Lanterns`), { x: 160 });
  await expect(grip(app, B)).toHaveCount(0);
  expect([await placeOf(A), await placeOf(C)]).toEqual([top, top + 64]);

  await touchDragTo(grip(app, D), grip(app, A));
  const named = async () => (await songOrder(app)).filter((title) => title !== 'Low Water');
  await expect.poll(named).toEqual([D, A, C]);
  await touchDragBy(grip(app, A), { y: 860 - (await placeOf(A)) }, () =>
    expect.poll(async () => (await grip(app, D).boundingBox()).y).toBeLessThan(top - 64),
  );
  await expect.poll(named).toEqual([D, C, A]);
});
