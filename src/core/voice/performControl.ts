import type { Track } from '../library/track';
import type { Undo } from '../notices';
import { currentEntry, indexAfter } from '../playback/queue';
import { PLAYBACK_SPEED } from '../settings';
import type { Command } from './command';
import type { VoiceDeps } from './deps';
import { failed, type Control, type Outcome } from './reply';
import { isOffLimits } from './spotifyByVoice';
import { setVolume, stepVolume } from './volumeStep';

const SPEED_STEP = 0.25;

type Of<Intent> = Command & { intent: Intent };

const done = (command: Control, undo?: Undo): Outcome => ({
  reply: { kind: 'done', command },
  undo,
});

/** Carries out any command that names no music, through the same player that touch uses. */
export async function performControl(deps: VoiceDeps, command: Control): Promise<Outcome> {
  const { notices, player, settings, volume } = deps;
  const { track } = player.store.getState();
  switch (command.intent) {
    case 'unknown':
      return failed('notUnderstood');
    // The session and the screens do all that these need.
    case 'cancel':
    case 'help':
    case 'find':
      return done(command);
    case 'undo': {
      const undone = await notices.undoLatest((restored) => !isOffLimits(deps, restored));
      return undone ? done(command) : failed('nothingToUndo');
    }
    case 'volumeUp':
    case 'volumeDown':
    case 'setVolume': {
      const isDown = command.intent === 'volumeDown';
      if (!isDown) await player.setMuted(false);
      const { percent, undo } = await (command.toPercent === undefined
        ? stepVolume(volume, isDown ? -1 : 1)
        : setVolume(volume, command.toPercent));
      return { reply: { kind: 'volume', percent }, undo };
    }
    case 'evenLoudness': {
      const { evenLoudness } = settings.values;
      await settings.update({ evenLoudness: command.on });
      return done(command, () => settings.update({ evenLoudness }));
    }
    case 'speed':
      return track?.source === 'stream' ? failed('speedIsFixed') : changeSpeed(deps, command);
  }
  if (!track) return failed('nothingPlaying');
  return isOffLimits(deps, track) ? failed('spotifyIsOff') : controlPlaying(deps, command, track);
}

async function controlPlaying(deps: VoiceDeps, command: Control, track: Track): Promise<Outcome> {
  const { favorites, player } = deps;
  const before = player.store.getState();
  switch (command.intent) {
    case 'pause':
      await player.pause();
      return done(command, () => player.play());
    case 'resume':
      await player.play();
      return done(command, () => player.pause());
    case 'next':
    case 'previous':
      return skip(deps, command);
    case 'startOver':
    case 'seek': {
      const undo = wayBack(deps);
      await (command.intent === 'seek' ? player.seekBy(command.byMs) : player.seek(0));
      if (command.intent === 'startOver') await player.play();
      return done(command, undo);
    }
    case 'mute':
    case 'unmute':
      await player.setMuted(command.intent === 'mute');
      return done(command, () => player.setMuted(command.intent !== 'mute'));
    case 'shuffle':
      await player.setShuffle(command.on);
      return done(command, () => player.setShuffle(before.shuffle));
    case 'repeat':
      await player.setRepeat(command.mode);
      return done(command, () => player.setRepeat(before.repeat));
    case 'favorite': {
      const was = await favorites.has(track.id);
      await favorites.set(track.id, command.on);
      return done(command, () => favorites.set(track.id, was));
    }
    case 'addToPlaylist':
      return addToPlaylist(deps, command, track);
    case 'sleep':
      return setSleepTimer(deps, command);
    case 'whatsPlaying':
      return { reply: { kind: 'nowPlaying', track } };
    default:
      return done(command);
  }
}

/** By voice a skip also starts the music: nobody asks for the next song to hear silence. */
async function skip(deps: VoiceDeps, command: Control): Promise<Outcome> {
  const { library, player } = deps;
  const isNext = command.intent === 'next';
  const queue = await player.wholeQueue();
  const index = indexAfter(queue, isNext ? 1 : -1, player.store.getState().repeat);
  const neighbour = queue.entries[index ?? -1];
  if (isNext && !neighbour) return failed('noNextSong');
  const track = neighbour && (await library.track(neighbour.trackId));
  if (track && isOffLimits(deps, track)) return failed('spotifyIsOff');

  const undo = wayBack(deps);
  await (isNext ? player.next({ play: true }) : player.previous({ play: true }));
  return done(command, undo);
}

function wayBack({ player }: VoiceDeps): Undo {
  const entry = currentEntry(player.queue.getState());
  const { positionMs } = player.progress.getState();
  const isCurrent = () => currentEntry(player.queue.getState())?.entryId === entry?.entryId;
  return async () => {
    if (entry && !isCurrent()) await player.jumpTo(entry.entryId);
    if (isCurrent()) await player.seek(positionMs);
  };
}

async function changeSpeed({ settings }: VoiceDeps, { to }: Of<'speed'>): Promise<Outcome> {
  const before = settings.values.playbackSpeed;
  const wanted = typeof to === 'number' ? to : before + (to === 'faster' ? 1 : -1) * SPEED_STEP;
  const playbackSpeed = Math.min(PLAYBACK_SPEED.max, Math.max(PLAYBACK_SPEED.min, wanted));
  await settings.update({ playbackSpeed });
  return done({ intent: 'speed', to: playbackSpeed }, () =>
    settings.update({ playbackSpeed: before }),
  );
}

function setSleepTimer({ sleepTimer }: VoiceDeps, command: Of<'sleep'>): Outcome {
  if (command.after === 'never') {
    sleepTimer.cancel();
    return done(command);
  }
  sleepTimer.start(command.after);
  return done(command, async () => sleepTimer.cancel());
}

async function addToPlaylist(
  { playlists, search }: VoiceDeps,
  { name }: Of<'addToPlaylist'>,
  track: Track,
): Promise<Outcome> {
  const match = await search.match([name], { only: ['playlist'] });
  // A doubtful name must not change a playlist.
  if (match.verdict !== 'sure' || match.target.kind !== 'playlist') {
    return { reply: { kind: 'noMatch', name } };
  }
  await playlists.add(match.target.id, [track.id]);
  return done({ intent: 'addToPlaylist', name: match.target.name });
}
