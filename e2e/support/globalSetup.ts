import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildWeb } from '../../tools/web/buildWeb';
import { ROOT, SAMPLE_MUSIC } from './paths';

export default async function globalSetup() {
  rmSync(SAMPLE_MUSIC, { recursive: true, force: true });
  execFileSync(process.execPath, ['tools/sample-music/cli.mjs', SAMPLE_MUSIC], { cwd: ROOT });
  await buildWeb('standIn');
}
