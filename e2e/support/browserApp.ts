import { expect, type BrowserContext, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { installAudioProbe, sounding } from './audioProbe';
import { launchChromium, type LaunchOptions } from './chromium';
import { copyToMusicFolder, installFolderPicker } from './musicFolder';
import { SAMPLE_MUSIC } from './paths';
import { installSpeechRecognition } from './speech';

/** The app in a Chromium profile of its own. */
export class BrowserApp {
  context!: BrowserContext;
  /** Replaced by `restart`. */
  page!: Page;
  /** Errors and warnings from the console of every page. */
  consoleProblems: string[] = [];
  private readonly profile = mkdtempSync(path.join(tmpdir(), 'player-profile-'));

  constructor(
    readonly url: string,
    private readonly options: LaunchOptions = {},
  ) {}

  /** Starts the browser on an empty page of the app's origin. */
  async launch() {
    this.context = await launchChromium(this.profile, { baseURL: this.url, ...this.options });
    this.context.setDefaultTimeout(20_000);
    this.context.on('weberror', (event) => this.consoleProblems.push(String(event.error().stack)));
    this.context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
    for (const script of [installAudioProbe, installFolderPicker, installSpeechRecognition]) {
      // Named functions are wrapped in a helper when a benchmark runs this file through tsx.
      await this.context.addInitScript(`{ const __name = (f) => f; (${script})(); }`);
    }
    this.page = this.context.pages()[0]!;
    return this;
  }

  /** Puts files where the folder picker will find them. Call it before or after `open`. */
  async addFiles(directory: string, into?: string) {
    if (!this.page.url().startsWith(this.url)) {
      await this.page.route('**/blank', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      );
      await this.page.goto('/blank');
    }
    await copyToMusicFolder(this.page, directory, into);
  }

  async open(pathname = '/') {
    await this.page.goto(pathname);
  }

  /** A first launch: chooses the folder, passes onboarding and waits on Home for the scan. */
  async startWith(directory = SAMPLE_MUSIC) {
    await this.addFiles(directory);
    await this.open();
    await this.button('Choose a music folder').click();
    await this.page.getByText('Say what you want to hear').waitFor();
    await this.button('Not now').click();
    await this.button(/^Shuffle/).waitFor();
    await expect(this.page.locator('[aria-busy=true]')).toHaveCount(0, { timeout: 60_000 });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps the song in Songs and waits for its sound. */
  async playSong(title: string) {
    await this.page.getByRole('tab', { name: 'Library' }).click();
    await this.page.getByRole('tab', { name: 'Songs' }).click();
    await this.button(new RegExp(`^${title},`)).click();
    await this.expectSounding(title);
  }

  /** Quits the browser and opens the app again on the same profile. */
  async restart(pathname = '/') {
    await this.context.close();
    await this.launch();
    await this.open(pathname);
  }

  sounding() {
    return sounding(this.page);
  }

  /** Waits until one file alone, with `name` in its file name, is playing and moving. */
  async expectSounding(name: string) {
    await expect
      .poll(() => this.sounding(), { intervals: [50] })
      .toEqual([expect.objectContaining({ file: expect.stringContaining(name) })]);
    const seconds = (await this.sounding())[0]?.seconds;
    await expect
      .poll(async () => (await this.sounding())[0]?.seconds ?? seconds, { intervals: [50] })
      .not.toBe(seconds);
    return (await this.sounding())[0];
  }

  async expectSilence() {
    await expect.poll(() => this.sounding(), { intervals: [50] }).toEqual([]);
  }

  async dispose() {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 3 });
  }
}
