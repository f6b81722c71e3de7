import { buildSync } from 'esbuild';
import { bin } from '../../package.json';
import { buildWeb } from '../web/buildWeb';

buildSync({
  entryPoints: ['tools/package/command.ts'],
  outfile: bin['voice-music-player'],
  banner: { js: '#!/usr/bin/env node' },
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
});

void buildWeb('release');
