import type { ReactElement } from 'react';

import type { Match } from '@/api/generated';
import { useMatchColours } from '@/hooks/useMatchColours';

import { SegmentedControl } from '../ui';
import { TeamBadge } from './TeamBadge';

interface TeamSwitchProps {
  match: Match;
  teamId: string;
  onChange: (teamId: string) => void;
}

export function TeamSwitch({ match, teamId, onChange }: TeamSwitchProps): ReactElement {
  const colours = useMatchColours(match);
  const segments = [match.homeTeam, match.awayTeam].map((team) => ({
    value: team.id,
    label: team.shortName,
    leading: <TeamBadge team={team} colours={colours.getByTeamId(team.id)} size={13} />,
  }));
  return <SegmentedControl segments={segments} value={teamId} onChange={onChange} />;
}
