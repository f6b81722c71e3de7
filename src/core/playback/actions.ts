import type { Library } from '../library/library';
import type { TrackId } from '../library/track';
import type { Settings, SortOrder } from '../settings';
import type { PlaybackContext } from './context';
import type { Player } from './player';
import type { Collection } from './queueEditor';

interface ActionsDeps {
  player: Player;
  settings: Settings;
  library: Library;
  favorites: { trackIds(sort: SortOrder): Promise<TrackId[]> };
  playlists: { trackIds(id: number): Promise<TrackId[]> };
}

interface PlayOptions {
  /** Without it, the list starts at its top, or anywhere when shuffled. */
  start?: Collection['first'];
  /** Left out, shuffle stays as it is. */
  shuffle?: boolean;
}

/** The one way to start music, for touch, keyboard, voice and links. */
export class Actions {
  constructor(private readonly deps: ActionsDeps) {}

  /** False when there is nothing in it to play, and then nothing changes. */
  async playCollection(context: PlaybackContext, options: PlayOptions = {}): Promise<boolean> {
    const { player } = this.deps;
    const { start, shuffle = player.store.getState().shuffle } = options;
    const first = start ?? (await this.firstOf(context, shuffle));
    if (!first) return false;
    const readTrackIds = () => this.trackIdsOf(context, first.trackId, shuffle);
    await player.start({ context, first, shuffle, readTrackIds });
    return true;
  }

  async playTracks(
    trackIds: readonly TrackId[],
    index: number,
    context: PlaybackContext,
    { shuffle }: Pick<PlayOptions, 'shuffle'> = {},
  ) {
    const trackId = trackIds[index];
    if (trackId !== undefined)
      await this.start(context, { trackId, index }, async () => trackIds, shuffle);
  }

  /** The song, then the rest of its album, then its artist. */
  playWithRelated(trackId: TrackId, context: PlaybackContext): Promise<void> {
    return this.start(context, { trackId }, () => this.withRelated(trackId));
  }

  private start(
    context: PlaybackContext,
    first: Collection['first'],
    readTrackIds: Collection['readTrackIds'],
    shuffle = this.deps.player.store.getState().shuffle,
  ): Promise<void> {
    return this.deps.player.start({ context, first, readTrackIds, shuffle });
  }

  /** The songs of a collection that has a list, in display order. */
  trackIdsIn(context: PlaybackContext, playableOnly = true): Promise<TrackId[]> {
    return context.type === 'favorites' || context.type === 'playlist'
      ? this.listenersList(context)
      : this.deps.library.trackIdsOf(context, this.sortOf(context), { playableOnly });
  }

  /** A list of the library can hold 50,000 songs, so it is not read just to find where to begin. */
  private async firstOf(context: PlaybackContext, shuffle: boolean) {
    const { library } = this.deps;
    if (context.type === 'search' || context.type === 'voice') return null;
    if (context.type === 'favorites' || context.type === 'playlist') {
      const trackIds = await this.listenersList(context);
      const index = shuffle ? Math.floor(Math.random() * trackIds.length) : 0;
      const trackId = trackIds[index];
      return trackId === undefined ? null : { trackId, index };
    }
    const trackId = shuffle
      ? await library.randomTrackId(context)
      : (await library.tracksOf(context, this.sortOf(context)).page(0, 1))[0]?.id;
    return trackId === null || trackId === undefined ? null : { trackId };
  }

  /** A history entry whose list was not kept, or is gone, gets related music. */
  private async trackIdsOf(context: PlaybackContext, first: TrackId, shuffle: boolean) {
    const hasList = context.type !== 'search' && context.type !== 'voice';
    const trackIds = hasList ? await this.trackIdsIn(context, shuffle) : [];
    return trackIds.length > 0 ? trackIds : this.withRelated(first);
  }

  private listenersList(context: PlaybackContext): Promise<TrackId[]> {
    const { favorites, playlists } = this.deps;
    return context.refId === null
      ? favorites.trackIds(this.sortOf(context) ?? 'title')
      : playlists.trackIds(context.refId);
  }

  /** Only Songs and Favorites can be sorted; an album or a folder has an order of its own. */
  private sortOf({ type }: PlaybackContext): SortOrder | undefined {
    return this.deps.settings.values.sortOrders[type];
  }

  private async withRelated(trackId: TrackId): Promise<TrackId[]> {
    return [trackId, ...(await this.deps.library.relatedTo(trackId))];
  }
}
