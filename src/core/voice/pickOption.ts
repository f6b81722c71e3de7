import type { Target } from '../search/match';
import type { Search } from '../search/search';
import { parseAnswer } from './grammar/parse';

/**
 * Reads the reply to "Did you mean…?": a place in the list, an artist or a title.
 * Null when it is none of these, and so may be a new command.
 */
export function pickOption(
  heard: string[],
  options: Target[],
  { search, language }: { search: Search; language: string },
): Target | 'none' | null {
  const answers = heard.flatMap((transcript) => parseAnswer(transcript, language) ?? []);
  const [answer] = answers;
  if (answer === 'none') return answer;
  if (typeof answer === 'number') return options.at(answer) ?? null;

  const names = answer ? [answer.artist] : heard;
  const candidates = options.flatMap<{ option: Target; title: string; artist: string }>((option) =>
    option.kind === 'track'
      ? [
          { option, title: option.track.artist, artist: '' },
          { option, title: option.track.title, artist: option.track.artist },
        ]
      : [{ option, title: option.name, artist: '' }],
  );
  const { verdict, exact, ranked } = search.matchAmong(names, candidates);
  return verdict === 'sure' || exact ? (ranked[0]?.option ?? null) : null;
}
