import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match, Team } from '@/api/generated';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { TeamColours } from '@/utils/teamColours';

import { Text } from '../ui';
import { TeamBadge } from './TeamBadge';

interface MatchBannerProps {
  match: Match;
  badgeSize: number;
  /** What stands between the teams: the score or the kick-off time. */
  children: ReactNode;
}

/** Both teams' shields and names, for the top of a match screen. */
export function MatchBanner({ match, badgeSize, children }: MatchBannerProps): ReactElement {
  const colours = useMatchColours(match);
  return (
    <View style={styles.banner}>
      <TeamColumn team={match.homeTeam} colours={colours.home} badgeSize={badgeSize} />
      <View style={styles.centre}>{children}</View>
      <TeamColumn team={match.awayTeam} colours={colours.away} badgeSize={badgeSize} />
    </View>
  );
}

function TeamColumn({
  team,
  colours,
  badgeSize,
}: {
  team: Team;
  colours: TeamColours;
  badgeSize: number;
}): ReactElement {
  return (
    <View style={styles.team}>
      <TeamBadge team={team} colours={colours} size={badgeSize} />
      <Text variant="bodyStrong" align="center" numberOfLines={team.shortName.includes(' ') ? 2 : 1}>
        {team.shortName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
});
