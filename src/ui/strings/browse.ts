import type { SortOrder } from '../../core/settings';
import { counted, formatCount } from './counted';

export const pages = {
  Home: 'Home',
  Library: 'Library',
  Search: 'Search',
  Album: 'Album',
  Artist: 'Artist',
  Folder: 'Folder',
  Genre: 'Genre',
  Playlist: 'Playlist',
  Settings: 'Settings',
  ExcludedFolders: 'Excluded folders',
  Player: 'Player',
  HandsBusy: 'Hands-busy view',
};

export const home = {
  continueListening: 'Continue Listening',
  resume: (title: string, artist: string) => `Continue listening: ${title}, ${artist}`,
  from: (collection: string) => `From ${collection}`,
  start: 'Start Listening',
  shuffleAll: 'Shuffle all songs',
  ready: (count: number) => `${counted(count, 'song')} to play`,
  startHint: 'Press the microphone and say “play” and a name, or leave it to chance.',
  recentlyPlayed: 'Recently Played',
  nothingPlayed: 'Songs appear here once you have listened to them.',
  searchStreaming: 'Search Spotify',
  connectStreaming: 'Connect streaming',
};

export const musicAccess = {
  noMusic: 'No music yet',
  noMusicHint: {
    permission: 'Songs on this phone appear here once they have been found.',
    import: 'Import songs, or copy them to this app’s folder in Files.',
    folder: 'Choose the folder that holds your music. It stays on this device.',
  },
  addMusic: { import: 'Import music', folder: 'Choose folder' },
  rescan: 'Rescan',
  denied: {
    permission: 'Allow access to audio files to see your music.',
    import: 'Allow access to your files to see your music.',
    folder: 'Allow access to your music folder.',
  },
  rescanLibrary: 'Rescan library',
  scanning: 'Scanning',
  grant: 'Grant access',
  looking: 'Looking for music…',
  reading: (done: number, total: number) =>
    `Reading ${formatCount(done)} of ${counted(total, 'file')}`,
};

export const browse = {
  segments: {
    songs: 'Songs',
    albums: 'Albums',
    artists: 'Artists',
    folders: 'Folders',
    favorites: 'Favorites',
    playlists: 'Playlists',
  },
  artists: (count: number) => counted(count, 'artist'),
  folders: (count: number) => counted(count, 'folder'),
  sortBy: 'Sort by',
  sortOrders: {
    title: 'Title',
    artist: 'Artist',
    year: 'Year',
    added: 'Date added',
    plays: 'Most played',
  } satisfies Record<SortOrder, string>,
  sortByName: 'Name',
  jumpTo: 'Jump to letter',
  noFavorites: 'No favorites yet',
  noFavoritesHint: 'Mark a song with the heart, or say “favorite” while it plays.',
  browseSongs: 'Browse songs',
  unreadable: 'This list could not be read',
  gone: 'This is no longer in your library',
  openLibrary: 'Open Library',
  notFound: 'Not found',
  noAlbums: 'No albums yet',
  inFolder: (parent: string) => `in ${parent}`,
  disc: (disc: number) => `Disc ${disc}`,
};

export const songMenu = {
  playNext: 'Play next',
  enqueue: 'Add to queue',
  addToPlaylist: 'Add to playlist',
  favorite: 'Favorite',
  unfavorite: 'Unfavorite',
  favorited: 'Added to Favorites',
  playsNext: 'Playing next',
  enqueued: 'Added to the queue',
  listenOnSpotify: 'Listen on Spotify',
  goToAlbum: 'Go to album',
  goToArtist: 'Go to artist',
};

export const search = {
  placeholder: 'Songs, albums, artists',
  clear: 'Clear search',
  onThisDevice: 'On this device',
  genres: 'Genres',
  moreGenres: 'More genres',
  prompt: 'Find anything in your music',
  promptHint: 'Type a name, or press the microphone and say “find” and a name.',
  nothingFor: (text: string) => `Nothing matches “${text}”`,
  nothingHint: 'Check the spelling, or try fewer words.',
  failed: 'The search could not be run',
  showAll: (count: number) => `Show all ${counted(count, 'result')}`,
};
