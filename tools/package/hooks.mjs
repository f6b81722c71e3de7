// npm's packaging hooks. Plain JavaScript, because `npm pack` may come before any install.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';

const FULL_MANIFEST = 'node_modules/.cache/package.json';

const build = () =>
  execSync('node tools/setup.mjs && tsx tools/package/build.ts', { stdio: [0, 2, 2] });

const hooks = {
  prepack() {
    build();
    // The built app needs no package at run time, so the tarball asks for none.
    const { name, version, description, bin, files, engines } = JSON.parse(
      readFileSync('package.json', 'utf8'),
    );
    mkdirSync('node_modules/.cache', { recursive: true });
    copyFileSync('package.json', FULL_MANIFEST);
    const manifest = { name, version, description, bin, files, engines };
    const scripts = { postpack: 'node tools/package/hooks.mjs' };
    writeFileSync('package.json', JSON.stringify({ ...manifest, scripts }, null, 2));
  },
  postpack() {
    copyFileSync(FULL_MANIFEST, 'package.json');
  },
  // The only hook that an install from git runs. An install in the checkout needs no build.
  prepare() {
    if (realpathSync(process.env.INIT_CWD) !== realpathSync('.')) build();
  },
};

hooks[process.env.npm_lifecycle_event]();
