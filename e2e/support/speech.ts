import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** The recognition that is listening now. */
    activeRecognition: (EventTarget & { finish(event: Event): void }) | null;
  }
}

/** Runs in every page before the app, so that no test can reach a real speech service. */
export function installSpeechRecognition() {
  class Recognition extends EventTarget {
    start() {
      window.activeRecognition = this;
      this.dispatchEvent(new Event('start'));
    }
    abort() {
      setTimeout(() => this.finish(Object.assign(new Event('error'), { error: 'aborted' })));
    }
    finish(event: Event) {
      if (window.activeRecognition !== this) return;
      window.activeRecognition = null;
      this.dispatchEvent(event);
      this.dispatchEvent(new Event('end'));
    }
  }
  Object.assign(window, { SpeechRecognition: Recognition, webkitSpeechRecognition: Recognition });
}

export const untilListening = (page: Page) => page.waitForFunction(() => window.activeRecognition);

/** Answers the open microphone with the recogniser's alternatives, best first. */
export async function hear(page: Page, ...transcripts: string[]) {
  await untilListening(page);
  await page.evaluate((heard) => {
    const alternatives = heard.map((transcript) => ({ transcript, confidence: 0.9 }));
    const results = [Object.assign(alternatives, { isFinal: true })];
    window.activeRecognition!.finish(
      Object.assign(new Event('result'), { results, resultIndex: 0 }),
    );
  }, transcripts);
}

export async function failToHear(page: Page, code: string) {
  await untilListening(page);
  await page.evaluate(
    (error) => window.activeRecognition!.finish(Object.assign(new Event('error'), { error })),
    code,
  );
}
