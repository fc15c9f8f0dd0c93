import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/api/generated';
import { Scorers } from '@/components/match/Scorers';
import { TeamBadge } from '@/components/match/TeamBadge';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import { Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { TeamColours } from '@/utils/teamColours';

import { Score } from './Score';

/** The full score header: teams, score, status and scorers. */
export function Scoreboard({ data }: { data: MatchData }): ReactElement {
  const { match } = data;
  const { home, away } = useMatchColours(match);
  const isInPlay = match.status === 'live' || match.status === 'halftime';
  return (
    <View style={styles.scoreboard}>
      <View style={styles.summary}>
        <View style={styles.teams}>
          <TeamColumn team={match.homeTeam} colours={home} />
          <View style={styles.centre}>
            <Score match={match} size={52} />
          </View>
          <TeamColumn team={match.awayTeam} colours={away} />
        </View>
        <Scorers data={data} />
      </View>
      {isInPlay && <TvDelayChip isAlwaysVisible />}
    </View>
  );
}

function TeamColumn({ team, colours }: { team: Team; colours: TeamColours }): ReactElement {
  return (
    <View style={styles.team}>
      <TeamBadge team={team} colours={colours} size={42} />
      <Text variant="bodyStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {team.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  summary: { width: '100%', maxWidth: 560, gap: spacing.sm, pointerEvents: 'none' },
  teams: { flexDirection: 'row', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  centre: { minWidth: 104, maxWidth: '42%', alignItems: 'center', marginTop: -6 },
});
