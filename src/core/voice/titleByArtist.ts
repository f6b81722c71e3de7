import type { Search } from '../search/search';
import { readingsOfArtist, readingsOfTitle } from '../search/sound/readings';
import { spokenWordsOf } from '../search/sound/spokenWords';

const withoutThe = (words: readonly string[]) => words.join(' ').replace(/^the /, '');

/**
 * "Neon Orchard Blue Hour" as the matcher knows it: "Blue Hour by Neon Orchard". With no "by" to
 * tell where one name ends, it takes a song or an album that the words spell exactly, in either order.
 */
export async function titleByArtist(search: Pick<Search, 'find'>, phrase: string) {
  const words = spokenWordsOf(phrase);
  if (words.length < 2) return null;
  const wasSaid = (...names: string[][]) => withoutThe(names.flat()) === withoutThe(words);
  const { tracks, albums } = await search.find(phrase);
  for (const { title, artist } of [...tracks, ...albums]) {
    for (const titleWords of readingsOfTitle(title)) {
      const name = readingsOfArtist(artist).find(
        (artistWords) => wasSaid(artistWords, titleWords) || wasSaid(titleWords, artistWords),
      );
      if (name) return [...titleWords, 'by', ...name].join(' ');
    }
  }
  return null;
}
