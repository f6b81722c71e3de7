import type { Grammar } from '../grammar';
import { controls, timing } from './controls';
import { controlsAfterPlay, lastResorts, qualifiers, requests } from './requests';
import { fillers, words } from './words';

export const english: Grammar = {
  words,
  fillers,
  rules: [...timing, ...controlsAfterPlay, ...requests, ...controls, ...lastResorts],
  qualifiers,
  answers: [
    {
      say: '^[<play>] [[the] (one|<song>|version)] (by|from) {} $',
      means: (artist) => ({ artist }),
    },
    { say: '[number|option] (second|two|too|2|2nd|middle)', means: 1 },
    { say: '[number|option] (third|three|3|3rd)', means: 2 },
    { say: 'last | bottom', means: -1 },
    { say: 'no | nope | none | neither', means: 'none' },
    { say: '[number|option] (first|one|1|1st|top) | yes | yeah | yep | sure | correct', means: 0 },
  ],
};
