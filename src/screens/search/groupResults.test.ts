import { searchOver } from '../../core/search/testing/testSearch';
import { groupResults } from './groupResults';

test.each([
  ['paper lanterns', ['The Paper Lanterns']],
  ['paper lantrens', ['The Paper Lanterns']],
  ['neon orch', ['Neon Orchard']],
  ['tides', ['Tides']],
  ['tide', []],
  ['orchard', []],
  ['blue hour', ['Blue Hour']],
])('typing "%s" puts %j above the songs', async (text, names) => {
  const { search } = await searchOver([
    { title: 'Tide', artist: 'The Paper Lanterns', album: 'Tides' },
    { title: 'Blue Hour', artist: 'Neon Orchard', album: 'Blue Hour' },
    { title: 'Fern', artist: 'Blue Hourglass' },
  ]);
  expect(groupResults(await search.find(text), text).best.map(({ name }) => name)).toEqual(names);
});
