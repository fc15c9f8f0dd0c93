import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match, Team } from '@/api/generated';
import { spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsFollowed } from '@/hooks/useFollowing';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMatchColours } from '@/hooks/useMatchColours';
import { useMatchStatus } from '@/hooks/useMatchStatus';
import { formatTime } from '@/utils/dates';
import { formatMatchTitle, getTrailingSide, hasStarted, isInPlay } from '@/utils/matchStatus';

import { Figure, Icon, Text, Touchable } from '../ui';
import { MatchStatusLabel } from './MatchStatusLabel';
import { TeamBadge } from './TeamBadge';

const CENTRE_WIDTH = 76;

/** Home and away on either side of the score or kick-off time. Tapping opens the match. */
export const FixtureRow = memo(function FixtureRow({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const colours = useMatchColours(match);
  const status = useMatchStatus(match);
  const isFollowed = useIsFollowed(match.id);
  const isNarrow = useIsNarrow();
  const badgeSize = isNarrow ? 21 : 25;
  const isPostponed = match.status === 'postponed';
  const losingSide = match.status === 'finished' ? getTrailingSide(match) : undefined;
  return (
    <Touchable
      label={[formatMatchTitle(match), status.label, isFollowed && t('browse.followed')]
        .filter(Boolean)
        .join(', ')}
      pressEffect="highlight"
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      style={styles.row}
    >
      {isInPlay(match) && <View style={[styles.liveEdge, status.kind === 'frozen' && styles.frozenEdge]} />}
      <TeamName team={match.homeTeam} align="right" isDimmed={isPostponed || losingSide === 'home'} />
      <TeamBadge team={match.homeTeam} colours={colours.home} size={badgeSize} />
      <View style={[styles.centre, isNarrow && styles.narrowCentre]}>
        {hasStarted(match) ? (
          <Figure size={22} isBold numberOfLines={1}>
            {match.homeScore} – {match.awayScore}
          </Figure>
        ) : (
          <Figure
            size={20}
            tone={isPostponed ? 'secondaryText' : 'text'}
            style={isPostponed && styles.struck}
          >
            {formatTime(match.kickoffUtc)}
          </Figure>
        )}
        {match.status === 'scheduled' ? (
          isFollowed && <Icon name="notifications" size={12} tone="primary" />
        ) : (
          <MatchStatusLabel match={match} size={14} />
        )}
      </View>
      <TeamBadge team={match.awayTeam} colours={colours.away} size={badgeSize} />
      <TeamName team={match.awayTeam} align="left" isDimmed={isPostponed || losingSide === 'away'} />
    </Touchable>
  );
});

interface TeamNameProps {
  team: Team;
  align: 'left' | 'right';
  isDimmed: boolean;
}

function TeamName({ team, align, isDimmed }: TeamNameProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant={isDimmed ? 'caption' : 'captionStrong'}
      tone={isDimmed ? 'secondaryText' : 'text'}
      align={align}
      numberOfLines={team.shortName.includes(' ') ? 2 : 1}
      style={[styles.name, align === 'right' ? styles.homeName : styles.awayName]}
    >
      {team.shortName}
    </Text>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  homeName: { marginLeft: spacing.xs, marginRight: 6 },
  awayName: { marginLeft: 6, marginRight: spacing.xs },
  centre: { width: CENTRE_WIDTH, alignItems: 'center' },
  narrowCentre: { width: 'auto', minWidth: 60, maxWidth: CENTRE_WIDTH },
  struck: { textDecorationLine: 'line-through' },
  liveEdge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: colours.primary },
  frozenEdge: { backgroundColor: colours.secondaryText },
}));
