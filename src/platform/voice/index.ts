import type { VoicePorts } from '../../core/voice/ports';
import { cues } from './cues';
import { recognizer } from './recognizer';
import { speaker } from './speaker';

export const voicePorts: VoicePorts = { recognizer, speaker, cues };
