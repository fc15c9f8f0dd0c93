import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Match, Team } from '@/api/generated';
import { MatchStatusLabel } from '@/components/match/MatchStatusLabel';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Card, Figure, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';
import { useMatchColours } from '@/hooks/useMatchColours';
import { useMatchStatus } from '@/hooks/useMatchStatus';
import { getPeriodEndMinute } from '@/stats';
import { formatMatchTitle, getTrailingSide } from '@/utils/matchStatus';
import { getBackdropColour, type TeamColours } from '@/utils/teamColours';

/** The share of the match that has been played, from 0 to 1. */
function getProgress({ status, minute, period }: Match): number {
  if (status === 'halftime') return 0.5;
  const lastMinute = getPeriodEndMinute((period ?? 1) > 2 ? 4 : 2);
  return Math.min((minute ?? 0) / lastMinute, 1);
}

export function LiveCard({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const colours = useMatchColours(match);
  const status = useMatchStatus(match);
  const trailingSide = getTrailingSide(match);
  return (
    <Touchable
      label={`${formatMatchTitle(match)}, ${status.label}, ${match.competition.name}`}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      style={styles.target}
    >
      <Card>
        <LinearGradient
          colors={[getBackdropColour(colours.home.fill, theme), theme.colours.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.55, y: 0.7 }}
          style={styles.content}
        >
          <View style={styles.row}>
            <Text variant="small" tone="tintedText" numberOfLines={1} style={styles.name}>
              {match.competition.name}
            </Text>
            <MatchStatusLabel match={match} />
          </View>
          <TeamLine
            team={match.homeTeam}
            colours={colours.home}
            score={match.homeScore}
            isTrailing={trailingSide === 'home'}
          />
          <TeamLine
            team={match.awayTeam}
            colours={colours.away}
            score={match.awayScore}
            isTrailing={trailingSide === 'away'}
          />
          <View style={styles.track}>
            <View
              style={[
                styles.progress,
                status.kind === 'frozen' && styles.frozen,
                { flex: getProgress(match) },
              ]}
            />
          </View>
        </LinearGradient>
      </Card>
    </Touchable>
  );
}

interface TeamLineProps {
  team: Team;
  colours: TeamColours;
  score: number;
  isTrailing: boolean;
}

function TeamLine({ team, colours, score, isTrailing }: TeamLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TeamBadge team={team} colours={colours} size={23} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {team.shortName}
      </Text>
      <Figure size={26} isBold tone={isTrailing ? 'secondaryText' : 'text'}>
        {score}
      </Figure>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  target: { width: 176, marginRight: spacing.sm },
  content: { gap: spacing.xs, padding: spacing.ms },
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 7 },
  name: { flex: 1 },
  track: {
    height: 3,
    flexDirection: 'row',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colours.muted,
  },
  progress: { borderRadius: radii.full, backgroundColor: colours.primary },
  frozen: { backgroundColor: colours.secondaryText },
}));
