import type { CatalogueTeam } from './catalogue';

export interface TeamPair {
  homeTeam: CatalogueTeam;
  awayTeam: CatalogueTeam;
}

/** Pairs an even number of `teams` by the circle method. Venues alternate from one round to the next. */
export function getRoundPairs(teams: CatalogueTeam[], roundIndex: number): TeamPair[] {
  const offset = 1 + (roundIndex % (teams.length - 1));
  const circle = [...teams.slice(0, 1), ...teams.slice(offset), ...teams.slice(1, offset)];
  return circle.slice(0, teams.length / 2).map((team, index) => {
    const opponent = circle.at(-1 - index) as CatalogueTeam;
    return roundIndex % 2 === 0
      ? { homeTeam: team, awayTeam: opponent }
      : { homeTeam: opponent, awayTeam: team };
  });
}
