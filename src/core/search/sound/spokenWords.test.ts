import { readingsOfArtist, readingsOfTitle } from './readings';
import { spokenWordsOf } from './spokenWords';

const joined = (readings: string[][]) => readings.map((words) => words.join(' '));

test.each([
  ['21 Gulls', 'twenty one gulls'],
  ['1984', 'nineteen eighty four'],
  ['1905', 'nineteen oh five'],
  ['2001', 'two thousand one'],
  ['20,000 Leagues', 'twenty thousand leagues'],
  ['The 42nd Parallel', 'the forty second parallel'],
  ["20th & 80's", 'twentieth and eighties'],
  ['Agent 009', 'agent oh oh nine'],
  ['4:00 Train', "four o'clock train"],
  ['Mr. Ca$h No. 5', 'mister cash number five'],
  ['We’ll Sw!m', "we'll swim"],
  ['Кино 2', 'кино two'],
])('%s is said as "%s"', (text, said) => expect(spokenWordsOf(text).join(' ')).toBe(said));

test.each([
  ['Low Water - 2011 Remaster', ['low water']],
  ['Low Water (feat. Ann)', ['low water']],
  ['(Down by the) Low Water', ['low water', 'down by the low water']],
  ['Low Water/High Tide', ['low water high tide', 'low water', 'high tide']],
  ['(Untitled)', ['untitled']],
])('the title %s may be said as %j', (title, said) => {
  expect(joined(readingsOfTitle(title))).toEqual(said);
});

test('a credit may be said as its first name, the band or a guest', () => {
  expect(joined(readingsOfArtist('Ann & The Gulls feat. Bo'))).toEqual(
    expect.arrayContaining(['ann', 'ann and the gulls', 'bo']),
  );
});
