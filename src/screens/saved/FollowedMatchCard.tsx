import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { FixtureRow } from '@/components/match/FixtureRow';
import { Card, Divider, IconButton, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';
import { useFollowActions, type FollowedMatch } from '@/hooks/useFollowing';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/utils/dates';
import { formatMatchTitle } from '@/utils/matchStatus';

import { AlertSwitches } from './AlertSwitches';

interface FollowedMatchCardProps {
  followedMatch: FollowedMatch;
  /** Undefined when the server no longer lists the match, or it is not stored for offline use. */
  match: Match | undefined;
}

export function FollowedMatchCard({ followedMatch, match }: FollowedMatchCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const { unfollowMatch, saveFollowedMatch } = useFollowActions();
  const title = match ? formatMatchTitle(match) : t('saved.matches.unavailable.title');
  const day = match && formatDay(match.kickoffUtc, now);

  async function unfollowWithUndo(): Promise<void> {
    if (!(await unfollowMatch(followedMatch.matchId))) return;
    const action = { label: t('saved.matches.undo'), onPress: () => void saveFollowedMatch(followedMatch) };
    showToast({ message: t('saved.matches.unfollowed'), action });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="captionMedium" numberOfLines={1} style={styles.competition}>
          {match?.competition.name ?? title}
        </Text>
        <Text variant="caption" tone="secondaryText" numberOfLines={1} style={styles.day}>
          {day}
        </Text>
        <IconButton
          icon="close"
          size={18}
          tone="secondaryText"
          label={t('saved.matches.unfollow', { fixture: title })}
          onPress={() => void unfollowWithUndo()}
        />
      </View>
      <Divider />
      {match ? (
        <FixtureRow match={match} />
      ) : (
        <Text tone="secondaryText" style={styles.unavailable}>
          {t(isOffline ? 'saved.matches.unavailable.offline' : 'saved.matches.unavailable.removed')}
        </Text>
      )}
      {match && match.status !== 'finished' && <AlertSwitches followedMatch={followedMatch} match={match} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  competition: { flexShrink: 1 },
  day: { flexGrow: 1, flexShrink: 0, marginLeft: spacing.sm },
  unavailable: { padding: spacing.md },
});
