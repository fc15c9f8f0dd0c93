import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { formatMinuteLabel, isPenalty, type AnalyzedEvent } from '@/stats';
import { findShortName } from '@/utils/players';

import { Icon, Text } from '../ui';

function formatGoal(event: AnalyzedEvent): string {
  const minute = formatMinuteLabel(event);
  if (event.isOwnGoal) return i18n.t('hub.scorers.ownGoal', { minute });
  return isPenalty(event) ? i18n.t('hub.scorers.penalty', { minute }) : minute;
}

/** The players whose goals count for `teamId`, each with their minutes: "12', 38' (pen)". */
export function listScorers(
  data: MatchData,
  teamId: string,
): { key: string; name: string; minutes: string }[] {
  const events = data.analysis.goals.filter((goal) => goal.teamId === teamId).map((goal) => goal.event);
  return [...new Set(events.map((event) => event.playerId))].map((playerId) => ({
    key: String(playerId),
    name: findShortName(data.playersById, playerId) ?? i18n.t('hub.scorers.unknown'),
    minutes: events
      .filter((event) => event.playerId === playerId)
      .map(formatGoal)
      .join(', '),
  }));
}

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
