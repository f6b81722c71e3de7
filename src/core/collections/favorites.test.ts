import { openCollections } from './testing/collections';

test('a song is a favorite once, and favorites are alphabetical', async () => {
  const { favorites, ids } = await openCollections(['Part 10', 'Part 2', 'Other']);
  for (const id of [ids[0]!, ids[1]!, ids[0]!]) await favorites.set(id, true);

  expect(await favorites.trackIds()).toEqual([ids[1], ids[0]]);
  expect(await favorites.list().count()).toBe(2);
  expect(await favorites.has(ids[2]!)).toBe(false);
});

test('unfavoriting can be undone', async () => {
  const { favorites, notices, posted, ids } = await openCollections(['Tides']);
  await favorites.set(ids[0]!, true);
  await favorites.set(ids[0]!, false);
  await favorites.set(ids[0]!, false);
  expect(await favorites.trackIds()).toEqual([]);
  expect(posted).toEqual([{ kind: 'removedFromFavorites', title: 'Tides' }]);

  await notices.undoLatest();
  expect(await favorites.trackIds()).toEqual(ids);
});

test('a favorite leaves the list with its file, and returns with it', async () => {
  const { favorites, ids, setVisible } = await openCollections(['Tides']);
  await favorites.set(ids[0]!, true);
  await setVisible(ids[0]!, false);
  expect(await favorites.list().page(0, 9)).toEqual([]);

  await setVisible(ids[0]!, true);
  expect(await favorites.list().page(0, 9)).toMatchObject([{ title: 'Tides' }]);
});
