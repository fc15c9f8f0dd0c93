import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { formatMinuteLabel, isPenalty, type AnalyzedEvent } from '@/stats';
import { getSurname } from '@/utils/names';

import { Icon, Text } from '../ui';

interface ScorersProps {
  data: MatchData;
  isLarge?: boolean;
}

/** Each team's scorers, a line per player, on either side of a ball. */
export function Scorers({ data, isLarge = false }: ScorersProps): ReactElement | null {
  if (data.analysis.goals.length === 0) return null;
  return (
    <View style={styles.row}>
      <TeamScorers data={data} isLarge={isLarge} teamId={data.match.homeTeamId} align="right" />
      <Icon name="football" size={isLarge ? 22 : 14} tone="tintedText" />
      <TeamScorers data={data} isLarge={isLarge} teamId={data.match.awayTeamId} align="left" />
    </View>
  );
}

interface TeamScorersProps extends ScorersProps {
  teamId: string;
  align: 'left' | 'right';
}

function TeamScorers({ data, isLarge, teamId, align }: TeamScorersProps): ReactElement {
  const { t } = useTranslation();
  const variant = isLarge ? 'subheading' : 'small';
  const events = data.analysis.goals.filter((goal) => goal.teamId === teamId).map((goal) => goal.event);
  const scorerIds = [...new Set(events.map((event) => event.playerId))];

  const formatGoal = (event: AnalyzedEvent): string => {
    const minute = formatMinuteLabel(event);
    if (event.isOwnGoal) return t('hub.scorers.ownGoal', { minute });
    return isPenalty(event) ? t('hub.scorers.penalty', { minute }) : minute;
  };

  return (
    <View style={styles.column}>
      {scorerIds.map((playerId) => {
        const player = data.playersById.get(playerId ?? '');
        const minutes = events.filter((event) => event.playerId === playerId).map(formatGoal);
        return (
          <Text key={playerId} variant={variant} tone="tintedText" align={align}>
            <Text variant={isLarge ? variant : 'smallStrong'}>
              {player ? getSurname(player.name) : t('hub.scorers.unknown')}
            </Text>{' '}
            {minutes.join(', ')}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.ms },
  column: { flex: 1, gap: 1 },
});
