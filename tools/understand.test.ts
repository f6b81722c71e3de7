import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const lines = (rows: unknown[]) => rows.map((row) => JSON.stringify(row)).join('\n');

test('understand answers each request in order, and names a line that it cannot read', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'understand-'));
  const catalogue = path.join(folder, 'catalogue.jsonl');
  const titles = ['Harbor Lights', 'Harbor Master', 'Go Back'];
  writeFileSync(
    catalogue,
    lines(titles.map((title, n) => ({ id: `s${n}`, title, artist: 'Ann', album: null }))),
  );
  const requests = ['play harbour lights', 'play go back', 'go back', 'play zzqx', 'play harbor'];
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/understand.ts', catalogue],
    {
      input: lines([{ id: 'bad' }, ...requests.map((text, id) => ({ id, heard: [text] }))]),
      encoding: 'utf8',
    },
  );
  rmSync(folder, { recursive: true });

  const answer = (intent: string, trackId: string | null, suggestions: unknown = []) => ({
    intent,
    trackId,
    suggestions,
    ms: expect.any(Number),
  });
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { id: 0, ...answer('play', 's0') },
    { id: 1, ...answer('play', 's2') },
    { id: 2, ...answer('previous', null) },
    { id: 3, ...answer('play', null) },
    { id: 4, ...answer('play', null, expect.arrayContaining(['s0', 's1'])) },
  ]);
  expect(stderr).toMatch(/Line 1: .*heard/);
  expect(status).toBe(1);
}, 30_000);
