import type { Match, MatchSearchResult, Player, Team } from '@/api/generated';
import { foldText } from '@/utils/foldText';

import type { ComparisonKind } from '../comparison';

export type PickerItem = { key: string; match: Match } & (
  | { type: 'heading' }
  | { type: 'subject'; team: Team; player?: Player; isFirst: boolean; isLast: boolean }
  /** Leads to the match's whole lineup. */
  | { type: 'lineup' }
);

function buildGroup(match: Match, choices: { team: Team; player?: Player }[]): PickerItem[] {
  if (choices.length === 0) return [];
  const subjects = choices.map<PickerItem>(({ team, player }, index) => ({
    type: 'subject',
    key: `${match.id} ${player?.id ?? team.id}`,
    match,
    team,
    player,
    isFirst: index === 0,
    isLast: index === choices.length - 1,
  }));
  return [{ type: 'heading', key: match.id, match }, ...subjects];
}

function listPlayerChoices(match: Match, players: Player[]): { team: Team; player: Player }[] {
  return [match.homeTeam, match.awayTeam].flatMap((team) =>
    players.filter((player) => player.teamId === team.id).map((player) => ({ team, player })),
  );
}

interface PickerSources {
  kind: ComparisonKind;
  searchText: string;
  /** The match listed first, with its whole lineup. */
  firstMatch: MatchSearchResult | undefined;
  searchResults: MatchSearchResult[];
}

/** The first match's teams or players that fit `searchText`, then those of the other matches found. */
export function buildPickerItems({
  kind,
  searchText,
  firstMatch,
  searchResults,
}: PickerSources): PickerItem[] {
  const foldedText = foldText(searchText.trim());
  const matchesSearch = (...names: (string | undefined)[]): boolean =>
    names.some((name) => name !== undefined && foldText(name).includes(foldedText));
  const listChoices = ({ match, players }: MatchSearchResult): { team: Team; player?: Player }[] =>
    kind === 'team'
      ? [{ team: match.homeTeam }, { team: match.awayTeam }]
      : listPlayerChoices(match, players);

  const firstItems = firstMatch
    ? buildGroup(
        firstMatch.match,
        listChoices(firstMatch).filter(({ team, player }) =>
          matchesSearch(team.name, team.shortName, player?.name),
        ),
      )
    : [];
  const otherItems = searchResults
    .filter(({ match }) => match.id !== firstMatch?.match.id)
    .flatMap<PickerItem>((result) => {
      const items = buildGroup(result.match, listChoices(result));
      return items.length > 0 ? items : [{ type: 'lineup', key: result.match.id, match: result.match }];
    });
  return [...firstItems, ...otherItems];
}
