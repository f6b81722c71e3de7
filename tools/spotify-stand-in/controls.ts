import { song } from './catalogue';
import { appPage } from './pages';
import { FAILURES, redirect, text, type FailureName, type Reply } from './replies';
import type { SpotifyStandIn } from './standIn';

const WEB_PLAYER = { id: 'web-player-1', name: 'Stand-in player', type: 'Computer' };

const ACTIONS: Record<string, { label: string; run(standIn: SpotifyStandIn): void }> = {
  toggle: {
    label: 'Pause or resume',
    run: ({ player }) => player.setPlaying(!player.state().playing),
  },
  takeOver: {
    label: 'Play something else',
    run: ({ player }) => player.takeOver(song('Picked in Spotify')),
  },
  offline: {
    label: 'Go offline or online',
    run: (standIn) => (standIn.offline = !standIn.offline),
  },
  revoke: { label: 'Revoke the grant', run: ({ accounts }) => accounts.revoke() },
};

/** Opening the page puts a device on the list, as opening Spotify does. */
export function openApp({ player }: SpotifyStandIn): Reply {
  if (!player.devices.includes(WEB_PLAYER)) player.devices.push(WEB_PLAYER);
  return appPage(ACTIONS);
}

export function pressButton(standIn: SpotifyStandIn, form: URLSearchParams): Reply {
  ACTIONS[form.get('action') ?? '']?.run(standIn);
  const failure = form.get('failure') ?? '';
  if (Object.hasOwn(FAILURES, failure)) {
    standIn.script('GET /v1/search', failure as FailureName);
    standIn.script('PUT /v1/me/player/play', failure as FailureName);
  }
  return redirect('/app');
}

export function status({ player, offline }: SpotifyStandIn): Reply {
  const { song: current, playing, positionMs } = player.state();
  const words = current
    ? `${playing ? 'Playing' : 'Paused'}: ${current.title}, at ${Math.floor(positionMs / 1000)} s`
    : 'Nothing is playing';
  return text(offline ? `${words} (offline)` : words);
}
