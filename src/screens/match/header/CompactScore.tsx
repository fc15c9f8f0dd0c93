import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { MatchStatusLabel } from '@/components/match/MatchStatusLabel';
import { TeamBadge } from '@/components/match/TeamBadge';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';

import { Score } from './Score';

export function CompactScore({ match }: { match: Match }): ReactElement {
  const { home, away } = useMatchColours(match);
  return (
    <View style={styles.row}>
      <View style={styles.spacer} />
      <TeamBadge team={match.homeTeam} colours={home} size={24} />
      <Score match={match} size={28} />
      <TeamBadge team={match.awayTeam} colours={away} size={24} />
      <View style={styles.status}>
        <MatchStatusLabel match={match} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The score stays centred unless the status needs more than its half of the spare width.
  spacer: { flex: 1 },
  status: { flex: 1, minWidth: 44, alignItems: 'flex-start' },
});
