import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cancel } from '../clock';
import { Emitter } from '../emitter';
import type { Target } from '../search/match';
import type { View } from './command';
import { Conversation, type Question, type Stage } from './conversation';
import type { VoiceDeps } from './deps';
import { failed, isFailure, type Reply } from './reply';
import { isOffLimits } from './spotifyByVoice';

export type Origin = 'button' | 'shortcut' | 'link';

export interface VoiceState {
  /** `typing` and `help` wait for the listener, with the microphone closed. */
  phase: 'closed' | 'listening' | 'working' | 'replied' | 'typing' | 'help';
  /** Held here alone, and only until the overlay closes. */
  transcript: string;
  /** While listening or typing, the question that is being answered. */
  reply: Reply | null;
}

const CLOSED: VoiceState = { phase: 'closed', transcript: '', reply: null };

const REPLY_SHOWN_MS = 2000;
/** Long enough to reach for a button, and it still clears the screen of someone who cannot. */
const CHOICE_SHOWN_MS = 15_000;
/** A link can arrive before the app has drawn anything. */
const OVERLAY_DUE_MS = 10_000;

/** The one voice session: what the overlay shows, and one conversation at a time. */
export class VoiceSession {
  readonly store: StoreApi<VoiceState> = createStore(() => CLOSED);
  /** What "find X" asked for, until the Search tab takes it. */
  readonly pendingSearch: StoreApi<{ text: string | null }> = createStore(() => ({ text: null }));

  private readonly viewRequests = new Emitter<View>();
  readonly onViewRequest = this.viewRequests.subscribe;

  private current = new AbortController();
  private lastConversation: Promise<unknown> = Promise.resolve();
  private cancelClosing: Cancel | undefined;
  private origin: Origin | 'typed' = 'button';
  private overlays = 0;
  private linkExpiresAt = 0;

  constructor(private readonly deps: VoiceDeps) {
    deps.lifecycle.onVisibilityChange(() => this.onOverlayChange());
  }

  /** False in a browser such as Firefox, where the overlay takes typed commands. */
  get canListen(): boolean {
    return this.deps.recognizer.isAvailable();
  }

  /** A BCP 47 tag. */
  get language(): string {
    return this.deps.settings.values.voiceLanguage ?? this.deps.recognizer.systemLanguage();
  }

  requestPermission(): Promise<boolean> {
    const { recognizer } = this.deps;
    return recognizer.promptInAdvance?.() ?? recognizer.requestPermission();
  }

  /** Resolves when the whole exchange is over. Failures become replies, so it never rejects. */
  async listen({ origin }: { origin: Origin }): Promise<void> {
    if (this.store.getState().phase === 'listening') return;
    if (origin === 'link' && !this.overlayCanShow) {
      this.linkExpiresAt = this.deps.clock.now() + OVERLAY_DUE_MS;
      return;
    }
    if (origin !== 'shortcut' && !this.canListen) return this.rest('typing');
    this.store.setState({ phase: 'listening', transcript: '', reply: null });
    await this.converse(origin, (conversation) => conversation.listen());
  }

  submitText(text: string): Promise<void> {
    const { question } = this;
    return this.converse('typed', (conversation) => conversation.read(text.trim(), question));
  }

  /** For a link. It never opens the microphone. */
  playName(name: string): Promise<void> {
    return this.converse('link', (conversation) => conversation.play(name));
  }

  /** A tap on one of the options offered. */
  choose(option: Target): Promise<void> {
    const manner = this.question?.manner ?? {};
    return this.converse('typed', (conversation) => conversation.choose(option, manner));
  }

  /** Closes the microphone and keeps the overlay open, for typing or for the list of commands. */
  rest(phase: 'typing' | 'help'): void {
    this.interrupt();
    this.store.setState({ phase, transcript: '', reply: this.question });
  }

  cancel(): void {
    this.interrupt();
    this.store.setState(CLOSED);
  }

  /** The overlay says that it is mounted, until it calls the returned function. */
  attachOverlay(): () => void {
    this.overlays++;
    this.onOverlayChange();
    return () => void this.overlays--;
  }

  private get question(): Question | null {
    const { reply } = this.store.getState();
    return reply?.kind === 'unsure' ? reply : null;
  }

  private get overlayCanShow(): boolean {
    return this.overlays > 0 && this.deps.lifecycle.isVisible();
  }

  /** A link opens the microphone only while the overlay shows. */
  private onOverlayChange(): void {
    if (!this.overlayCanShow) {
      if (this.origin === 'link' && this.store.getState().phase === 'listening') this.cancel();
    } else if (this.deps.clock.now() < this.linkExpiresAt) {
      this.linkExpiresAt = 0;
      void this.listen({ origin: 'link' });
    }
  }

  private interrupt(): void {
    this.current.abort();
    this.cancelClosing?.();
  }

  private converse(
    origin: Origin | 'typed',
    work: (conversation: Conversation) => Promise<void>,
  ): Promise<void> {
    const { notices, player } = this.deps;
    this.interrupt();
    this.current = new AbortController();
    this.origin = origin;
    const { signal } = this.current;
    const conversation = new Conversation(this.deps, this.stageFor(origin, signal));
    const isSilent = origin === 'typed' || isOffLimits(this.deps, player.store.getState().track);
    const restoreLevel = isSilent ? undefined : player.duck();

    // The one before may still be closing the microphone.
    const finished = this.lastConversation
      .then(() => (signal.aborted ? undefined : work(conversation)))
      .catch((error: unknown) => {
        notices.post({ kind: 'actionFailed', error });
        return conversation.announce(failed('unexpected'));
      })
      // Even the failure could not be announced; it has been shown.
      .catch(() => undefined)
      .finally(() => {
        restoreLevel?.();
        const { phase } = this.store.getState();
        if (!signal.aborted && (phase === 'listening' || phase === 'working')) this.cancel();
      });
    this.lastConversation = finished;
    return finished;
  }

  private stageFor(origin: Origin | 'typed', signal: AbortSignal): Stage {
    const show = (state: Partial<VoiceState>) => {
      if (!signal.aborted) this.store.setState(state);
    };
    return {
      signal,
      language: this.language,
      needsClearCommand: origin === 'shortcut',
      mayListen: () => origin === 'shortcut' || this.overlayCanShow,
      showListening: (question) => {
        this.cancelClosing?.();
        show({ phase: 'listening', transcript: '', reply: question });
      },
      showTranscript: (transcript) => show({ transcript }),
      showWorking: () => show({ phase: 'working' }),
      showReply: (reply) => {
        if (!signal.aborted) this.showReply(reply);
      },
    };
  }

  private showReply(reply: Reply): void {
    const command = reply.kind === 'done' ? reply.command : null;
    if (command?.intent === 'find') this.pendingSearch.setState({ text: command.query });
    if (command?.intent === 'show') this.viewRequests.emit(command.view);
    if (command?.intent === 'cancel' || !this.deps.lifecycle.isVisible()) {
      return this.store.setState(CLOSED);
    }
    if (command?.intent === 'help') return this.store.setState({ ...CLOSED, phase: 'help' });

    this.store.setState({ phase: 'replied', reply });
    const offersChoice = isFailure(reply) || reply.kind === 'unsure';
    if (offersChoice && this.origin === 'typed') return;
    // Closing does not cut a spoken reply short.
    this.cancelClosing = this.deps.clock.after(
      offersChoice ? CHOICE_SHOWN_MS : REPLY_SHOWN_MS,
      () => this.store.setState(CLOSED),
    );
  }
}
