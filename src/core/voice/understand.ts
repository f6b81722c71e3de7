import type { Match } from '../search/match';
import type { Search } from '../search/search';
import { COLLECTIONS, isPlayName, UNKNOWN, type Command, type PlayName } from './command';
import { parse } from './grammar/parse';
import { titleByArtist } from './titleByArtist';

export interface Understanding {
  command: Command;
  /** What the library has for a name to play; null for every other command. */
  match: Match | null;
  /** False when it took the library to tell that this was a command at all. */
  isClear: boolean;
}

interface Context {
  search: Pick<Search, 'match' | 'find'>;
  /** A BCP 47 tag. */
  language: string;
}

const NOT_UNDERSTOOD: Understanding = { command: UNKNOWN, match: null, isClear: false };

/** From the recogniser's alternatives, best first, to what they ask for. It changes nothing. */
export async function understand(
  heard: string[],
  { search, language }: Context,
): Promise<Understanding> {
  const { command, literal, tentative } = parse(heard, language);
  const isClear = !tentative && command.intent !== 'unknown';

  // A title may contain command words, so the whole phrase is tried as one first.
  const whole =
    literal.length > 0
      ? await search.match(literal, isPlayName(command) ? {} : { only: ['track'] })
      : null;
  const asTitle = { command: { intent: 'play' as const, phrases: literal }, match: whole, isClear };
  if (whole && isExact(whole)) return asTitle;

  if (command.intent === 'find' && tentative) {
    if (!isExact(await search.match([command.query]))) return NOT_UNDERSTOOD;
  }
  if (!isPlayName(command)) return { command, match: null, isClear };

  const match = await matchName(search, command);
  if (whole && strength(whole) > strength(match)) return asTitle;
  const isBorneOut =
    command.phrases.length > 0 ? match.verdict === 'sure' : match.verdict !== 'none';
  return tentative && !isBorneOut ? NOT_UNDERSTOOD : { command, match, isClear };
}

async function matchName(search: Context['search'], request: PlayName) {
  const { phrases, only, garbled, shuffle } = request;
  const match = await search.match(phrases, { only, garbled });
  if (shuffle && !only && match.verdict === 'sure' && match.target.kind === 'track') {
    // One song cannot be shuffled, so an album or an artist of its name is meant.
    const namesake = await search.match(phrases, { only: COLLECTIONS, garbled });
    if (match.exact ? isExact(namesake) : namesake.verdict === 'sure') return namesake;
  }
  if (isExact(match) || only || !phrases[0]) return match;
  const reworded = await titleByArtist(search, phrases[0]);
  return reworded ? search.match([reworded]) : match;
}

const isExact = (match: Match) => match.verdict === 'sure' && match.exact;

function strength(match: Match): number {
  if (match.verdict === 'sure') return 2 + match.confidence;
  return match.verdict === 'unsure' ? 1 : 0;
}
