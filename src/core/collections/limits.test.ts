import { execFileSync } from 'node:child_process';

test('with 300 MB of heap, files within the limits are read and others quickly refused', () => {
  const script = require.resolve('./testing/atTheLimits');
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=300', '--no-warnings', '--import=tsx', script],
    { encoding: 'utf8', timeout: 50_000 },
  );
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(Object.fromEntries(results.map(({ input, outcome }) => [input, outcome]))).toEqual({
    longestPlaylist: 'read',
    itsBackup: 'read',
    oneEntryMore: 'playlistFull',
    blankLines: 'playlistFull',
    oneLongLine: 'read',
    hugePlaylist: 'fileTooLarge',
    hugeBackup: 'fileTooLarge',
    emptySongs: 'notBackup',
    wordsForSongs: 'backupInvalid',
  });
  expect(results.filter(({ cpuMs }) => cpuMs > 10_000)).toEqual([]);
});
