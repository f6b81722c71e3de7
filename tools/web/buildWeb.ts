import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const ROOT = path.resolve(__dirname, '../..');
const INPUTS = [
  '{src,modules,assets,public}/**/*.*',
  '{index.ts,app.config.ts,metro.config.js,package-lock.json,.env,.env.local}',
  'tools/{web/buildWeb,spotify-stand-in/service}.ts',
];

/** Only the `standIn` build can be pointed at the Spotify stand-in; tests and the demo use it. */
const BUILDS = {
  release: { directory: 'dist', standIn: '' },
  standIn: { directory: 'node_modules/.cache/web-stand-in', standIn: '1' },
};

export type BuildName = keyof typeof BUILDS;

export const buildDirectory = (name: BuildName) => path.join(ROOT, BUILDS[name].directory);

function fingerprint(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID ?? '');
  for (const file of globSync(INPUTS, { cwd: ROOT, exclude: ['**/*.test.*'] }).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Lists every file of the build in a service worker, so that the app starts with no network. */
export async function writeServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo puts SQLite's WebAssembly.
    globIgnores: ['sw.js', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: path.join(directory, 'sw.js'),
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Exports the browser app unless it is up to date, and gives its folder. */
export async function buildWeb(name: BuildName): Promise<string> {
  const directory = buildDirectory(name);
  const stamp = path.join(directory, '.built-from');
  const inputs = fingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return directory;

  console.error('Building the app.');
  rmSync(directory, { recursive: true, force: true });
  const expo = [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', directory];
  execFileSync(process.execPath, expo, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      SPOTIFY_STAND_IN: BUILDS[name].standIn,
    },
  });
  if (name === 'release') await writeServiceWorker(directory);
  writeFileSync(stamp, inputs);
  return directory;
}
