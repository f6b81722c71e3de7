import type { Search } from '../search/search';
import { readingsOfArtist, readingsOfTitle } from '../search/sound/readings';
import { spokenWordsOf } from '../search/sound/spokenWords';

const withoutThe = (words: readonly string[]) => words.join(' ').replace(/^the /, '');

/**
 * "Neon Orchard Blue Hour" as the matcher knows it: "Blue Hour by Neon Orchard". With no "by" to
 * tell where one name ends, it takes a song that the words spell exactly.
 */
export async function titleByArtist(search: Pick<Search, 'find'>, phrase: string) {
  const words = spokenWordsOf(phrase);
  if (words.length < 2) return null;
  const said = withoutThe(words);
  for (const { title, artist } of (await search.find(phrase)).tracks) {
    for (const titleWords of readingsOfTitle(title)) {
      const spells = (name: string[]) => withoutThe([...name, ...titleWords]) === said;
      const name = readingsOfArtist(artist).find(spells);
      if (name) return [...titleWords, 'by', ...name].join(' ');
    }
  }
  return null;
}
