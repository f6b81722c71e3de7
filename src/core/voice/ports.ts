export type SpeechProblem =
  | 'permission'
  | 'network'
  /** The device has no recogniser, or it is switched off. */
  | 'unavailable'
  | 'language'
  | 'silence'
  /** Busy, interrupted or broken. */
  | 'microphone';

/** The recogniser's alternatives, best first, or why there are none. */
export type Hearing = { heard: string[] } | { problem: SpeechProblem };

export interface ListenRequest {
  /** A BCP 47 tag. */
  language: string;
  /** Names worth expecting. Asked for only when they would not leave the device. */
  hints(): Promise<string[]>;
  /** Ends the listening with what has been heard so far. */
  signal: AbortSignal;
  onInterim(transcript: string): void;
}

export interface SpeechRecognizer {
  isAvailable(): boolean;
  systemLanguage(): string;
  /** The system may silence our music while it listens, and not bring it back. */
  pausesMusic?: boolean;
  /** Prompts only if the system still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** Brings the prompt forward where it would otherwise wait for the first listening. */
  promptInAdvance?(): Promise<boolean>;
  /** Hears one phrase. Resolves once the microphone is closed and music can sound properly again. */
  listen(request: ListenRequest): Promise<Hearing>;
}

export interface Speaker {
  /** Replaces whatever is being said. Resolves when it is over, however it ended. */
  say(text: string, signal: AbortSignal): Promise<void>;
}

export type Cue = 'listening' | 'done' | 'failed';

export interface Cues {
  /** A short sound with a vibration. Resolves when it is over. */
  play(cue: Cue): Promise<void>;
}

export interface VoicePorts {
  recognizer: SpeechRecognizer;
  speaker: Speaker;
  cues: Cues;
}
