import type { Speaker, SpeechRecognizer } from '../../src/core/voice/ports';

interface Microphone {
  isListening: boolean;
  options: { lang?: string } | null;
  hearSoFar(transcript: string): void;
  hear(...transcripts: string[]): void;
  fail(error: 'no-speech' | 'network' | 'not-allowed' | 'busy'): void;
}

type Pass = (ms: number) => Promise<void>;

export function recognizerContract(
  recognizer: SpeechRecognizer,
  microphone: Microphone,
  pass: Pass,
) {
  async function listen(language = 'en-US') {
    const stop = new AbortController();
    const onInterim = jest.fn();
    const hints = async () => [];
    const hearing = recognizer.listen({ language, hints, signal: stop.signal, onInterim });
    await pass(10);
    return { hearing, onInterim, stop };
  }

  test('listens in the language asked for, and gives every alternative, best first', async () => {
    const { hearing, onInterim } = await listen('de-DE');
    expect(microphone.options).toMatchObject({ lang: 'de-DE' });
    microphone.hearSoFar('spiel');
    microphone.hear(' spiel Ebbe ', '', 'spiel Elbe');
    expect(await hearing).toEqual({ heard: ['spiel Ebbe', 'spiel Elbe'] });
    expect(onInterim.mock.calls).toEqual([['spiel']]);
  });

  test.each([
    ['no-speech', 'silence'],
    ['network', 'network'],
    ['not-allowed', 'permission'],
    ['busy', 'microphone'],
  ] as const)('%s is the problem "%s"', async (error, problem) => {
    const { hearing } = await listen();
    microphone.fail(error);
    expect(await hearing).toEqual({ problem });
  });

  test('stopping closes the microphone and gives what was heard so far', async () => {
    const { hearing, stop } = await listen();
    microphone.hearSoFar('pause');
    stop.abort();
    expect(await hearing).toEqual({ heard: ['pause'] });
    expect(microphone.isListening).toBe(false);
  });

  test('words that broke off in an error are not passed on', async () => {
    const { hearing } = await listen();
    microphone.hearSoFar('play low');
    microphone.fail('network');
    expect(await hearing).toEqual({ problem: 'network' });
  });
}

export function speakerContract(speaker: Speaker, engine: { isSpeaking(): boolean }, pass: Pass) {
  test('resolves when the words are over, and new words replace old ones', async () => {
    const over: string[] = [];
    for (const words of ['first', 'second']) {
      void speaker.say(words, new AbortController().signal).then(() => over.push(words));
      await pass(10);
    }
    expect([over, engine.isSpeaking()]).toEqual([['first'], true]);
    await pass(1000);
    expect([over, engine.isSpeaking()]).toEqual([['first', 'second'], false]);
  });

  test('can be cut short', async () => {
    const stop = new AbortController();
    const said = speaker.say('a long reply', stop.signal);
    await pass(10);
    stop.abort();
    await said;
    expect(engine.isSpeaking()).toBe(false);
  });
}
