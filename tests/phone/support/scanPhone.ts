import { Library } from '../../../src/core/library/library';
import { Scanner } from '../../../src/core/library/scan/scanner';
import { Notices, type Notice } from '../../../src/core/notices';
import { TestClock } from '../../../src/core/testing/testClock';
import { openTestDatabase } from '../../../src/core/testing/testDatabase';
import { createCoverStore } from '../../../src/platform/library/coverStore';
import { createMusicSource } from '../../../src/platform/library/musicSource';

/** The scanner over the phone's adapters, without the screens. */
export async function scanPhone() {
  const db = await openTestDatabase();
  const clock = new TestClock();
  const [source, covers, notices] = [createMusicSource(), createCoverStore(), new Notices(clock)];
  const told: Notice[] = [];
  notices.subscribe(({ notice }) => told.push(notice));
  const scanner = new Scanner({ db, clock, notices, source, covers });
  const library = new Library({ db, source });
  async function scan() {
    await scanner.rescan();
    return library.songs().page(0, 100);
  }
  return { source, covers, scanner, library, told, scan };
}
