import fc from 'fast-check';
import { fold } from './fold';

test.each([
  ['Don’t Stop (Café Mix)', 'dont stop cafe mix'],
  ['  AC/DC  ', 'ac dc'],
  ['Straße – Øresund', 'strasse oresund'],
  ['İSTANBUL', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ｗｉｄｅ', 'wide'],
  ['ガラス', 'ガラス'],
  ['दिल', 'दिल'],
  ['!!!', '!!!'],
])('%s folds to %s', (text, folded) => expect(fold(text)).toBe(folded));

test('composed and decomposed accents fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
    { seed: 1 },
  );
});
