import { openCollections } from '../../collections/testing/collections';
import type { Database } from '../../db/database';
import { Emitter } from '../../emitter';
import { Library } from '../../library/library';
import { settle } from '../../testing/testClock';
import { Actions } from '../actions';
import type { AudioOutput, OutputEvent } from '../audioOutput';
import { Player } from '../player';
import { currentEntry } from '../queue';

/** Core's player over `db`, with an output that begins at once and makes no sound. */
export async function openSilentPlayer(db: Database) {
  const events = new Emitter<OutputEvent>();
  const setPlaying = async (playing: boolean) => events.emit({ type: 'playingChanged', playing });
  const output: AudioOutput = {
    subscribe: events.subscribe,
    load: (_, { play }) => setPlaying(play),
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seek: async () => undefined,
    stop: async () => undefined,
  };
  const idle = { ...output, subscribe: () => () => undefined };
  const deps = {
    ...(await openCollections([], db)),
    library: new Library({ db }),
    lifecycle: { isVisible: () => true, onVisibilityChange: idle.subscribe },
    outputs: { local: output, stream: idle },
  };
  const player = new Player(deps);

  /** Until the whole queue is read and saved. Node's SQLite answers within the task. */
  async function saved() {
    await player.wholeQueue();
    await settle();
  }

  return {
    ...deps,
    player,
    saved,
    actions: new Actions({ ...deps, player }),

    async playFor(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        await deps.clock.advance(1000);
        const { entryId } = currentEntry(player.queue.getState())!;
        const positionMs = player.progress.getState().positionMs + 1000;
        events.emit({ type: 'progressed', entryId, positionMs, durationMs: null });
        await saved();
      }
    },
  };
}
