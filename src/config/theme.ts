export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { xs: 6, sm: 8, md: 12, lg: 16, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** Android ignores `fontWeight` for bundled fonts, so each weight is its own family. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figure: 'BarlowCondensed_600SemiBold',
  figureBold: 'BarlowCondensed_700Bold',
} as const;

/** Colours of the chalkboard, which is the same in both themes. */
export const pitchColours = {
  grass: '#13261f',
  /** The ground around the pitch on a share card. */
  surround: '#0d1815',
  stripe: 'rgba(255, 255, 255, 0.025)',
  line: 'rgba(255, 255, 255, 0.3)',
  grid: 'rgba(255, 255, 255, 0.08)',
  chalk: '#ffffff',
  label: '#c5d0cb',
  success: '#2ee876',
  failure: '#ff5c6c',
} as const;

/** Colours that mean the same in both themes. */
export const fixedColours = {
  white: '#ffffff',
  ink: '#14181c',
  yellowCard: '#facc15',
  redCard: '#f0384c',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

const darkColours = {
  background: '#14181c',
  surface: '#1e2328',
  muted: '#2c3440',
  neutral: '#465062',
  border: 'rgba(255, 255, 255, 0.08)',
  text: '#e8eaee',
  secondaryText: '#8b95a5',
  /** Secondary text on a muted or tinted background. */
  tintedText: '#aab3c0',
  primary: '#00e054',
  onPrimary: '#06210f',
  primarySoft: '#1a3a2d',
  warning: '#facc15',
  warningSoft: '#38351f',
  danger: '#ff5c6c',
  onDanger: '#2b060b',
  dangerSoft: '#3a252c',
};

export type Colours = typeof darkColours;

const lightColours: Colours = {
  background: '#f5f4f1',
  surface: '#ffffff',
  muted: '#e5e3de',
  neutral: '#c4c2bc',
  border: 'rgba(0, 0, 0, 0.1)',
  text: '#14181c',
  secondaryText: '#596066',
  tintedText: '#454b51',
  primary: '#00752a',
  onPrimary: '#ffffff',
  primarySoft: '#e0f2e6',
  warning: '#8a5a00',
  warningSoft: '#fdf0c4',
  danger: '#c2162f',
  onDanger: '#ffffff',
  dangerSoft: '#fbe4e7',
};

export interface Theme {
  isDark: boolean;
  colours: Colours;
}

export const darkTheme: Theme = { isDark: true, colours: darkColours };
export const lightTheme: Theme = { isDark: false, colours: lightColours };

/** Hues that tell competitions apart, as they have no logos. */
export const accentColours = [
  '#b794f6',
  '#f6a35c',
  '#63b3ff',
  '#ff8091',
  '#c6e85a',
  '#f6c945',
  '#5ad8cf',
] as const;
