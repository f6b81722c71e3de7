import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export type LaunchOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;

const onPath = (...names: string[]) =>
  names
    .flatMap((name) =>
      (process.env.PATH ?? '').split(path.delimiter).map((dir) => path.join(dir, name)),
    )
    .find(existsSync);

/** `CHROMIUM`, then the PATH; failing both, Playwright looks for its own download. */
const executablePath =
  process.env.CHROMIUM ?? onPath('chromium', 'chromium-browser', 'google-chrome');

/** The same engine without the browser around it, a fifth quicker. It cannot install an app. */
export const HEADLESS_SHELL = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? executablePath,
};

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** A profile on disk, so that storage behaves as it does for a listener, restarts included. */
export function launchChromium(profile: string, options: LaunchOptions) {
  return chromium.launchPersistentContext(profile, {
    executablePath,
    locale: 'en-US',
    ...PHONE,
    ...options,
    args: [
      // No name resolves, so nothing can reach a real service.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-quic',
      '--disable-gpu',
      ...(options.args ?? []),
    ],
  });
}
