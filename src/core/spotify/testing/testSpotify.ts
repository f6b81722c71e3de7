import type { Song } from '../../../../tools/spotify-stand-in/catalogue';
import { SpotifyStandIn } from '../../../../tools/spotify-stand-in/standIn';
import { History } from '../../collections/history';
import { Emitter } from '../../emitter';
import { Notices, type Notice } from '../../notices';
import type { OutputEvent } from '../../playback/audioOutput';
import { Settings } from '../../settings';
import { TestClock } from '../../testing/testClock';
import { openTestDatabase } from '../../testing/testDatabase';
import { problemOf } from '../problem';
import { Spotify } from '../spotify';
import { paceWithNetwork, standInPlatform } from './standInPlatform';

export const SEARCH = 'GET /v1/search';
export const TOKEN = 'POST /api/token';
export const PROFILE = 'GET /v1/me';
export const STATE = 'GET /v1/me/player';
export const DEVICES = 'GET /v1/me/player/devices';
export const PLAY = 'PUT /v1/me/player/play';
export const PAUSE = 'PUT /v1/me/player/pause';
export const SEEK = 'PUT /v1/me/player/seek';

const running: SpotifyStandIn[] = [];
afterEach(() => Promise.all(running.splice(0).map((standIn) => standIn.close())));

/** Spotify's part of core over real SQLite and real HTTP, on one clock with the stand-in. */
export async function startSpotify({ connected = true } = {}) {
  const clock = new TestClock();
  const standIn = await new SpotifyStandIn(() => clock.now()).listen();
  running.push(standIn);
  const network = paceWithNetwork(clock, standIn);
  const db = await openTestDatabase();
  const visibility = new Emitter<boolean>();
  let visible = true;
  const deps = {
    db,
    clock,
    lifecycle: { isVisible: () => visible, onVisibilityChange: visibility.subscribe },
    notices: new Notices(clock),
    settings: new Settings(db),
    history: new History({ db, clock }),
    platform: standInPlatform(standIn),
  };
  const told: Notice[] = [];
  const events: OutputEvent[] = [];
  deps.notices.subscribe(({ notice }) => told.push(notice));

  const world = {
    ...deps,
    ...network,
    standIn,
    told,
    spotify: new Spotify(deps),
    account: () => world.spotify.account.store.getState(),
    /** What the output has reported, without the ticks. */
    events: () => events.filter(({ type }) => type !== 'progressed'),
    positionMs: () => events.findLast((event) => event.type === 'progressed')?.positionMs,
    search: (text = 'blue', offset = 0) => network.finish(world.spotify.searchTracks(text, offset)),
    searchProblem: () => world.search().then(() => null, problemOf),

    setVisible(to: boolean) {
      visible = to;
      visibility.emit(to);
    },

    async restart() {
      world.spotify = new Spotify(deps);
      world.spotify.output.subscribe((event) => events.push(event));
      await world.spotify.start();
    },

    async trackOf(song: Song) {
      if (!standIn.catalogue.songs.includes(song)) standIn.catalogue.songs.push(song);
      const { id, title, artist, album, durationMs } = song;
      const found = { uri: `spotify:track:${id}`, title, artist, album, durationMs };
      return (await world.spotify.keep([{ ...found, artwork: null, link: null }]))[0]!;
    },

    /** Asks for the song, without letting any time pass. */
    async load(song: Song, { entryId = 1, positionMs = 0, play = true, chosen = false } = {}) {
      const track = await world.trackOf(song);
      await network.finish(
        world.spotify.output.load({ entryId, track }, { positionMs, play, chosen }),
      );
    },

    /** Plays the song for two seconds, and forgets what was reported until then. */
    async play(song: Song, positionMs = 0) {
      await world.load(song, { positionMs });
      await network.pass(2000);
      expect(world.events().at(-1)).toEqual({ type: 'playingChanged', playing: true });
      events.length = 0;
    },
  };

  await world.restart();
  if (connected) {
    await network.finish(world.spotify.account.connect());
    standIn.requests = [];
  }
  return world;
}
