import { parseArgs } from 'node:util';
import open from 'open';
import { DEFAULT_PORT, serve } from './serve';

const USAGE = `Usage: voice-music-player [--port N] [--no-open]

  --port N   Serve on this port of 127.0.0.1 (default ${DEFAULT_PORT}).
  --no-open  Do not open a browser.`;

function readOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'no-open': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535) {
    throw new Error(`--port takes a number from 0 to 65535, not "${values.port}".`);
  }
  return { port, openBrowser: !values['no-open'], help: values.help };
}

/** The command line that `npm start` and the installed package share. */
export async function runPlayer(builtApp: () => Promise<string>): Promise<void> {
  try {
    const { port, openBrowser, help } = readOptions();
    if (help) return console.log(USAGE);
    const { url } = await serve(await builtApp(), port);
    console.log(`Voice Music Player is at ${url}. Press Ctrl+C to stop.`);
    if (openBrowser) await open(url).catch(() => console.log('Open that address in a browser.'));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
