import type { Target } from '../search/match';
import { isPlayName, type PlayManner, type PlayName } from './command';
import type { VoiceDeps } from './deps';
import { parseAnswer, readiness } from './grammar/parse';
import { hear } from './hear';
import { performControl } from './performControl';
import { playList, playName, playTarget } from './performPlay';
import { pickOption } from './pickOption';
import { failed, isFailure, type Outcome, type Reply } from './reply';
import { understand } from './understand';

const MOST_HINTS = 100;

export type Question = Extract<Reply, { kind: 'unsure' }>;

/** What a conversation shows and asks of the session that holds it. */
export interface Stage {
  signal: AbortSignal;
  language: string;
  /** Anything short of a clear command ends quietly: people also press twice just to get louder. */
  needsClearCommand: boolean;
  mayListen(): boolean;
  showListening(question: Question | null): void;
  showTranscript(transcript: string): void;
  showWorking(): void;
  showReply(reply: Reply): void;
}

/** One request from start to finish, with its follow-up question. */
export class Conversation {
  constructor(
    private readonly deps: VoiceDeps,
    private readonly stage: Stage,
  ) {}

  /** Listens, acts and answers aloud. */
  async listen(question: Question | null = null): Promise<void> {
    const { signal, needsClearCommand } = this.stage;
    this.stage.showListening(question);
    const hearing = await this.hear(question);
    if (signal.aborted) return;

    if ('problem' in hearing) {
      if (hearing.problem !== 'silence') return this.announce(failed(hearing.problem));
      // The options stay on screen for a finger.
      if (question) return this.stage.showReply(question);
      return needsClearCommand ? undefined : this.announce(failed('silence'));
    }
    const outcome = await this.interpret(hearing.heard, question);
    if (!outcome) return;
    await this.announce(outcome);
    const { reply } = outcome;
    const asks = reply.kind === 'unsure' && !question;
    if (asks && !signal.aborted && this.stage.mayListen()) await this.listen(reply);
  }

  /** Acts on a typed command, in silence. */
  async read(text: string, question: Question | null): Promise<void> {
    const outcome = await this.interpret([text], question);
    if (outcome) this.show(outcome);
  }

  async choose(option: Target, manner: PlayManner): Promise<void> {
    this.show(await playTarget(this.deps, option, manner));
  }

  async play(name: string): Promise<void> {
    const request: PlayName = { intent: 'play', phrases: [name] };
    const match = await this.deps.search.match(request.phrases);
    await this.announce(await playName(this.deps, request, match, this.stage.signal));
  }

  async announce(outcome: Outcome): Promise<void> {
    const { cues, settings, speaker, spokenReply } = this.deps;
    const { reply } = outcome;
    this.show(outcome);
    if (this.stage.signal.aborted) return;
    if (reply.kind !== 'unsure') await cues.play(isFailure(reply) ? 'failed' : 'done');
    const words = settings.values.spokenReplies ? spokenReply(reply) : null;
    if (words) await speaker.say(words, this.stage.signal);
  }

  private show({ reply, undo }: Outcome): void {
    if (undo) this.deps.notices.offerUndo(undo);
    this.stage.showReply(reply);
  }

  private async hear(question: Question | null) {
    const { cues, notices, recognizer, search } = this.deps;
    const { stage } = this;
    const { language } = stage;
    if (!recognizer.isAvailable()) return { problem: 'unavailable' as const };
    if (!(await recognizer.requestPermission())) return { problem: 'permission' as const };
    // It loads while they speak.
    notices.watch(search.updateIndex());
    // Before the microphone opens: Android's recogniser would silence it, and might hear it.
    await cues.play('listening');
    const hearing = await hear(this.deps, {
      language,
      signal: stage.signal,
      hints: () => search.hints(MOST_HINTS),
      onInterim: stage.showTranscript,
      readinessOf: (transcript) =>
        question && typeof parseAnswer(transcript, language) === 'number'
          ? 'open'
          : readiness(transcript, language),
    });
    if (recognizer.pausesMusic) await this.deps.player.reclaimSound();
    return hearing;
  }

  private async interpret(heard: string[], question: Question | null): Promise<Outcome | null> {
    const { deps, stage } = this;
    const context = { search: deps.search, language: stage.language };
    stage.showTranscript(heard[0] ?? '');
    stage.showWorking();

    const picked = question && pickOption(heard, question.options, context);
    if (picked === 'none') return performControl(deps, { intent: 'cancel' });
    if (question && picked) return playTarget(deps, picked, question.manner);

    const { command, match, isClear } = await understand(heard, context);
    if (stage.signal.aborted) return null;
    if (question && command.intent === 'unknown') return { reply: question };
    if (stage.needsClearCommand && !isClear) return null;
    if (command.intent !== 'play') return performControl(deps, command);
    if (!isPlayName(command)) return playList(deps, command);
    return playName(deps, command, match ?? { verdict: 'none' }, stage.signal);
  }
}
