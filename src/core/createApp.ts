import type { Clock } from './clock';
import { Backup } from './collections/backup/backup';
import { Favorites } from './collections/favorites';
import type { FileExchange } from './collections/fileExchange';
import { History } from './collections/history';
import { PlaylistFiles } from './collections/m3u/playlistFiles';
import { Playlists } from './collections/playlists';
import type { Database } from './db/database';
import type { Device } from './device';
import type { Subscribe } from './emitter';
import { parseLink } from './handsFree/links';
import {
  VolumeShortcut,
  type ServiceNotification,
  type VolumeKeys,
} from './handsFree/volumeShortcut';
import type { CoverStore } from './library/coverStore';
import { Library } from './library/library';
import type { MusicSource } from './library/musicSource';
import { Scanner } from './library/scan/scanner';
import type { Lifecycle } from './lifecycle';
import { Notices } from './notices';
import { Actions } from './playback/actions';
import type { AudioOutput } from './playback/audioOutput';
import { Player } from './playback/player';
import { SleepTimer } from './playback/sleepTimer';
import { Search } from './search/search';
import { Settings } from './settings';
import { Spotify } from './spotify/spotify';
import type { SpotifyPlatform } from './spotify/spotifyPlatform';
import { withStreamingCovers } from './spotify/withStreamingCovers';
import type { VoiceDeps } from './voice/deps';
import type { VoicePorts } from './voice/ports';
import { playerVolume, type SystemVolume } from './voice/systemVolume';
import { VoiceSession } from './voice/voiceSession';

/** Everything that differs between Android, iOS and the browser. */
export interface Ports extends VoicePorts {
  db: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  device: Device;
  files: FileExchange;
  source: MusicSource;
  covers: CoverStore;
  createLocalOutput(covers: Pick<CoverStore, 'urlOf'>): AudioOutput;
  spotifyPlatform: SpotifyPlatform;
  systemVolume: SystemVolume | null;
  volumeKeys: VolumeKeys | null;
  onLink: Subscribe<string>;
}

/** The few words that core needs with no screen mounted. */
interface Words {
  spokenReply: VoiceDeps['spokenReply'];
  notification: ServiceNotification;
}

export type MusicApp = ReturnType<typeof joinParts>;

function joinParts(ports: Ports, words: Words) {
  const { db, clock, lifecycle, device } = ports;
  const notices = new Notices(clock);
  const settings = new Settings(db);
  const base = { ...ports, ...words, notices, settings };

  const library = new Library(base);
  const scanner = new Scanner(base);
  const search = new Search(base);
  const favorites = new Favorites(base);
  const playlists = new Playlists(base);
  const history = new History(base);
  const spotify = new Spotify({ ...base, history, platform: ports.spotifyPlatform });
  const music = { library, scanner, search, favorites, playlists, history, spotify };

  const covers = withStreamingCovers(ports.covers, spotify.account);
  const outputs = { local: ports.createLocalOutput(covers), stream: spotify.output };
  const player = new Player({ ...base, ...music, outputs });
  const actions = new Actions({ ...base, ...music, player });
  const sleepTimer = new SleepTimer({ ...base, player });
  const playback = { player, actions, sleepTimer };

  const shortcut = new VolumeShortcut({
    ...base,
    keys: ports.volumeKeys,
    playback: player.store,
    listen: () => void voice.listen({ origin: 'shortcut' }),
    signalCannotListen: () => notices.watch(ports.cues.play('failed')),
  });
  const volume = shortcut.unwatched(ports.systemVolume ?? playerVolume(player));
  const voice: VoiceSession = new VoiceSession({ ...base, ...music, ...playback, volume });

  return {
    ...{ db, clock, lifecycle, device, notices, settings, shortcut, voice },
    ...music,
    ...playback,
    covers,
    playlistFiles: new PlaylistFiles(base),
    backup: new Backup({ ...base, scanner }),
  };
}

/** Resolves once the first screen can show. It waits for no scan, index or network. */
export async function createApp(ports: Ports, words: Words): Promise<MusicApp> {
  const app = joinParts(ports, words);
  const { notices, player, scanner, search, voice } = app;

  await app.settings.load();
  await player.restore();

  scanner.store.subscribe(({ scanning }, before) => {
    if (before.scanning && !scanning) notices.watch(search.updateIndex());
  });
  ports.lifecycle.onVisibilityChange((visible) => {
    if (visible) notices.watch(scanner.start());
  });
  ports.db.onDamage(() => notices.watch(player.pause()));
  ports.onLink((url) => {
    const link = parseLink(url);
    if (link?.type === 'listen') void voice.listen({ origin: 'link' });
    if (link?.type === 'play') void voice.playName(link.name);
    if (link?.type === 'resume') notices.watch(player.play());
  });
  app.shortcut.start();
  notices.watch(app.spotify.start().then(() => player.rejoin()));
  notices.watch(scanner.start());
  return app;
}
