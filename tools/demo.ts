import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import open from 'open';
import { STAND_IN_PORT } from './spotify-stand-in/service';
import { SpotifyStandIn } from './spotify-stand-in/standIn';
import { buildWeb } from './web/buildWeb';
import { serve } from './web/serve';

/** Not the player's own port, so that the demo's data stays apart from the listener's. */
const DEMO_PORT = 4748;
const SAMPLE_MUSIC = path.resolve(__dirname, '../sample-music');

async function runDemo() {
  const { values } = parseArgs({ options: { 'no-open': { type: 'boolean' } } });
  const standIn = await new SpotifyStandIn().listen(STAND_IN_PORT);
  // With no device listed, the first song shows the "Open Spotify" step too.
  standIn.player.devices = [];
  execFileSync(process.execPath, [path.join(__dirname, 'sample-music/cli.mjs'), SAMPLE_MUSIC]);
  const { url } = await serve(await buildWeb('standIn'), DEMO_PORT);

  console.log(`The demo is at ${url}. Press Ctrl+C to stop.

  1. Choose this folder as your music: ${SAMPLE_MUSIC}
  2. In Settings, press Connect Spotify and agree.
  3. Search for "blue" and play a streaming song.

Spotify is played by a stand-in, whose songs make no sound. ${standIn.origin}/app
shows what it is playing, and can take over, go offline or refuse.`);
  if (!values['no-open']) await open(url).catch(() => console.log('Open the demo in a browser.'));
}

runDemo().catch((error: NodeJS.ErrnoException) => {
  const isPortTaken = error.code === 'EADDRINUSE';
  console.error(
    isPortTaken ? `Port ${STAND_IN_PORT} is taken. Is the demo running?` : error.message,
  );
  process.exit(1);
});
