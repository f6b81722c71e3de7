import fc from 'fast-check';
import { song } from '../../../../tools/spotify-stand-in/catalogue';
import { apiError, html, json, text } from '../../../../tools/spotify-stand-in/replies';
import { problemOf } from '../problem';
import { DEVICES, SEARCH, startSpotify } from '../testing/testSpotify';

const HOUR = 3_600_000;

test('gives ten results a page until there are no more', async () => {
  const world = await startSpotify();
  const pages = [
    await world.search('blue', 0),
    await world.search('blue', 10),
    await world.search('blue', 20),
  ];
  expect(pages.map(({ results, nextOffset }) => [results.length, nextOffset])).toEqual([
    [10, 10],
    [10, 20],
    [4, null],
  ]);
  expect(pages[0]!.results[0]).toEqual({
    uri: expect.stringMatching(/^spotify:track:\w{22}$/),
    title: 'Blue Static',
    artist: 'Paper Satellites',
    album: 'Low Orbit',
    durationMs: 196_000,
    artwork: expect.stringContaining('size=640'),
    link: expect.stringContaining('track='),
  });
});

test('drops holes and unplayable tracks, and keeps one without a picture', async () => {
  const world = await startSpotify();
  world.standIn.catalogue.songs = [
    song('Gap', { flaw: 'null' }),
    song('Gap Withdrawn', { flaw: 'unplayable' }),
    song('Gap Plain', { flaw: 'noImage' }),
  ];
  const { results } = await world.search('gap');
  expect(results).toMatchObject([{ title: 'Gap Plain', artwork: null }]);
});

test('the text arrives as it was typed', async () => {
  const world = await startSpotify();
  const typed = 'a&limit=50 #1 100% "naïve" + עברית';
  await world.search(typed);
  expect(world.standIn.seen(SEARCH)[0]!.query.get('q')).toBe(typed);
});

test.each([
  ['cut-off JSON', 'malformed' as const],
  ['an empty object', json({})],
  ['an empty body', { status: 204 }],
  ["a hotel's sign-in page", html('<h1>Welcome</h1>')],
  ["a proxy's refusal", html('<h1>Forbidden</h1>', 403)],
  ['a server error', 'badGateway' as const],
])('%s is "unavailable"', async (_, reply) => {
  const world = await startSpotify();
  world.standIn.script(SEARCH, reply);
  expect(await world.searchProblem()).toEqual({ kind: 'unavailable' });
});

test('a link that is not a web address is never passed on', async () => {
  const world = await startSpotify();
  const track = world.standIn.catalogue.describe(song('Odd Link'));
  const items = [{ ...track, external_urls: { spotify: 'voicemusic://listen' } }];
  world.standIn.script(SEARCH, json({ tracks: { items, next: null } }));
  expect(await world.searchProblem()).toEqual({ kind: 'unavailable' });
});

test('whatever one field of a reply is changed to, the outcome is results or "unavailable"', async () => {
  const world = await startSpotify();
  const track = world.standIn.catalogue.describe(song('Sound Reply'));
  const changed = fc.tuple(fc.constantFrom(...Object.keys(track)), fc.jsonValue({ maxDepth: 2 }));
  await fc.assert(
    fc.asyncProperty(changed, async ([field, value]) => {
      world.standIn.script(SEARCH, json({ tracks: { items: [{ ...track, [field]: value }] } }));
      const page = await world.search().catch((error: unknown) => {
        expect(error).toMatchObject({ name: 'SpotifyError', problem: { kind: 'unavailable' } });
      });
      if (page) expect(await world.spotify.keep(page.results)).toHaveLength(page.results.length);
    }),
    { seed: 5, numRuns: 80 },
  );
});

test.each([
  ['invalidLimit' as const, 'Invalid limit'],
  [apiError(403, 'Something new', 'A_REASON_NOT_YET_KNOWN'), 'Something new'],
  [text('User not approved for app', 403), 'User not approved for app'],
])("a refusal keeps Spotify's own words (%#)", async (reply, message) => {
  const world = await startSpotify();
  world.standIn.script(SEARCH, reply);
  expect(await world.searchProblem()).toMatchObject({ kind: 'refused', message });
});

test('no network is "offline"', async () => {
  const world = await startSpotify();
  world.standIn.offline = true;
  expect(await world.searchProblem()).toEqual({ kind: 'offline' });
});

test('gives up after 8 s of silence, and no sooner', async () => {
  const world = await startSpotify();
  world.standIn.hold(SEARCH);
  const outcome = jest.fn();
  world.spotify.searchTracks('blue').catch((error: unknown) => outcome(problemOf(error)));
  await world.pass(7900);
  expect(outcome).not.toHaveBeenCalled();
  await world.pass(100);
  expect(outcome).toHaveBeenCalledWith({ kind: 'unavailable' });
});

describe('Retry-After', () => {
  test('a short one is waited out', async () => {
    const world = await startSpotify();
    world.standIn.script(SEARCH, 'rateLimited');
    expect((await world.search()).results).toHaveLength(10);
    const [first, second] = world.standIn.seen(SEARCH);
    expect(second!.at - first!.at).toBeGreaterThanOrEqual(2000);
  });

  test('a second 429 in a row is reported', async () => {
    const world = await startSpotify();
    world.standIn.script(SEARCH, 'rateLimited', 5);
    expect(await world.searchProblem()).toMatchObject({ kind: 'rateLimited' });
    expect(world.standIn.seen(SEARCH)).toHaveLength(2);
  });

  test('one of many hours is honoured across restarts', async () => {
    const world = await startSpotify();
    const until = world.clock.now() + 52_531_000;
    world.standIn.script(SEARCH, 'quotaExceeded');
    expect(await world.searchProblem()).toEqual({ kind: 'rateLimited', until });

    await world.clock.advance(14 * HOUR);
    await world.restart();
    expect(await world.searchProblem()).toEqual({ kind: 'rateLimited', until });
    expect(world.standIn.seen(SEARCH)).toHaveLength(1);

    await world.clock.advance(HOUR);
    expect(await world.searchProblem()).toBeNull();
  });

  test('a spent search quota leaves playback working', async () => {
    const world = await startSpotify();
    world.standIn.script(SEARCH, 'quotaExceeded');
    await world.searchProblem();
    await world.play(song('Still On'));
    expect(world.standIn.player.sounding()).toBe('Still On');
  });

  test('a plain 429 holds back every call, for 30 s when it names no time', async () => {
    const world = await startSpotify();
    const until = world.clock.now() + 30_000;
    world.standIn.script(SEARCH, apiError(429, 'Too many requests'));
    await world.searchProblem();
    await world.load(song('Held Back'));
    expect(world.standIn.seen(DEVICES)).toEqual([]);
    expect(world.told).toMatchObject([{ problem: { kind: 'rateLimited', until } }]);
  });
});
