import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';

import { Icon, Text } from '../ui';
import { listScorers } from './listScorers';

/** Each team's scorers, a line per player, on either side of a ball. */
export function Scorers({ data }: { data: MatchData }): ReactElement | null {
  if (data.analysis.goals.length === 0) return null;
  return (
    <View style={styles.row}>
      <TeamScorers data={data} teamId={data.match.homeTeamId} align="right" />
      <Icon name="football" size={14} tone="tintedText" />
      <TeamScorers data={data} teamId={data.match.awayTeamId} align="left" />
    </View>
  );
}

function TeamScorers({
  data,
  teamId,
  align,
}: {
  data: MatchData;
  teamId: string;
  align: 'left' | 'right';
}): ReactElement {
  return (
    <View style={styles.column}>
      {listScorers(data, teamId).map(({ key, name, minutes }) => (
        <Text key={key} variant="small" tone="tintedText" align={align}>
          <Text variant="smallStrong">{name}</Text> {minutes}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.ms },
  column: { flex: 1, gap: 1 },
});
