import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { MatchBanner } from '@/components/match/MatchBanner';
import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { Figure, Icon, ScreenHeader, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

import { formatCountdown } from './countdown';

export function PreMatchHeader({ match }: { match: Match }): ReactElement {
  const colours = useMatchColours(match);
  const now = useNow();
  return (
    <View style={styles.header}>
      <TeamBackdrop leftColour={colours.home.fill} rightColour={colours.away.fill} />
      <ScreenHeader title={match.competition.name} />
      <MatchBanner match={match} badgeSize={50}>
        <Figure size={48} isBold>
          {formatTime(match.kickoffUtc)}
        </Figure>
        <Text variant="caption" tone="tintedText">
          {formatDay(match.kickoffUtc, now)}
        </Text>
      </MatchBanner>
      <View style={styles.venue}>
        <Icon name={match.venue ? 'location-outline' : 'time-outline'} size={15} tone="tintedText" />
        <Text variant="caption" tone="tintedText" numberOfLines={2} style={styles.venueText}>
          {joinDetails([match.venue, formatCountdown(match.kickoffUtc, now)])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.ms, paddingBottom: spacing.sm },
  venue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  venueText: { flexShrink: 1 },
});
