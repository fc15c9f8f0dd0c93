import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import mixPlugin from 'colord/plugins/mix';

import { fixedColours, type Theme } from '@/config/theme';

extend([a11yPlugin, labPlugin, mixPlugin]);

export interface TeamColours {
  /** Shields, discs, bars and pills. */
  fill: string;
  /** Text on `fill`. */
  onFill: string;
  /** Lines and text on the theme's surfaces. */
  tint: string;
}

const MIN_TEXT_CONTRAST = 4.55;
const MIN_TINT_CONTRAST = 5.5;
const MIN_FILL_CONTRAST = { dark: 2.8, light: 1.5 };
/** A fill with at least this contrast to white is darkened for white text; a lighter one takes dark text. */
const WHITE_TEXT_THRESHOLD = 3.5;
/** CIE2000 difference, from 0 to 1, below which two teams are hard to tell apart. */
const MIN_OPPONENT_DIFFERENCE = 0.2;
const LIGHTNESS_STEP = 0.02;
/** Tried in order for a team whose colour is too close to its opponent's. */
const ALTERNATE_COLOURS = {
  dark: ['#e8eaee', '#f5a524', '#38bdf8'],
  light: ['#2c3440', '#f5a524', '#0284c7'],
};

/** Moves the lightness of `colour` away from `background` until their contrast reaches `minContrast`. */
function raiseContrast(colour: Colord, background: string, minContrast: number): Colord {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjustedColour = colour;
  while (adjustedColour.contrast(background) < minContrast) adjustedColour = adjustedColour.lighten(step);
  return adjustedColour;
}

export function getTeamColours(colourHex: string, { isDark, colours }: Theme): TeamColours {
  const colour = colord(colourHex);
  const fill = raiseContrast(colour, colours.surface, MIN_FILL_CONTRAST[isDark ? 'dark' : 'light']);
  const onFill =
    fill.contrast(fixedColours.white) >= WHITE_TEXT_THRESHOLD ? fixedColours.white : fixedColours.ink;
  return {
    fill: raiseContrast(fill, onFill, MIN_TEXT_CONTRAST).toHex(),
    onFill,
    tint: raiseContrast(colour, colours.surface, MIN_TINT_CONTRAST).toHex(),
  };
}

function areDistinct(first: TeamColours, second: TeamColours): boolean {
  const fillDifference = colord(first.fill).delta(second.fill);
  return Math.min(fillDifference, colord(first.tint).delta(second.tint)) >= MIN_OPPONENT_DIFFERENCE;
}

/** Colours of two opponents. The second changes when it is too close to the first. */
export function getOpponentColours(
  firstColourHex: string,
  secondColourHex: string,
  theme: Theme,
): [TeamColours, TeamColours] {
  const first = getTeamColours(firstColourHex, theme);
  const second = getTeamColours(secondColourHex, theme);
  if (areDistinct(first, second)) return [first, second];
  const alternate = ALTERNATE_COLOURS[theme.isDark ? 'dark' : 'light']
    .map((colourHex) => getTeamColours(colourHex, theme))
    .find((candidate) => areDistinct(first, candidate));
  return [first, alternate ?? second];
}

export function applyOpacity(colour: string, opacity: number): string {
  return colord(colour).alpha(opacity).toRgbString();
}

/** A mix of `fill` into the background, on which the theme's tinted text stays readable. */
export function getBackdropColour(fill: string, { isDark, colours }: Theme): string {
  let share = isDark ? 0.45 : 0.3;
  const mixBackdrop = (): Colord => colord(colours.background).mix(fill, share);
  while (mixBackdrop().contrast(colours.tintedText) < MIN_TEXT_CONTRAST) share -= LIGHTNESS_STEP;
  return mixBackdrop().toHex();
}
