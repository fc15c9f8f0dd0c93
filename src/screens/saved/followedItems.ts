import type { Match } from '@/api/generated';
import type { FollowedMatch } from '@/hooks/useFollowing';
import { isInPlay } from '@/utils/matchStatus';

const SECTIONS = ['live', 'upcoming', 'finished', 'postponed', 'unavailable'] as const;

type Section = (typeof SECTIONS)[number];

export type FollowedItem =
  | { kind: 'heading'; key: string; section: Section }
  | { kind: 'match'; key: string; followedMatch: FollowedMatch; match: Match | undefined };

function getSection(match: Match | undefined): Section {
  if (!match) return 'unavailable';
  if (isInPlay(match)) return 'live';
  return match.status === 'finished' || match.status === 'postponed' ? match.status : 'upcoming';
}

/** Results run from the latest; every other section runs from the earliest kick-off. */
function getSortKey(match: Match | undefined): number {
  if (!match) return 0;
  return Date.parse(match.kickoffUtc) * (match.status === 'finished' ? -1 : 1);
}

export function buildFollowedItems(followedMatches: FollowedMatch[], matches: Match[]): FollowedItem[] {
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const matchItems = followedMatches
    .map((followedMatch) => ({
      kind: 'match' as const,
      key: `match:${followedMatch.matchId}`,
      followedMatch,
      match: matchesById.get(followedMatch.matchId),
    }))
    .sort((a, b) => getSortKey(a.match) - getSortKey(b.match));

  return SECTIONS.flatMap((section): FollowedItem[] => {
    const sectionItems = matchItems.filter(({ match }) => getSection(match) === section);
    return sectionItems.length === 0 ? [] : [{ kind: 'heading', key: section, section }, ...sectionItems];
  });
}
