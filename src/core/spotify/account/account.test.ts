import { song } from '../../../../tools/spotify-stand-in/catalogue';
import { json, redirect, tooManyRequests } from '../../../../tools/spotify-stand-in/replies';
import { PROFILE, SEARCH, startSpotify, TOKEN } from '../testing/testSpotify';
import { isClientId } from './account';

const HOUR = 3_600_000;
const OWN_CLIENT_ID = 'feedfacefeedfacefeedfacefeedface';
const SEARCH_CONTEXT = { type: 'search', refId: null, label: '' } as const;

describe('connecting', () => {
  test('links with PKCE and no secret, and is still linked after a restart', async () => {
    const world = await startSpotify({ connected: false });
    await world.finish(world.spotify.account.connect());
    const form = new URLSearchParams(world.standIn.seen(TOKEN)[0]!.body);
    expect([...form.keys()].sort()).toEqual([
      'client_id',
      'code',
      'code_verifier',
      'grant_type',
      'redirect_uri',
    ]);

    world.standIn.requests = [];
    await world.restart();
    expect(world.account()).toEqual({
      status: 'connected',
      displayName: 'Demo listener',
      problem: null,
    });
    expect(world.standIn.requests).toEqual([]);
  });

  test('is not connected, and stores nothing, until the profile has answered', async () => {
    const world = await startSpotify({ connected: false });
    world.standIn.accounts.displayName = null;
    const release = world.standIn.hold(PROFILE);
    const connecting = world.spotify.account.connect();
    await world.pass(3000);
    expect(world.account().status).toBe('connecting');
    expect(await world.platform.secrets.read()).toBeNull();

    release();
    await world.finish(connecting);
    expect(world.account()).toMatchObject({ status: 'connected', displayName: null });
  });

  test.each([
    ['notRegistered', /^The user is not registered for this application/],
    ['ownerNotPremium', /^Active premium subscription required for the owner/],
  ] as const)(
    'gives the reason when sign-in works but the API refuses: %s',
    async (name, words) => {
      const world = await startSpotify({ connected: false });
      world.standIn.script(PROFILE, name);
      await world.finish(world.spotify.account.connect());
      expect(world.account()).toMatchObject({
        status: 'none',
        problem: { kind: 'refused', message: expect.stringMatching(words) },
      });
      expect(await world.platform.secrets.read()).toBeNull();
    },
  );

  test('a token reply that makes no sense links nothing', async () => {
    const world = await startSpotify({ connected: false });
    world.standIn.script(TOKEN, json({ access_token: 'alone', expires_in: 3600 }));
    await world.finish(world.spotify.account.connect());
    expect(world.account()).toMatchObject({ status: 'none', problem: { kind: 'unavailable' } });
  });

  test("uses the listener's own Client ID, and asks for one when the build has none", async () => {
    const world = await startSpotify({ connected: false });
    world.platform.defaultClientId = null;
    await world.finish(world.spotify.account.connect());
    expect(world.account().problem).toEqual({ kind: 'noClientId' });

    world.standIn.accounts.clientIds = [OWN_CLIENT_ID];
    await world.spotify.account.setClientId(OWN_CLIENT_ID);
    await world.finish(world.spotify.account.connect());
    expect(world.account().status).toBe('connected');
  });

  test("another Client ID does not inherit the old one's wait", async () => {
    const world = await startSpotify();
    world.standIn.script(SEARCH, 'quotaExceeded');
    await world.searchProblem();
    await world.spotify.account.setClientId(OWN_CLIENT_ID);
    expect(await world.searchProblem()).toBeNull();
  });

  test.each(['', 'feedface', `${OWN_CLIENT_ID}0`, OWN_CLIENT_ID.replace('f', 'g')])(
    '"%s" is no Client ID',
    (text) => expect(isClientId(text)).toBe(false),
  );

  test('tokens left in the keychain by an earlier install are erased', async () => {
    const world = await startSpotify();
    await world.db.write([], (tx) => tx.run('DELETE FROM spotify_linked'));
    await world.restart();
    expect(world.account().status).toBe('none');
    expect(await world.platform.secrets.read()).toBeNull();
  });
});

