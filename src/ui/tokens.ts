export interface Palette {
  background: string;
  /** Cards, sheets and the mini player. */
  raised: string;
  /** Fields, quiet buttons and the unplayed part of a progress bar. */
  tonal: string;
  text: string;
  secondary: string;
  /** Text, icons and progress in the accent colour. */
  accent: string;
  /** The lit amber of play and the microphone. Only `onAccentFill` goes on it. */
  accentFill: string;
  onAccentFill: string;
  accentSoft: string;
  danger: string;
  /** Unlit dial marks and outlines of controls; never text. */
  tick: string;
  /** Laid over whatever is hovered or pressed. */
  highlight: string;
  scrim: string;
  shadow: string;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#F8F4ED',
    raised: '#FFFDF9',
    tonal: '#ECE5D9',
    text: '#1F1A14',
    secondary: '#655B4E',
    accent: '#A04700',
    accentFill: '#FFB02E',
    onAccentFill: '#231600',
    accentSoft: '#FCE9C4',
    danger: '#B0261C',
    tick: '#8C8172',
    highlight: 'rgba(70, 50, 20, 0.08)',
    scrim: 'rgba(31, 26, 20, 0.45)',
    shadow: '0 6px 24px rgba(70, 50, 20, 0.16)',
  },
  dark: {
    background: '#12100D',
    raised: '#211D18',
    tonal: '#302A23',
    text: '#F6EFE4',
    secondary: '#B0A595',
    accent: '#FFB840',
    accentFill: '#FFB02E',
    onAccentFill: '#231600',
    accentSoft: '#3A2A10',
    danger: '#FF9385',
    tick: '#7F7567',
    highlight: 'rgba(255, 235, 200, 0.09)',
    scrim: 'rgba(0, 0, 0, 0.62)',
    shadow: '0 6px 24px rgba(0, 0, 0, 0.55)',
  },
};

/** Tiles that stand in for missing artwork. They are the same in both themes, as covers are. */
export const tiles = [
  { ground: '#8F3B28', ink: '#FFDCCB' },
  { ground: '#E3B657', ink: '#46300A' },
  { ground: '#4C5B2F', ink: '#E4EEC2' },
  { ground: '#1F5A56', ink: '#C6EEE6' },
  { ground: '#A9C3CF', ink: '#16333F' },
  { ground: '#34426E', ink: '#D6DEFA' },
  { ground: '#673A5C', ink: '#F7D6EC' },
  { ground: '#E5A995', ink: '#4F1E10' },
] as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The page margin. */
  margin: 20,
  xl: 24,
  xxl: 32,
  /** Below the last row of anything that scrolls, so that it clears the mini player. */
  listEnd: 48,
} as const;

export const radius = { sm: 6, md: 12, lg: 20, xl: 28, round: 999 } as const;

export const size = {
  target: 48,
  row: 64,
  rowCover: 48,
  icon: 24,
  /** The widest that a column of text or settings gets. */
  column: 680,
  /** Windows at least this wide get the side rail. */
  wideWindow: 840,
  /** Shorter windows get tighter layouts. */
  tallWindow: 720,
  shortWindow: 480,
} as const;

export const typeScale = {
  pageTitle: { fontSize: 32, lineHeight: 40, weight: 'semibold', letterSpacing: -0.6 },
  transcript: { fontSize: 28, lineHeight: 36, weight: 'medium', letterSpacing: -0.3 },
  title: { fontSize: 26, lineHeight: 32, weight: 'semibold', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 28, weight: 'semibold', letterSpacing: -0.2 },
  row: { fontSize: 17, lineHeight: 24, weight: 'medium', letterSpacing: 0 },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular', letterSpacing: 0 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold', letterSpacing: 0.1 },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular', letterSpacing: 0.1 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium', letterSpacing: 0.3 },
} as const;

export type TextVariant = keyof typeof typeScale;
export type FontWeight = (typeof typeScale)[TextVariant]['weight'];
