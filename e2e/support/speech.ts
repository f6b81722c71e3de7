import { expect, type Page } from '@playwright/test';

interface FakeSpeech {
  /** The recogniser that the page has started and that has not ended. */
  active: {
    lang: string;
    hear(transcripts: string[], isFinal: boolean): void;
    fail(error: string): void;
  } | null;
  /** What the page has said aloud. */
  spoken: string[];
}

declare global {
  interface Window {
    fakeSpeech: FakeSpeech;
  }
}

/**
 * Runs in every page before the app, so that no test can reach a real speech service. The app's
 * real adapters run above these two objects.
 */
export function installSpeechRecognition() {
  const speech: FakeSpeech = { active: null, spoken: [] };

  class Recognition extends EventTarget {
    lang = '';

    start() {
      if (speech.active) throw new DOMException('Already started', 'InvalidStateError');
      speech.active = this;
      this.send('start');
    }

    abort() {
      if (speech.active === this) this.fail('aborted');
    }

    hear(transcripts: string[], isFinal: boolean) {
      const alternatives = transcripts.map((transcript) => ({ transcript, confidence: 0.9 }));
      this.send('result', { resultIndex: 0, results: [Object.assign(alternatives, { isFinal })] });
      if (isFinal) this.end();
    }

    fail(error: string) {
      this.send('error', { error, message: '' });
      this.end();
    }

    private end() {
      speech.active = null;
      this.send('end');
    }

    private send(type: string, fields = {}) {
      queueMicrotask(() => this.dispatchEvent(Object.assign(new Event(type), fields)));
    }
  }

  Object.assign(window, {
    fakeSpeech: speech,
    SpeechRecognition: Recognition,
    webkitSpeechRecognition: Recognition,
  });
  speechSynthesis.speak = (utterance) => {
    speech.spoken.push(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event('end')), 50);
  };
}

/** Makes this a browser with no recogniser, such as Firefox. Call it before the app opens. */
export const removeSpeechRecognition = (page: Page) =>
  page.addInitScript(() => {
    Object.assign(window, { SpeechRecognition: undefined, webkitSpeechRecognition: undefined });
  });

export const isListening = (page: Page) => page.evaluate(() => window.fakeSpeech.active !== null);

export const expectListening = (page: Page) =>
  expect.poll(() => isListening(page), { intervals: [50] }).toBe(true);

/** Gives a final result, best alternative first, once the app listens. */
export async function hear(page: Page, ...transcripts: string[]) {
  await expectListening(page);
  await page.evaluate((heard) => window.fakeSpeech.active!.hear(heard, true), transcripts);
}

export async function hearInterim(page: Page, transcript: string) {
  await expectListening(page);
  await page.evaluate((heard) => window.fakeSpeech.active!.hear([heard], false), transcript);
}

export async function failListening(page: Page, error: string) {
  await expectListening(page);
  await page.evaluate((code) => window.fakeSpeech.active!.fail(code), error);
}

export const spoken = (page: Page) => page.evaluate(() => window.fakeSpeech.spoken);

export const voiceOverlay = (page: Page) => page.getByRole('dialog', { name: 'Voice' });

/** Presses the microphone, closing the last reply if it still shows, and speaks. */
export async function say(page: Page, ...transcripts: string[]) {
  if (await voiceOverlay(page).isVisible()) await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Voice', exact: true }).click();
  await hear(page, ...transcripts);
}
