import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TeamBadge } from '@/components/match/TeamBadge';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { formatMinuteLabel } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';
import { formatMatchTitle } from '@/utils/matchStatus';
import { findPlayer, getPlayerName } from '@/utils/players';
import { getBackdropColour } from '@/utils/teamColours';
import { getTeam } from '@/utils/teams';

import { useLayout } from './layout';
import { ScaledFigure, ScaledText } from './ScaledText';

export function GoalOverlay({ data, teamId }: { data: MatchData; teamId: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { scale } = useLayout();
  const { match, analysis, playersById } = data;
  const colours = useMatchColours(match).getByTeamId(teamId);
  const isHome = teamId === match.homeTeamId;
  // The score can arrive without its event, and an earlier scorer must not take the credit.
  const goal = analysis.goals.filter((candidate) => candidate.teamId === teamId)[
    (isHome ? match.homeScore : match.awayScore) - 1
  ];
  const scorer = goal && findPlayer(playersById, goal.event.playerId);
  useAnnouncement(joinDetails([t('secondScreen.goal'), formatMatchTitle(match)]));
  return (
    <Animated.View role="alert" entering={FadeIn} style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[getBackdropColour(colours.fill, theme), theme.colours.background]}
        style={[styles.content, { padding: 32 * scale }]}
      >
        <TeamBadge team={getTeam(match, teamId)} colours={colours} size={130 * scale} />
        <ScaledFigure size={260} colour={colours.tint}>
          {t('secondScreen.goal')}
        </ScaledFigure>
        {goal && (
          <ScaledText size={48} variant="heading">
            {joinDetails([
              scorer && getPlayerName(scorer),
              formatMinuteLabel(goal.event),
              goal.event.isOwnGoal && t('secondScreen.ownGoal'),
            ])}
          </ScaledText>
        )}
        <ScaledText size={34} tone="tintedText">
          {formatMatchTitle(match)}
        </ScaledText>
      </LinearGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
