import { palettes, tiles, type Palette } from './tokens';

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string): number {
  const levels = [luminance(one), luminance(other)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

type Token = keyof Palette;

const GROUNDS: Token[] = ['background', 'raised', 'tonal', 'accentSoft'];

const RULES: [ink: Token, least: number, grounds: Token[]][] = [
  ['text', 7, GROUNDS],
  ['secondary', 4.5, GROUNDS],
  ['accent', 4.5, GROUNDS],
  ['danger', 4.5, GROUNDS],
  ['onAccentFill', 7, ['accentFill']],
  ['background', 4.5, ['danger']],
  ['tick', 3, ['background', 'raised']],
];

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(RULES)('%s has a contrast of at least %d', (ink, least, grounds) => {
    expect(grounds.filter((ground) => contrast(palette[ink], palette[ground]) < least)).toEqual([]);
  });
});

test('initials can be read on every tile', () => {
  expect(tiles.filter(({ ink, ground }) => contrast(ink, ground) < 4.5)).toEqual([]);
});
