import { colord } from 'colord';
import * as fc from 'fast-check';

import { darkTheme, lightTheme, type Theme } from '@/config/theme';

import { getBackdropColour, getOpponentColours, getTeamColours } from './teamColours';

const channel = fc.integer({ min: 0, max: 255 });
const anyColour = fc.record({ r: channel, g: channel, b: channel }).map((rgb) => colord(rgb).toHex());

function assertForAnyColour(check: (colourHex: string, theme: Theme) => void) {
  fc.assert(fc.property(anyColour, fc.constantFrom(darkTheme, lightTheme), check), { seed: 1, numRuns: 300 });
}

test('text on a fill has a contrast of at least 4.5', () => {
  assertForAnyColour((colourHex, theme) => {
    const { fill, onFill } = getTeamColours(colourHex, theme);
    expect(colord(fill).contrast(onFill)).toBeGreaterThanOrEqual(4.5);
  });
});

test('a tint is readable as text on the screen background', () => {
  assertForAnyColour((colourHex, theme) => {
    const { tint } = getTeamColours(colourHex, theme);
    expect(colord(tint).contrast(theme.colours.background)).toBeGreaterThanOrEqual(4.5);
  });
});

test('tinted text is readable on a backdrop', () => {
  assertForAnyColour((colourHex, theme) => {
    const backdrop = getBackdropColour(colourHex, theme);
    expect(colord(backdrop).contrast(theme.colours.tintedText)).toBeGreaterThanOrEqual(4.5);
  });
});

test('two teams of one colour get distinct fills', () => {
  assertForAnyColour((colourHex, theme) => {
    const [home, away] = getOpponentColours(colourHex, colourHex, theme);
    expect(colord(home.fill).delta(away.fill)).toBeGreaterThanOrEqual(0.2);
  });
});

test('a team that already differs from its opponent keeps its colour', () => {
  const [, away] = getOpponentColours('#21409a', '#e4252b', darkTheme);

  expect(away).toEqual(getTeamColours('#e4252b', darkTheme));
});
