import { song, uriOf } from '../../../tools/spotify-stand-in/catalogue';
import { heard, speak, startHeadless } from './headless';
import { startStandIn } from './spotify';

export const STREAMED = ['Quay Lamps', 'Slack Tide', 'Mooring Line'];

/** The headless app with "Tides" on the phone, connected to a stand-in that has `STREAMED`. */
export async function startLinked() {
  const { standIn, pass, finish, urls } = await startStandIn();
  const app = await startHeadless();
  await finish(app.spotify.account.connect());
  const songs = STREAMED.map((title) => song(title, { durationMs: 40_000 }));
  standIn.catalogue.songs.push(...songs);
  const streamed = await app.spotify.keep(
    songs.map((one) => ({ ...one, uri: uriOf(one), artwork: null, link: null })),
  );
  const ids = new Map([...app.tracks, ...streamed].map(({ title, id }) => [title, id]));
  const allHeard = () => [...heard(), standIn.player.sounding() ?? []].flat();

  /** Gives what was heard in turn, and fails if two songs ever sound at once. */
  async function listen(ms: number) {
    const titles: string[] = [];
    for (let passed = 0; passed < ms; passed += 100) {
      await pass(100);
      const now = allHeard();
      expect(now.slice(1)).toEqual([]);
      if (now[0] && now[0] !== titles.at(-1)) titles.push(now[0]);
    }
    return titles;
  }

  return {
    ...{ app, standIn, pass, finish, urls, allHeard, listen },
    async playQueue(...titles: string[]) {
      const trackIds = titles.map((title) => ids.get(title)!);
      await finish(app.actions.playTracks(trackIds, 0, { type: 'search', refId: null, label: '' }));
    },
    async say(transcript: string) {
      void app.voice.listen({ origin: 'button' });
      await speak(transcript, pass);
      await pass(2000);
    },
  };
}

// Spotify starts a song of its own at each ending, which is cut off within half a second.
export const withoutAutoplay = (titles: string[]) =>
  titles.filter((title) => !/Autoplay/.test(title));
