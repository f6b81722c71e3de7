import dayjs from 'dayjs';
import type { SignInProblem } from '../../core/spotify/account/account';
import type { SpotifyNotice } from '../../core/spotify/notices';
import type { NoticeTexts } from './noticeTexts';

export const spotify = {
  name: 'Spotify',
  listenOn: 'Listen on Spotify',
  open: 'Open Spotify',
  account: {
    title: 'Streaming account',
    invitation: 'Search Spotify and play it in one queue with your own music. It needs Premium.',
    connect: 'Connect Spotify',
    connecting: 'Waiting for Spotify…',
    connected: (name: string | null) => (name ? `Connected as ${name}` : 'Connected'),
    forThisTab: 'A browser stays connected until this tab is closed.',
    signedOut: 'Your Spotify sign-in has ended.',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    confirmDisconnect: 'Disconnect Spotify?',
    disconnectEffect:
      'This deletes your sign-in and your Spotify play history from this device. Favorites and playlists keep their Spotify songs.',
    voice: 'Voice can use Spotify',
    voiceConflict:
      'Spotify’s developer policy forbids controlling Spotify by voice, and Spotify could block your Client ID for it. Turn this off to keep voice away from Spotify altogether.',
  },
  clientId: {
    title: 'Client ID',
    own: (clientId: string) => `Ends in ${clientId.slice(-4)}`,
    builtIn: 'Built in',
    notSet: 'Not set',
    explanation:
      'Spotify lets only a few people use each Client ID. For one of your own, create a Web API app at developer.spotify.com/dashboard and give it this redirect URI.',
    redirectUri: 'Redirect URI',
    copy: 'Copy the redirect URI',
    copied: 'Redirect URI copied',
    leaveEmpty: 'Empty uses the built-in one',
    invalid: 'A Client ID has 32 characters: digits and the letters a to f.',
    save: 'Save',
  },
  search: {
    title: 'Streaming',
    searching: 'Searching Spotify',
    nothing: 'Nothing found on Spotify.',
    unavailable: 'Streaming unavailable – retry',
    more: 'More from Spotify',
    searchAnyway: 'Search Spotify',
  },
  devices: {
    title: 'Spotify device',
    question: 'Where should Spotify play?',
    none: 'Spotify plays through its own app. Open it, then come back here.',
    notListed: 'Missing a device? Open Spotify on it.',
    looking: 'Looking for devices',
    lookAgain: 'Look again',
    skip: 'Skip Spotify songs',
    notInstalled: 'Spotify’s app is not installed on this device.',
  },
};

/** One sentence on what went wrong, in Spotify's own words where it gave any. */
export function spotifyProblemText(problem: SignInProblem): string {
  switch (problem.kind) {
    case 'notLinked':
      return 'Spotify is not connected.';
    case 'offline':
      return 'You are offline.';
    case 'unavailable':
      return 'Spotify is not answering.';
    case 'rateLimited':
      return `Spotify has asked this app to wait until ${timeOf(problem.until)}.`;
    case 'refused':
      return `Spotify says: ${problem.message}`;
    case 'noDevice':
      return 'Spotify has no device to play on. Open Spotify, then try again.';
    case 'didNotStart':
      return 'Spotify did not start playing.';
    case 'noClientId':
      return 'Enter a Client ID first.';
    case 'popupBlocked':
      return 'The browser blocked the sign-in window. Allow pop-ups for this page, then try again.';
    case 'consentFailed':
      return `Signing in failed (${problem.reason}). Try again.`;
  }
}

export const spotifyNotices: NoticeTexts<SpotifyNotice> = {
  spotifyTrackSkipped: ({ title, problem }) => `Skipped “${title}”. ${spotifyProblemText(problem)}`,
  spotifyTracksSkipped: ({ problem }) => `Skipping Spotify songs. ${spotifyProblemText(problem)}`,
  spotifyCommandFailed: ({ problem }) =>
    `Could not control Spotify. ${spotifyProblemText(problem)}`,
};

/** Rounded up to the minute, so that the wait is over at the time shown. */
function timeOf(until: number): string {
  const time = dayjs(until).add(59, 'second');
  return time.format(time.isSame(dayjs(), 'day') ? 'HH:mm' : 'dddd HH:mm');
}
