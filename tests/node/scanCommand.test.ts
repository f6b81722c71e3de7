import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LIMITS } from '../../src/core/library/limits';
import { pngOf } from '../../src/core/library/testing/scannedFolder';
import { SAMPLE_SONGS, writeSongs } from '../../tools/sample-music/index.mjs';

const home = mkdtempSync(path.join(tmpdir(), 'commands-'));

afterAll(() => rmSync(home, { recursive: true }));

/** As npm runs it: from the project's root, though it was typed in `home`. */
function run(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=128', '--import', 'tsx', ...args],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, INIT_CWD: home },
      encoding: 'utf8',
      timeout: 40_000,
    },
  );
  return { status, stderr, lines: stdout.split('\n').filter(Boolean) };
}

const scan = (...args: string[]) => run('tools/scan.ts', ...args);

test('scan lists what sample-music writes', () => {
  expect(run('tools/sample-music/cli.mjs', 'my music').status).toBe(0);
  const { lines, stderr } = scan('my music');
  expect(stderr).toBe('');
  expect(lines).toHaveLength(SAMPLE_SONGS.length - 1);
  expect(lines.map((line) => JSON.parse(line))).toContainEqual({
    path: 'The Paper Lanterns/Tides/03 Harbor Lights.flac',
    title: 'Harbor Lights',
    artist: 'The Paper Lanterns',
    artistId: expect.any(Number),
    album: 'Tides',
    albumId: expect.any(Number),
    albumArtist: null,
    track: 3,
    disc: null,
    year: 2021,
    durationMs: 125_000,
    hasCover: true,
  });
});

test('files past the limits are named, within a cap on memory and time', () => {
  const folder = path.join(home, 'limits');
  const deep = Array(LIMITS.folderDepth + 50).fill('d');
  writeSongs(folder, [
    { path: 'short.mp3', seconds: 2 },
    { path: 'bomb.mp3', cover: pngOf(60_000, 60_000) },
    { path: `${deep.join('/')}/deep.mp3` },
  ]);
  // The largest tag that ID3 can declare, in a sparse file.
  writeFileSync(path.join(folder, 'tag.mp3'), Buffer.from('ID3\x03\0\0\x7f\x7f\x7f\x7f', 'latin1'));
  truncateSync(path.join(folder, 'tag.mp3'), 2 ** 30);

  const { status, lines, stderr } = scan(folder, '--min-seconds', '1.5');
  expect(status).toBe(0);
  expect(lines.map((line) => JSON.parse(line).title)).toEqual(['bomb', 'short', 'tag']);
  expect(stderr).toMatch(/bomb.mp3” has a cover that is too large.*damaged tags.*32 folders deep/s);
});

test.each([
  [['nowhere'], 'nowhere is not a folder'],
  [['.', '--min-seconds', 'soon'], 'takes a number'],
])('scan %s says what is wrong', (args, message) => {
  expect(scan(...args)).toEqual({ status: 1, lines: [], stderr: expect.stringContaining(message) });
});
