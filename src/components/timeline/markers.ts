import { isShot, isShotOnTarget, type AnalyzedEvent, type Goal, type MatchAnalysis } from '@/stats';

export type MarkerKind =
  | 'goal'
  | 'ownGoal'
  | 'missedPenalty'
  | 'yellowCard'
  | 'secondYellow'
  | 'redCard'
  | 'substitution'
  | 'shotOnTarget'
  | 'shotOffTarget';

/** An event that the timeline shows. */
export interface Marker {
  event: AnalyzedEvent;
  kind: MarkerKind;
  /** The side of the band. An own goal is on the side of the team credited. */
  isHome: boolean;
  goal: Goal | undefined;
}

const CARD_KINDS = { yellow: 'yellowCard', second_yellow: 'secondYellow', red: 'redCard' } as const;

function getMarkerKind(event: AnalyzedEvent): MarkerKind | null {
  if (event.type === 'goal') return event.isOwnGoal ? 'ownGoal' : 'goal';
  if (event.type === 'missed_penalty') return 'missedPenalty';
  if (event.type === 'card') return CARD_KINDS[event.cardColour ?? 'yellow'];
  if (event.type === 'substitution') return 'substitution';
  if (isShot(event)) return isShotOnTarget(event) ? 'shotOnTarget' : 'shotOffTarget';
  return null;
}

/** Returns the markers of a match, in match order. */
export function listMarkers(analysis: MatchAnalysis): Marker[] {
  const markers: Marker[] = [];
  for (const event of analysis.events) {
    const kind = getMarkerKind(event);
    if (!kind) continue;
    const goal = analysis.goals.find((candidate) => candidate.event === event);
    markers.push({ event, kind, goal, isHome: (goal ?? event).teamId === analysis.homeTeamId });
  }
  return markers;
}

/** Whether `marker` is a goal, missed penalty, card or substitution, as opposed to a shot tick. */
export function isKeyMarker({ kind }: Pick<Marker, 'kind'>): boolean {
  return kind !== 'shotOnTarget' && kind !== 'shotOffTarget';
}
