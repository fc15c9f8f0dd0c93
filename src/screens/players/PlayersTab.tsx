import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageNotice } from '@/components/match/CoverageNotice';
import { TeamSwitch } from '@/components/match/TeamSwitch';
import { Card, Columns, EmptyState, ScreenScrollView } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { usePeriod } from '@/hooks/usePeriod';
import type { HubTabProps } from '@/navigation/types';
import { aggregateRange, type MinuteRange } from '@/stats';
import { hasFullCoverage } from '@/utils/matchStatus';

import { useHubMatch } from '../match/HubContext';
import { useHubShare } from '../match/useHubShare';
import { LineupList } from './LineupList';
import { PlayerLists } from './PlayerLists';
import { TeamShape, type ShapeView } from './TeamShape';

export function PlayersTab({ navigation }: HubTabProps<'Players'>): ReactElement {
  const { t } = useTranslation();
  const data = useHubMatch();
  // The lists are too long to redraw in every frame of a period drag, so they yield to the handle.
  const range = useDeferredValue(usePeriod(data.match.id).range);
  if (data.players.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('players.noLineups.title')}
        help={t('players.noLineups.help')}
      />
    );
  }
  return <Players data={data} range={range} navigation={navigation} />;
}

interface PlayersProps extends Pick<HubTabProps<'Players'>, 'navigation'> {
  data: MatchData;
  range: MinuteRange;
}

const Players = memo(function Players({ data, range, navigation }: PlayersProps): ReactElement {
  const { match, analysis } = data;
  const matchId = match.id;
  const aggregate = useMemo(() => aggregateRange(analysis, range), [analysis, range]);
  const [teamId, setTeamId] = useState(match.homeTeamId);
  const [view, setView] = useState<ShapeView>('influence');

  const openPlayer = (playerId: string): void => navigation.navigate('PlayerDetail', { matchId, playerId });
  const openPasses = (passPair: [string, string]): void =>
    navigation.navigate('Chalkboard', { filter: { teamId, categories: ['passes'], passPair } });
  useHubShare(() => ({ kind: view, matchId, teamId, range }), hasFullCoverage(match));

  const teamProps = { data, teamId, aggregate };
  const teamSwitch = <TeamSwitch match={match} teamId={teamId} onChange={setTeamId} />;
  if (!hasFullCoverage(match)) {
    return (
      <ScreenScrollView hasBottomInset>
        <Columns
          left={
            <>
              {teamSwitch}
              <LineupList {...teamProps} topScore={null} />
            </>
          }
          right={
            <Card>
              <CoverageNotice />
            </Card>
          }
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <Columns
        left={
          <>
            {teamSwitch}
            <TeamShape
              {...teamProps}
              range={range}
              view={view}
              onChangeView={setView}
              onPressPlayer={openPlayer}
              onPressPair={openPasses}
            />
          </>
        }
        right={<PlayerLists {...teamProps} onPressPlayer={openPlayer} />}
      />
    </ScreenScrollView>
  );
});
