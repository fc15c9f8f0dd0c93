import { format } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { spacing } from '@/config/theme';

/** The competition, kick-off time and venue. */
export const MatchInfo = memo(function MatchInfo({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const kickoff = format(match.kickoffUtc, 'EEE d MMMM yyyy, HH:mm');
  return (
    <Card isPadded>
      <InfoLine icon="trophy-outline" text={`${match.competition.name} · ${match.competition.seasonLabel}`} />
      <InfoLine
        icon="calendar-outline"
        text={match.status === 'postponed' ? t('hub.postponed.wasDue', { kickoff }) : kickoff}
      />
      {match.venue !== '' && <InfoLine icon="location-outline" text={match.venue} />}
    </Card>
  );
});

function InfoLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} tone="secondaryText" />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
