import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { TeamBadge } from '@/components/match/TeamBadge';
import { useMatchColours } from '@/hooks/useMatchColours';

import { Score } from './Score';

export function CompactScore({ match }: { match: Match }): ReactElement {
  const { home, away } = useMatchColours(match);
  return (
    <View style={styles.row}>
      <TeamBadge team={match.homeTeam} colours={home} size={24} />
      <Score match={match} size={28} />
      <TeamBadge team={match.awayTeam} colours={away} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 10 } });
