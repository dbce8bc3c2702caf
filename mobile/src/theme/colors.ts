export const colors = {
  page: '#050505',
  recess: '#0A0A0A',
  panel: '#14161B',
  control: '#191B22',
  border: '#2A2D33',
  hairline: 'rgba(255, 255, 255, 0.06)',
  skeleton: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.58)',

  main: '#F4F7F8',
  secondary: '#8F9EA3',
  faint: '#76868C',
  /** Labels on a gold, green or red fill. */
  onFill: '#050505',

  gold: '#D6A832',
  up: '#19C37D',
  down: '#F05A5A',
  caution: '#F3B34A',

  seriesPink: '#FF6FAE',
  seriesViolet: '#9B7CFF',
  seriesBlue: '#2A9CFF',
} as const;

export type AccentTone = 'gold' | 'up' | 'down' | 'caution';
export type Tone = AccentTone | 'main' | 'secondary' | 'faint' | 'onFill';

/** Translucent fills on which text of the same tone keeps a contrast of 4.5. */
export const tints: Record<
  AccentTone | 'secondary',
  { backgroundColor: string; borderColor: string }
> = {
  gold: { backgroundColor: 'rgba(214, 168, 50, 0.16)', borderColor: 'rgba(214, 168, 50, 0.28)' },
  up: { backgroundColor: 'rgba(25, 195, 125, 0.12)', borderColor: 'rgba(25, 195, 125, 0.26)' },
  down: { backgroundColor: 'rgba(240, 90, 90, 0.1)', borderColor: 'rgba(240, 90, 90, 0.28)' },
  caution: { backgroundColor: 'rgba(243, 179, 74, 0.12)', borderColor: 'rgba(243, 179, 74, 0.26)' },
  secondary: { backgroundColor: colors.control, borderColor: colors.border },
};

/** Returns the tone of a signed figure. Always print its sign too: colour alone is not accessible. */
export function getSignTone(value: number | null | undefined): 'up' | 'down' | 'main' {
  if (!value) {
    return 'main';
  }
  return value > 0 ? 'up' : 'down';
}
