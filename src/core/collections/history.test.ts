import { storeStreamingTrack } from '../spotify/streamingTracks';
import { FROM_SONGS, openCollections, type Collections } from './testing/collections';

const recentTitles = async ({ history }: Collections) =>
  (await history.recent()).map(({ track }) => track.title);

const play = ({ history }: Collections, id: number, context = FROM_SONGS) =>
  history.record({ id }, context, 10_000);

test('a replay moves to the top, with the collection that it last came from', async () => {
  const app = await openCollections(['A', 'B']);
  const album = { type: 'album', refId: 4, label: 'Tides' } as const;
  for (const id of app.ids) await play(app, id);
  await play(app, app.ids[0]!, album);

  expect(await recentTitles(app)).toEqual(['A', 'B']);
  expect((await app.history.recent())[0]?.context).toEqual(album);
  expect(await app.db.all('SELECT plays FROM play_counts')).toEqual([{ plays: 2 }, { plays: 1 }]);
});

test('the newest 200 are kept, and the newest 20 that can be played are shown', async () => {
  const app = await openCollections(Array.from({ length: 205 }, (_, n) => `Song ${n}`));
  for (const id of app.ids) await play(app, id);
  await app.setVisible(app.ids[204]!, false);

  expect(await recentTitles(app)).toEqual(Array.from({ length: 20 }, (_, n) => `Song ${203 - n}`));
  expect(await app.db.first('SELECT count(*) AS n, min(track_id) AS oldest FROM history')).toEqual({
    n: 200,
    oldest: app.ids[5],
  });
});

test('setting the clock back does not bury what is played next', async () => {
  const app = await openCollections(['A', 'B']);
  await play(app, app.ids[1]!);
  await app.clock.advance(-86_400_000);
  await play(app, app.ids[0]!);
  expect(await recentTitles(app)).toEqual(['A', 'B']);
});

test('an entry follows its playlist to a new name', async () => {
  const app = await openCollections(['A']);
  const { id } = await app.playlists.create('Run', app.ids);
  await play(app, app.ids[0]!, { type: 'playlist', refId: id, label: 'Run' });
  await app.playlists.rename(id, 'Walk');
  expect((await app.history.recent())[0]?.context.label).toBe('Walk');
});

test('clearing removes the streamed songs or everything, and never a favorite', async () => {
  const app = await openCollections(['Local']);
  const details = { artist: 'Ann', album: null, durationMs: 1, artwork: null, link: null };
  const streamed = await app.db.write([], (tx) =>
    storeStreamingTrack(tx, { uri: 'spotify:track:1', title: 'Streamed', ...details }, 0),
  );
  await app.favorites.set(streamed.id, true);
  for (const id of [...app.ids, streamed.id]) await play(app, id);

  await app.history.clearStreaming();
  expect(await recentTitles(app)).toEqual(['Local']);
  await app.history.clear();
  expect(await recentTitles(app)).toEqual([]);
  expect(await app.db.all('SELECT * FROM play_counts')).toEqual([]);
  expect(await app.favorites.trackIds()).toEqual([streamed.id]);
});
