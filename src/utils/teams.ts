import type { Match, Team } from '@/api/generated';

export function getTeam({ homeTeam, awayTeam }: Pick<Match, 'homeTeam' | 'awayTeam'>, teamId: string): Team {
  return teamId === homeTeam.id ? homeTeam : awayTeam;
}

export function getOpponent(
  { homeTeam, awayTeam }: Pick<Match, 'homeTeam' | 'awayTeam'>,
  teamId: string,
): Team {
  return teamId === homeTeam.id ? awayTeam : homeTeam;
}
