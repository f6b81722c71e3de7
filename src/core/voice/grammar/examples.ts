import type { Intent } from '../command';
import { grammarsFor } from './languages';
import { parse } from './parse';

const TOPICS = {
  play: ['play', 'find', 'whatsPlaying'],
  control: ['pause', 'resume', 'next', 'previous', 'startOver', 'seek', 'shuffle', 'repeat'],
  sound: ['volumeUp', 'volumeDown', 'setVolume', 'mute', 'unmute', 'speed', 'evenLoudness'],
  collect: ['favorite', 'addToPlaylist'],
  more: ['sleep', 'show', 'undo', 'cancel'],
} satisfies Record<string, Intent[]>;

export type Topic = keyof typeof TOPICS;

/** "What can I say?": the examples of a language's own grammar, or English ones if it has none. */
export function examplesFor(language: string): { topic: Topic; examples: string[] }[] {
  const { rules = [], qualifiers = [] } = grammarsFor(language)[0]?.grammar ?? {};
  const all = [...rules, ...qualifiers]
    .flatMap(({ example }) => example ?? [])
    .map((example) => ({ example, intent: parse([example], language).command.intent }));
  return (Object.keys(TOPICS) as Topic[])
    .map((topic) => ({
      topic,
      examples: TOPICS[topic].flatMap((intent) =>
        all.filter((entry) => entry.intent === intent).map(({ example }) => example),
      ),
    }))
    .filter(({ examples }) => examples.length > 0);
}
