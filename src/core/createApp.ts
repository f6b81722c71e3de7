import type { Clock } from './clock';
import { Favorites } from './collections/favorites';
import type { FileExchange } from './collections/fileExchange';
import { History } from './collections/history';
import { PlaylistFiles } from './collections/m3u/playlistFiles';
import { Playlists } from './collections/playlists';
import type { Database } from './db/database';
import type { Device } from './device';
import { Library } from './library/library';
import type { Lifecycle } from './lifecycle';
import { Notices } from './notices';
import { Settings } from './settings';
import { Spotify } from './spotify/spotify';
import type { SpotifyPlatform } from './spotify/spotifyPlatform';

/** Everything that differs between Android, iOS, the browser and tests. */
export interface Ports {
  db: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  device: Device;
  files: FileExchange;
  spotifyPlatform: SpotifyPlatform;
}

export type MusicApp = Awaited<ReturnType<typeof createApp>>;

/** Joins the parts and resolves once the first screen can show. It waits for no scan or network. */
export async function createApp(ports: Ports) {
  const { db, clock, lifecycle, device, files } = ports;
  const notices = new Notices();
  const settings = new Settings(db);
  const shared = { db, clock, lifecycle, notices, settings };

  const library = new Library({ db });
  const favorites = new Favorites(shared);
  const playlists = new Playlists(shared);
  const history = new History(shared);
  const playlistFiles = new PlaylistFiles({ ...shared, files });
  const spotify = new Spotify({ ...shared, history, platform: ports.spotifyPlatform });

  await settings.load();
  notices.watch(spotify.start());

  return { ...shared, device, library, favorites, playlists, history, playlistFiles, spotify };
}
