import { initialsOf } from './tile';

test.each([
  ['harbor lights at dusk', 'HL'],
  ['  (Untitled) - 2', 'U2'],
  ['ночной автобус', 'НА'],
  ['𠮷野家', '𠮷'],
  ['ضوء القمر', 'ض'],
  ['!!!', '♪'],
])('the tile of %s shows %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
