import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { BrowserApp } from '../support/browserApp';
import { ROOT } from '../support/paths';
import { expect, test } from '../support/test';

/** From a copy, because packing rewrites package.json for a moment. */
function pack(scratch: string) {
  const checkout = path.join(scratch, 'checkout');
  const skipped = ['node_modules', '.git', 'test-results'].map((name) => path.join(ROOT, name));
  cpSync(ROOT, checkout, { recursive: true, filter: (file) => !skipped.includes(file) });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(checkout, 'node_modules'));
  const name = execSync('npm pack --silent', { cwd: checkout, encoding: 'utf8' }).trim();
  return path.join(checkout, name);
}

/** Sends the path as it is; `fetch` would resolve the dots first. */
async function rawGet(port: string, target: string) {
  const [response] = await once(get({ host: '127.0.0.1', port, path: target }), 'response');
  return text(response);
}

test('the package, installed in an empty folder, plays a song', async () => {
  test.setTimeout(180_000);
  const scratch = mkdtempSync(path.join(tmpdir(), 'player-package-'));
  const folder = path.join(scratch, 'empty');
  mkdirSync(folder);
  execSync(`npm install --offline --prefix . ${pack(scratch)}`, { cwd: folder });
  const installed = readdirSync(path.join(folder, 'node_modules'));
  expect(installed.filter((name) => !name.startsWith('.'))).toEqual(['voice-music-player']);

  const command = path.join(folder, 'node_modules/.bin/voice-music-player');
  const player = spawn(command, ['--port', '0', '--no-open'], { cwd: folder });
  try {
    const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(await once(player.stdout, 'data'))!;

    for (const target of ['/../package.json', '/%2e%2e/package.json', '/..%2fpackage.json']) {
      expect(await rawGet(port, target)).not.toContain('"version"');
    }

    const second = spawnSync(command, ['--port', port, '--no-open'], { encoding: 'utf8' });
    expect(second).toMatchObject({ status: 1, stderr: expect.stringContaining('is taken') });

    const app = await new BrowserApp(url).launch();
    await app.startWith();
    await app.playSong('Harbor Lights');
    await app.dispose();
    expect(app.consoleProblems).toEqual([]);
  } finally {
    player.kill();
    rmSync(scratch, { recursive: true, force: true });
  }
});
