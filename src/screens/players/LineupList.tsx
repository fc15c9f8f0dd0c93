import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeading } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { getLineup, getPlayerFigures, type LineupEntry, type RangeAggregate } from '@/stats';

import { PlayerRow } from './PlayerRow';

interface LineupListProps {
  data: MatchData;
  teamId: string;
  aggregate: RangeAggregate;
  /** The highest influence of both teams. Null hides the scores. */
  topScore: number | null;
  onPressPlayer?: (playerId: string) => void;
}

/** One team's starters, substitutes and bench. */
export function LineupList({
  data,
  teamId,
  aggregate,
  topScore,
  onPressPlayer,
}: LineupListProps): ReactElement {
  const { t } = useTranslation();
  const { match, analysis, players } = data;
  const colours = useMatchColours(match).getByTeamId(teamId);
  const lineup = useMemo(() => getLineup(analysis, players, teamId), [analysis, players, teamId]);

  const renderGroup = (
    entries: LineupEntry[],
    title: string | null,
    hasScores: boolean,
  ): ReactElement | false =>
    entries.length > 0 && (
      <>
        {title && <SectionHeading title={title} />}
        <Card isDivided>
          {entries.map((entry) => (
            <PlayerRow
              key={entry.player.id}
              player={entry.player}
              entry={entry}
              figures={getPlayerFigures(aggregate, entry.player.id)}
              colours={colours}
              topScore={hasScores ? topScore : null}
              onPress={onPressPlayer}
            />
          ))}
        </Card>
      </>
    );

  return (
    <>
      {renderGroup(lineup.starters, null, true)}
      {renderGroup(lineup.substitutes, t('players.substitutes'), true)}
      {renderGroup(lineup.unusedSubstitutes, t('players.unusedSubstitutes'), false)}
    </>
  );
}
