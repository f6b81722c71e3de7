import dayjs from 'dayjs';
import type { SignInProblem } from '../../core/spotify/account/account';
import type { SpotifyNotice } from '../../core/spotify/notices';
import type { NoticeTexts } from './noticeTexts';

export const spotify = {
  name: 'Spotify',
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
