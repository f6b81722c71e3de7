import type { Track } from '../../library/track';
import type { Notices } from '../../notices';
import type { OutputFailure } from '../../playback/audioOutput';
import { coversEveryTrack, type SpotifyProblem } from '../problem';

/** Tells the listener what went wrong, without saying the same thing for every track of a queue. */
export class Complaints {
  private readonly told = new Set<string>();

  constructor(private readonly notices: Notices) {}

  wasTold(problem: SpotifyProblem): boolean {
    return this.told.has(keyOf(problem));
  }

  /** After a success, or when the listener asks again, every problem is news again. */
  startAfresh(): void {
    this.told.clear();
  }

  couldNotPlay({ title }: Track, problem: SpotifyProblem): OutputFailure {
    const scope = coversEveryTrack(problem) ? 'output' : 'track';
    if (scope === 'track') this.notices.post({ kind: 'spotifyTrackSkipped', title, problem });
    else if (this.isNews(problem)) this.notices.post({ kind: 'spotifyTracksSkipped', problem });
    return { scope, cause: problem.kind === 'offline' ? 'offline' : 'refused', explained: true };
  }

  commandFailed(problem: SpotifyProblem): void {
    if (!this.wasTold(problem)) this.notices.post({ kind: 'spotifyCommandFailed', problem });
  }

  private isNews(problem: SpotifyProblem): boolean {
    const isNews = !this.wasTold(problem);
    this.told.add(keyOf(problem));
    return isNews;
  }
}

function keyOf(problem: SpotifyProblem): string {
  return problem.kind === 'refused' ? problem.message : problem.kind;
}
