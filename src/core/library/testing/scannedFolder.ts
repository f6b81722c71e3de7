import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodeFolderSource } from '../../../../tools/node/nodeFolderSource';
import { encodeSong, type SampleSong } from '../../../../tools/sample-music/index.mjs';
import { Notices, type Notice } from '../../notices';
import { TestClock } from '../../testing/testClock';
import { openTestDatabase } from '../../testing/testDatabase';
import type { PictureSize } from '../coverStore';
import { Library } from '../library';
import type { MusicSource } from '../musicSource';
import { Scanner } from '../scan/scanner';

const folders: string[] = [];

afterEach(() => {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true });
});

/** Only the header of a PNG, which is all that core looks at, then `filler` more bytes. */
export function pngOf(width: number, height: number, filler = 0): Buffer {
  const png = Buffer.concat([Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')], 24 + filler);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

/** Real files in a temporary folder, with a scanner and a library over them. */
export async function scannedFolder(songs: SampleSong[] = [], minDurationMs?: number) {
  const root = mkdtempSync(path.join(tmpdir(), 'music-'));
  folders.push(root);
  const at = (name: string) => {
    mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    return path.join(root, name);
  };
  let writes = 0;
  const put = (name: string, bytes: Uint8Array | string) => {
    writeFileSync(at(name), bytes);
    utimesSync(at(name), ++writes, writes);
  };
  const write = (...list: SampleSong[]) => {
    for (const song of list) put(song.path, encodeSong({ cover: null, ...song }));
  };
  write(...songs);

  const disk = nodeFolderSource(root);
  const used = { opened: [] as string[], reads: 0, bytes: 0 };
  const source: MusicSource = {
    ...disk,
    async read(ref) {
      used.opened.push(ref.uri);
      const file = await disk.read(ref);
      const read = (position: number, length: number) => {
        used.reads++;
        used.bytes += length;
        return file.read(position, length);
      };
      return { ...file, read };
    },
  };
  const savedCovers: { name: string; shrinkTo: PictureSize | null }[] = [];
  const covers = {
    save: async (name: string, _: Uint8Array, shrinkTo: PictureSize | null) =>
      void savedCovers.push({ name, shrinkTo }),
    urlOf: async () => null,
  };
  const db = await openTestDatabase();
  const clock = new TestClock();
  const notices = new Notices(clock);
  const told: Notice[] = [];
  notices.subscribe(({ notice }) => told.push(notice));
  const scanner = new Scanner({ db, clock, notices, source, covers, minDurationMs });
  const library = new Library({ db, source });
  const listed = () => library.songs().page(0, 1000);

  return {
    ...{ root, db, clock, source, covers, scanner, library, used, savedCovers, told, put, write },
    listed,
    move: (from: string, to: string) => renameSync(at(from), at(to)),
    remove: (name: string) => rmSync(at(name), { recursive: true }),
    /** Scans, and gives the songs in alphabetical order. */
    async scan() {
      Object.assign(used, { opened: [], reads: 0, bytes: 0 });
      await scanner.rescan();
      return listed();
    },
  };
}