describe('tokens', () => {
  test('many requests after an expiry share one refresh', async () => {
    const world = await startSpotify();
    await world.clock.advance(HOUR);
    const searches = Array.from({ length: 5 }, () => world.spotify.searchTracks('blue'));
    await world.finish(Promise.all(searches));
    expect(world.standIn.seen(TOKEN)).toHaveLength(1);
    expect(world.standIn.seen(SEARCH)).toHaveLength(5);
  });

  test('a 401 is answered by one refresh and one retry, even for many requests', async () => {
    const world = await startSpotify();
    world.standIn.skip(HOUR);
    const searches = Array.from({ length: 3 }, () => world.spotify.searchTracks('blue'));
    await world.finish(Promise.all(searches));
    expect(world.standIn.seen(TOKEN)).toHaveLength(1);
    expect(world.standIn.seen(SEARCH)).toHaveLength(6);
  });

  test.each([true, false])('refreshing outlasts restarts (rotation: %s)', async (rotates) => {
    const world = await startSpotify();
    world.standIn.accounts.rotatesRefreshTokens = rotates;
    for (let day = 0; day < 3; day++) {
      await world.clock.advance(24 * HOUR);
      await world.restart();
      expect(await world.searchProblem()).toBeNull();
    }
    expect(world.standIn.seen(TOKEN)).toHaveLength(3);
  });

  test('a rotation that could not be saved is not used, and is saved at the next try', async () => {
    const world = await startSpotify();
    await world.clock.advance(HOUR);
    jest.spyOn(world.platform.secrets, 'write').mockRejectedValueOnce(new Error('keychain'));
    expect(await world.searchProblem()).toEqual({ kind: 'unavailable' });
    expect(world.standIn.seen(SEARCH)).toEqual([]);

    expect(await world.searchProblem()).toBeNull();
    await world.clock.advance(HOUR);
    await world.restart();
    expect(await world.searchProblem()).toBeNull();
  });

  type World = Awaited<ReturnType<typeof startSpotify>>;
  test.each<[string, (world: World) => unknown]>([
    ['no network', ({ standIn }) => (standIn.offline = true)],
    ['a server error', ({ standIn }) => standIn.script(TOKEN, 'badGateway')],
    ['a 429', ({ standIn }) => standIn.script(TOKEN, tooManyRequests(20))],
    ['a malformed reply', ({ standIn }) => standIn.script(TOKEN, 'malformed')],
    ['silence', ({ standIn }) => (standIn.script(TOKEN, 'badGateway'), standIn.hold(TOKEN))],
  ])('a refresh that meets %s keeps the account', async (_, breakIt) => {
    const world = await startSpotify();
    await world.clock.advance(HOUR);
    breakIt(world);
    expect(await world.searchProblem()).not.toBeNull();
    expect(world.account().status).toBe('connected');

    world.standIn.offline = false;
    await world.clock.advance(20_000);
    expect(await world.searchProblem()).toBeNull();
  });

  test.each<[string, (world: World) => unknown]>([
    ['after six months', ({ clock }) => clock.advance(184 * 24 * HOUR)],
    ['when it is revoked', ({ standIn }) => standIn.accounts.revoke()],
    ['when a new token is refused', ({ standIn }) => standIn.script(SEARCH, 'tokenExpired', 2)],
  ])('the grant ends %s, and only the tokens go', async (_, endIt) => {
    const world = await startSpotify();
    await world.history.record(await world.trackOf(song('Heard Once')), SEARCH_CONTEXT, 12_000);
    await endIt(world);
    expect(await world.searchProblem()).toEqual({ kind: 'notLinked' });
    expect(world.account().status).toBe('reconnect');
    expect(await world.platform.secrets.read()).toBeNull();

    await world.restart();
    expect(world.account().status).toBe('reconnect');
    expect((await world.history.recent()).map(({ track }) => track.title)).toEqual(['Heard Once']);

    await world.finish(world.spotify.account.connect());
    expect(await world.searchProblem()).toBeNull();
  });

  test('a refresh that ends after Disconnect does not bring the tokens back', async () => {
    const world = await startSpotify();
    await world.clock.advance(HOUR);
    const release = world.standIn.hold(TOKEN);
    const searching = world.spotify.searchTracks('blue').catch(() => 'failed');
    await world.pass(100);
    await world.spotify.disconnect();
    release();
    expect(await world.finish(searching)).toBe('failed');
    expect(await world.platform.secrets.read()).toBeNull();
    expect(world.account().status).toBe('none');
  });

  test('no token reaches the database or an address, and no redirect is followed', async () => {
    const world = await startSpotify();
    await world.play(song('Private Line'));
    world.standIn.script(SEARCH, redirect(`${world.standIn.origin}/v1/elsewhere`, 307));
    expect(await world.searchProblem()).not.toBeNull();
    expect(world.standIn.seen('GET /v1/elsewhere')).toEqual([]);

    const tables = await world.db.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const rows = await Promise.all(tables.map(({ name }) => world.db.all(`SELECT * FROM ${name}`)));
    const { accessToken, refreshToken } = JSON.parse((await world.platform.secrets.read())!);
    for (const token of [accessToken, refreshToken]) {
      expect(JSON.stringify([rows, world.urls, world.told])).not.toContain(token);
    }
  });
});

test('with no account linked, nothing is sent', async () => {
  const world = await startSpotify({ connected: false });
  expect(await world.searchProblem()).toEqual({ kind: 'notLinked' });
  await world.load(song('Left Over'));
  await world.pass(60_000);
  expect(world.told).toEqual([{ kind: 'spotifyTracksSkipped', problem: { kind: 'notLinked' } }]);
  expect(world.urls).toEqual([]);
});
