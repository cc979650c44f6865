import tinycolor from 'tinycolor2';
import { remembered } from '@/domain/remembered';

/** One hue in the four ways a screen uses it. Each pair has a contrast of 4.5 or more. */
export interface Tone {
  solid: string;
  onSolid: string;
  soft: string;
  /** Readable on `soft`, on cards and on the background. */
  text: string;
}

export interface Palette {
  dark: boolean;
  background: string;
  surface: string;
  /** Fields and wells inside a card. */
  sunken: string;
  border: string;
  text: string;
  muted: string;
  scrim: string;
  shadow: string;
  accent: Tone;
  neutral: Tone;
  warning: Tone;
  success: Tone;
  danger: Tone;
  saturday: string;
  header: {
    gradient: [string, string, string];
    text: string;
    muted: string;
    glass: string;
    glassBorder: string;
    red: string;
    blue: string;
    accent: Tone;
  };
}

export type ToneName = 'accent' | 'neutral' | 'warning' | 'success' | 'danger';

export const SWATCHES = {
  blue: '#2563EB',
  green: '#16A34A',
  amber: '#F59E0B',
  pink: '#EC4899',
  violet: '#8B5CF6',
  sky: '#0EA5E9',
  slate: '#64748B',
} as const;

export const THEME_SWATCHES = {
  ...SWATCHES,
  teal: '#0D9488',
  lemon: '#FDE68A',
  orange: '#F97316',
  red: '#E11D48',
  navy: '#172554',
} as const;

const WHITE = '#FFFFFF';
const SLATE = {
  50: '#F8FAFC',
  100: '#F1F5F9',
  200: '#E2E8F0',
  300: '#CBD5E1',
  400: '#A3B1C6',
  500: '#5B6B82',
  700: '#334155',
  750: '#2A374B',
  800: '#1E293B',
  900: '#0F172A',
};
const READABLE = 4.6;

/** Moves a colour away from the grounds it sits on until it can be read on all of them. */
function readableOn(color: string, grounds: string[], lighter: boolean): string {
  const shade = tinycolor(color);
  const isReadable = (): boolean =>
    grounds.every((ground) => tinycolor.readability(shade.toHexString(), ground) >= READABLE);
  for (let step = 0; step < 100 && !isReadable(); step++) {
    if (lighter) shade.lighten(1);
    else shade.darken(1);
  }
  return shade.toHexString();
}

/** For colours that may not be adjusted, such as a subway line's. */
export function inkOn(ground: string): string {
  return [WHITE, SLATE[900]].find((ink) => tinycolor.isReadable(ink, ground)) ?? '#000000';
}

const mix = (ground: string, color: string, percent: number): string =>
  tinycolor.mix(ground, color, percent).toHexString();

export const toneFor = remembered((color: string, dark: boolean): Tone => {
  if (!dark) {
    // The paler the colour, the more of it a tint needs in order to show on white.
    const brightness = tinycolor(color).getBrightness();
    const soft = mix(WHITE, color, brightness > 210 ? 50 : brightness >= 128 ? 18 : 11);
    const text = readableOn(color, [soft, SLATE[100]], false);
    return { solid: readableOn(color, [WHITE], false), onSolid: WHITE, soft, text };
  }
  const solid = readableOn(color, [SLATE[750]], true);
  const soft = mix(SLATE[800], solid, 16);
  return { solid, onSolid: SLATE[900], soft, text: readableOn(solid, [soft], true) };
});

/** An appointment's colour as a dot or stripe, which must still show on a dark card. */
export function markColor(color: string, dark: boolean): string {
  return dark ? toneFor(color, dark).solid : color;
}

export const paletteFor = remembered((themeColor: string, dark: boolean): Palette => {
  // The header's lightest corner must still carry its dimmest text through the frosted card.
  const tint = readableOn(mix(SLATE[900], themeColor, 62), [SLATE[400]], false);
  return {
    dark,
    background: dark ? SLATE[900] : SLATE[50],
    surface: dark ? SLATE[800] : WHITE,
    sunken: dark ? SLATE[750] : SLATE[100],
    border: dark ? SLATE[700] : SLATE[200],
    text: dark ? SLATE[50] : SLATE[900],
    muted: dark ? SLATE[400] : SLATE[500],
    scrim: 'rgba(2, 6, 23, 0.55)',
    shadow: dark ? '0 2px 8px rgba(2, 6, 23, 0.35)' : '0 2px 10px rgba(15, 23, 42, 0.07)',
    accent: toneFor(themeColor, dark),
    neutral: {
      ...toneFor(SWATCHES.slate, dark),
      soft: dark ? SLATE[700] : SLATE[200],
      text: dark ? SLATE[200] : SLATE[700],
    },
    // Amber turns muddy when it is darkened enough to read, so light screens write in burnt orange.
    warning: {
      ...toneFor(dark ? SWATCHES.amber : '#C2570A', dark),
      soft: toneFor(SWATCHES.amber, dark).soft,
    },
    success: toneFor(SWATCHES.green, dark),
    danger: toneFor('#DC2626', dark),
    saturday: toneFor(SWATCHES.blue, dark).text,
    header: {
      gradient: [dark ? SLATE[800] : SLATE[900], SLATE[800], tint],
      text: WHITE,
      muted: SLATE[300],
      glass: 'rgba(255, 255, 255, 0.1)',
      glassBorder: 'rgba(255, 255, 255, 0.16)',
      red: '#FCA5A5',
      blue: '#93C5FD',
      accent: toneFor(themeColor, dark || tinycolor.readability(themeColor, SLATE[800]) < 2),
    },
  };
});
