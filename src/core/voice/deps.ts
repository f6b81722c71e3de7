import type { Clock } from '../clock';
import type { Favorites } from '../collections/favorites';
import type { History } from '../collections/history';
import type { Playlists } from '../collections/playlists';
import type { Library } from '../library/library';
import type { Lifecycle } from '../lifecycle';
import type { Notices } from '../notices';
import type { Actions } from '../playback/actions';
import type { Player } from '../playback/player';
import type { SleepTimer } from '../playback/sleepTimer';
import type { Search } from '../search/search';
import type { Settings } from '../settings';
import type { Spotify } from '../spotify/spotify';
import type { VoicePorts } from './ports';
import type { Reply } from './reply';
import type { SystemVolume } from './systemVolume';

export interface VoiceDeps extends VoicePorts {
  clock: Clock;
  lifecycle: Lifecycle;
  notices: Notices;
  settings: Settings;
  library: Library;
  favorites: Favorites;
  playlists: Playlists;
  history: History;
  search: Search;
  player: Player;
  actions: Actions;
  sleepTimer: SleepTimer;
  spotify: Spotify;
  volume: SystemVolume;
  /** The words to say aloud, or null when the cue says enough. */
  spokenReply(reply: Reply): string | null;
}
