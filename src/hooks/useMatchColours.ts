import { useMemo } from 'react';

import type { Match } from '@/api/generated';
import type { Theme } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { getOpponentColours, type TeamColours } from '@/utils/teamColours';

export interface MatchColours {
  home: TeamColours;
  away: TeamColours;
  getByTeamId: (teamId: string) => TeamColours;
}

/** Display colours of a match's teams. Pass `darkTheme` for what is drawn on the pitch. */
export function useMatchColours(match: Pick<Match, 'homeTeam' | 'awayTeam'>, theme?: Theme): MatchColours {
  const currentTheme = useTheme();
  const { id: homeTeamId, colourHex: homeColourHex } = match.homeTeam;
  const awayColourHex = match.awayTeam.colourHex;
  return useMemo(() => {
    const [home, away] = getOpponentColours(homeColourHex, awayColourHex, theme ?? currentTheme);
    return { home, away, getByTeamId: (teamId) => (teamId === homeTeamId ? home : away) };
  }, [homeTeamId, homeColourHex, awayColourHex, theme, currentTheme]);
}
