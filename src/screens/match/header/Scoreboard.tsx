import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchBanner } from '@/components/match/MatchBanner';
import { MatchStatusLabel } from '@/components/match/MatchStatusLabel';
import { Scorers } from '@/components/match/Scorers';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { isInPlay } from '@/utils/matchStatus';

import { Score } from './Score';

/** The full score header: teams, score, status and scorers. */
export function Scoreboard({ data }: { data: MatchData }): ReactElement {
  const { match } = data;
  return (
    <View style={styles.scoreboard}>
      <View style={styles.summary}>
        <MatchBanner match={match} badgeSize={42}>
          <View style={styles.score}>
            <Score match={match} size={52} />
            <MatchStatusLabel match={match} isLong size={17} />
          </View>
        </MatchBanner>
        <Scorers data={data} />
      </View>
      {isInPlay(match) && <TvDelayChip isAlwaysVisible />}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  summary: { width: '100%', gap: spacing.sm, pointerEvents: 'none' },
  score: { maxWidth: 132, alignItems: 'center', marginTop: -spacing.xs },
});
