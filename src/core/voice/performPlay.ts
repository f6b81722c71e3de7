import type { TrackId } from '../library/track';
import type { PlaybackContext } from '../playback/context';
import type { Match, Target } from '../search/match';
import { problemOf, type SpotifyProblem } from '../spotify/problem';
import type { PlayList, PlayManner, PlayName } from './command';
import type { VoiceDeps } from './deps';
import { failed, type Outcome } from './reply';
import { isOffLimits, matchOnSpotify, mayAskSpotify, type SpotifyMatch } from './spotifyByVoice';

/** Its label stays empty, so that nothing said is ever stored. */
const VOICE: PlaybackContext = { type: 'voice', refId: null, label: '' };

const TOP_SONGS = 100;

/** The library first, then Spotify. Sure: play it. Unsure: ask. */
export async function playName(
  deps: VoiceDeps,
  request: PlayName,
  local: Match,
  signal: AbortSignal,
): Promise<Outcome> {
  const manner = { shuffle: request.shuffle, queued: request.queued };
  if (local.verdict === 'sure') return playTarget(deps, local.target, manner);

  let remote: SpotifyMatch = { verdict: 'none' };
  let spotify: SpotifyProblem | undefined;
  if (mayAskSpotify(deps, request)) {
    try {
      remote = await matchOnSpotify(deps, request, {
        exactOnly: local.verdict === 'unsure',
        signal,
      });
    } catch (error) {
      spotify = problemOf(error);
    }
  }

  if (remote.verdict === 'sure' && remote.tracks[0] && !signal.aborted) {
    await playTracks(
      deps,
      remote.tracks.map(({ id }) => id),
      VOICE,
      manner,
    );
    return {
      reply: { kind: 'playing', what: { kind: 'track', track: remote.tracks[0] }, ...manner },
    };
  }
  const doubtful = local.verdict === 'unsure' ? local : remote;
  if (doubtful.verdict === 'unsure') {
    return { reply: { kind: 'unsure', options: doubtful.options, manner } };
  }
  return { reply: { kind: 'noMatch', name: request.phrases[0] ?? '', spotify } };
}

export async function playTarget(
  deps: VoiceDeps,
  target: Target,
  manner: PlayManner,
): Promise<Outcome> {
  const outcome: Outcome = { reply: { kind: 'playing', what: target, ...manner } };
  if (target.kind !== 'track') {
    const context = { type: target.kind, refId: target.id, label: target.name };
    return (await playCollection(deps, context, manner)) ? outcome : failed('nothingToPlay');
  }
  if (manner.queued) await playTracks(deps, [target.track.id], VOICE, manner);
  else await deps.actions.playWithRelated(target.track.id, VOICE);
  return outcome;
}

export async function playList(deps: VoiceDeps, { list, shuffle }: PlayList): Promise<Outcome> {
  if (list === 'thisAlbum' || list === 'thisArtist') return playAround(deps, list);
  const started =
    list === 'favorites' || list === 'songs'
      ? await playCollection(deps, { type: list, refId: null, label: '' }, { shuffle })
      : await playTop(deps, list);
  return started ? { reply: { kind: 'playing', what: list, shuffle } } : failed('nothingToPlay');
}

/** The album or the artist of the current song. */
async function playAround(deps: VoiceDeps, list: 'thisAlbum' | 'thisArtist'): Promise<Outcome> {
  const { library, player } = deps;
  const { track } = player.store.getState();
  if (!track) return failed('nothingPlaying');
  const kind = list === 'thisAlbum' ? 'album' : 'artist';
  const id = kind === 'album' ? track.albumId : track.artistId;
  if (id === null) return failed('notInLibrary');
  const name = kind === 'album' ? track.album : (await library.artist(id))?.name;
  return playTarget(deps, { kind, id, name: name ?? '' }, {});
}

async function playTop(deps: VoiceDeps, list: 'mostPlayed' | 'recentlyAdded') {
  const { history, library } = deps;
  if (list === 'mostPlayed' && (await history.recent()).length === 0) return false;
  const top = await library.songs(list === 'mostPlayed' ? 'plays' : 'added').page(0, TOP_SONGS);
  const trackIds = top.filter(({ playable }) => playable).map(({ id }) => id);
  await playTracks(deps, trackIds, VOICE, {});
  return trackIds.length > 0;
}

/** False when there is nothing in it to play. */
async function playCollection(deps: VoiceDeps, context: PlaybackContext, manner: PlayManner) {
  const { actions, library, settings } = deps;
  const canHoldSpotify = context.type === 'playlist' || context.type === 'favorites';
  const mustFilter = canHoldSpotify && !settings.values.voiceUsesSpotify;
  if (!manner.queued && !mustFilter) {
    return actions.playCollection(context, { shuffle: manner.shuffle ?? false });
  }
  const all = await actions.trackIdsIn(context);
  const tracks = await library.tracks(all);
  const allowed = all.filter((id) => !isOffLimits(deps, tracks.get(id) ?? null));
  await playTracks(deps, allowed, context, manner);
  return allowed.length > 0;
}

function playTracks(
  { actions, player }: VoiceDeps,
  trackIds: TrackId[],
  context: PlaybackContext,
  { queued, shuffle = false }: PlayManner,
): Promise<void> {
  if (queued) return queued === 'next' ? player.playNext(trackIds) : player.enqueue(trackIds);
  const first = shuffle ? Math.floor(Math.random() * trackIds.length) : 0;
  return actions.playTracks(trackIds, first, context, { shuffle });
}
