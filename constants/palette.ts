/** What a colour means: pending, approved, needs attention, refused, paid, at rest. */
export type Tone = 'gold' | 'green' | 'orange' | 'red' | 'navy' | 'grey';

export type Scheme = 'light' | 'dark';

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  hairline: string;
  outline: string;
  text: string;
  soft: string;
  accent: string;
  onAccent: string;
  scrim: string;
  /** Each `ink` passes WCAG AA on its own `tint`, on a card and on the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const palettes: Record<Scheme, Palette> = {
  light: {
    scheme: 'light',
    page: '#F7F4EF',
    card: '#FFFFFF',
    hairline: '#E4DDD5',
    outline: '#8F847C',
    text: '#1D1714',
    soft: '#675C56',
    accent: '#D9A441',
    onAccent: '#1D1714',
    scrim: 'rgba(29, 23, 20, 0.5)',
    tones: {
      gold: { ink: '#82590F', tint: '#F7ECD6' },
      green: { ink: '#286644', tint: '#E6F3EA' },
      orange: { ink: '#9A4312', tint: '#FCEBDD' },
      red: { ink: '#B3261E', tint: '#FCEAE8' },
      navy: { ink: '#1F3F63', tint: '#E5EDF6' },
      grey: { ink: '#675C56', tint: '#EFEAE4' },
    },
  },
  dark: {
    scheme: 'dark',
    page: '#101826',
    card: '#1A2436',
    hairline: '#2A3850',
    outline: '#6F7E96',
    text: '#F2F4F8',
    soft: '#AEB8C8',
    accent: '#D9A441',
    onAccent: '#1D1714',
    scrim: 'rgba(3, 7, 14, 0.7)',
    tones: {
      gold: { ink: '#E6BC6E', tint: '#33291A' },
      green: { ink: '#8FD0A8', tint: '#15301F' },
      orange: { ink: '#F5AE7E', tint: '#3A2314' },
      red: { ink: '#FBA39E', tint: '#3A1B1B' },
      navy: { ink: '#A9C8EE', tint: '#1D3350' },
      grey: { ink: '#AEB8C8', tint: '#263247' },
    },
  },
};

/** Home's navy hero, the same in both schemes. */
export const hero = {
  gradient: ['#27455F', '#10223A', '#060F1E'],
  text: '#FFFFFF',
  soft: '#C9D5E3',
  glow: 'rgba(255, 255, 255, 0.08)',
} as const;
