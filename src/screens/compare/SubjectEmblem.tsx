import type { ReactElement } from 'react';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';

import type { ColouredSubject } from './useSubjects';

type Emblem = Pick<ColouredSubject, 'team' | 'playerId' | 'player' | 'colours'>;

/** A player's disc or a team's shield, `size` points tall. */
export function SubjectEmblem({ subject, size }: { subject: Emblem; size: number }): ReactElement {
  const { team, playerId, player, colours } = subject;
  if (playerId === undefined) return <TeamBadge team={team} colours={colours} size={size * 0.84} />;
  return <PlayerDisc shirtNumber={player?.shirtNumber} colours={colours} size={size} />;
}
