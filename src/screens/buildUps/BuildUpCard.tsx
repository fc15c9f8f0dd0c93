import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MinutePill } from '@/components/match/MinutePill';
import { TeamBadge } from '@/components/match/TeamBadge';
import { describeBuildUp } from '@/components/pitch';
import { ShareButton } from '@/components/share/ShareButton';
import { Card, Figure, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { formatMinuteLabel, getBuildUp, type Goal } from '@/stats';
import { findPlayer, getPlayerName } from '@/utils/players';
import { getTeam } from '@/utils/teams';

import { BuildUpPlayer } from './BuildUpPlayer';
import { ShotAlone } from './ShotAlone';

interface BuildUpCardProps {
  data: MatchData;
  goal: Goal;
  isPlaying: boolean;
  onPlay: () => void;
  onPause: () => void;
}

export function BuildUpCard({ data, goal, ...playback }: BuildUpCardProps): ReactElement {
  const { t } = useTranslation();
  const { match, analysis, playersById } = data;
  const { event, teamId, homeScore, awayScore } = goal;
  const buildUp = useMemo(() => getBuildUp(analysis, goal), [analysis, goal]);
  const colours = useMatchColours(match).getByTeamId(teamId);
  const team = getTeam(match, teamId);
  const minute = formatMinuteLabel(event);
  const name = getPlayerName(findPlayer(playersById, event.playerId));
  const details = describeBuildUp(buildUp);
  return (
    <Card testID="build-up">
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={t('buildUps.cardLabel', {
            minute,
            name,
            team: team.shortName,
            homeScore,
            awayScore,
            details,
          })}
          style={styles.summary}
        >
          <MinutePill label={minute} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="small" tone="secondaryText" numberOfLines={2}>
              {details}
            </Text>
          </View>
          <View style={styles.score}>
            <TeamBadge team={team} colours={colours} size={20} />
            <Figure size={22}>
              {homeScore}–{awayScore}
            </Figure>
          </View>
        </View>
        <ShareButton
          subject={{ kind: 'buildUp', matchId: match.id, goalEventId: event.id }}
          label={t('buildUps.share', { minute })}
        />
      </View>
      {buildUp.events.length === 0 ? (
        <ShotAlone buildUp={buildUp} />
      ) : (
        <BuildUpPlayer data={data} buildUp={buildUp} {...playback} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.ms, paddingVertical: 6 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
