import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/api/generated';
import { CoverageNotice } from '@/components/match/CoverageNotice';
import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { ShareButton } from '@/components/share/ShareButton';
import { Button, EmptyState, Screen, ScreenFooter, ScreenHeader } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { usePeriod } from '@/hooks/usePeriod';
import type { RootScreenProps } from '@/navigation/types';
import {
  aggregateRange,
  EVENT_CATEGORIES,
  getLineupEntry,
  getPlayerFigures,
  type EventFilter,
} from '@/stats';
import { describeRange } from '@/utils/formatRange';
import { formatMatchTitle, hasFullCoverage } from '@/utils/matchStatus';
import { getTeam } from '@/utils/teams';

import { PlayerFigures } from './PlayerFigures';
import { PlayerHeader } from './PlayerHeader';

interface PlayerDetailProps extends Pick<RootScreenProps<'PlayerDetail'>, 'navigation'> {
  data: MatchData;
  player: Player;
  /** When `data` was last confirmed by the server, in epoch milliseconds. */
  updatedAt: number;
}

export function PlayerDetail({
  data: { match, analysis },
  player,
  updatedAt,
  navigation,
}: PlayerDetailProps): ReactElement {
  const { t } = useTranslation();
  const { id: playerId, teamId } = player;
  const matchId = match.id;
  const { range } = usePeriod(matchId);
  const colours = useMatchColours(match).getByTeamId(teamId);
  const compareAccess = useAccess('compare');
  const entry = useMemo(() => getLineupEntry(analysis, player), [analysis, player]);
  const figures = useMemo(
    () => getPlayerFigures(aggregateRange(analysis, range), playerId),
    [analysis, range, playerId],
  );

  const hasPlayed = player.isStarter || entry.substitutedOn !== null || figures.actionCount > 0;
  const hasFigures = hasFullCoverage(match) && hasPlayed;
  const benchKey = match.status === 'finished' ? 'players.detail.unusedFinished' : 'players.detail.unused';

  const openCell = (cellIndex: number): void => {
    const zone: EventFilter['zone'] = { area: { kind: 'cells', cells: [cellIndex] }, point: 'start' };
    const filter = { teamId, playerId, categories: [...EVENT_CATEGORIES], zone };
    navigation.popTo('Match', { matchId, screen: 'Chalkboard', params: { filter } });
  };
  const openCompare = (): void =>
    navigation.popTo('Match', { matchId, screen: 'Compare', params: { playerId } });

  return (
    <Screen>
      <View style={styles.header}>
        <TeamBackdrop leftColour={colours.fill} />
        <ScreenHeader
          title={formatMatchTitle(match)}
          subtitle={describeRange(range, analysis.lastMinute)}
          actions={hasFigures && <ShareButton subject={{ kind: 'player', matchId, playerId, range }} />}
        />
        <PlayerHeader
          entry={entry}
          teamName={getTeam(match, teamId).shortName}
          colours={colours}
          influenceScore={hasFigures ? figures.influenceScore : null}
        />
      </View>
      <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
      {!hasFullCoverage(match) && <CoverageNotice />}
      {hasFullCoverage(match) && !hasPlayed && (
        <EmptyState icon="shirt-outline" title={t(`${benchKey}.title`)} help={t(`${benchKey}.help`)} />
      )}
      {hasFigures && (
        <>
          <PlayerFigures figures={figures} onPressCell={openCell} />
          <ScreenFooter>
            <Button
              label={t('players.detail.compare')}
              icon={compareAccess.isUnlocked ? 'git-compare-outline' : 'lock-closed'}
              onPress={() => compareAccess.requireAccess(openCompare)}
              style={styles.compare}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  compare: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});
