import { StackActions, useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HeadToHead, Match } from '@/api/generated';
import { Card, CardHeading, Figure, Icon, ListRow, Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useMatchColours } from '@/hooks/useMatchColours';
import { formatMatchTitle } from '@/utils/matchStatus';

export function HeadToHeadCard({
  match,
  headToHead,
}: {
  match: Match;
  headToHead: HeadToHead;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(useIsWide());
  const meetingCount = headToHead.homeWinCount + headToHead.drawCount + headToHead.awayWinCount;
  if (meetingCount === 0) {
    return (
      <Card isPadded>
        <CardHeading title={t('preMatch.headToHead.title')} />
        <Text variant="caption" tone="secondaryText">
          {t('preMatch.headToHead.none')}
        </Text>
      </Card>
    );
  }
  return (
    <Card isDivided>
      <View style={styles.summary}>
        <CardHeading
          title={t('preMatch.headToHead.title')}
          detail={t('preMatch.headToHead.meetings', { count: meetingCount })}
        />
        <Tally match={match} headToHead={headToHead} />
      </View>
      <ListRow
        title={t(isExpanded ? 'preMatch.headToHead.hideResults' : 'preMatch.headToHead.showResults')}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} tone="secondaryText" />}
      />
      {isExpanded &&
        headToHead.meetings.map((meeting) => (
          <ListRow
            key={meeting.id}
            title={formatMatchTitle(meeting)}
            subtitle={`${format(meeting.kickoffUtc, 'd MMM yyyy')} · ${meeting.competition.name}`}
            onPress={() => navigation.dispatch(StackActions.push('Match', { matchId: meeting.id }))}
          />
        ))}
    </Card>
  );
}

function Tally({ match, headToHead }: { match: Match; headToHead: HeadToHead }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const colours = useMatchColours(match);
  const { homeWinCount, drawCount, awayWinCount } = headToHead;
  const columns = [
    {
      align: 'left',
      count: homeWinCount,
      colour: colours.home.fill,
      label: t('preMatch.headToHead.wins', { count: homeWinCount, team: match.homeTeam.shortName }),
    },
    {
      align: 'center',
      count: drawCount,
      colour: theme.colours.neutral,
      label: t('preMatch.headToHead.draws', { count: drawCount }),
    },
    {
      align: 'right',
      count: awayWinCount,
      colour: colours.away.fill,
      label: t('preMatch.headToHead.wins', { count: awayWinCount, team: match.awayTeam.shortName }),
    },
  ] as const;
  return (
    <>
      <View style={styles.row}>
        {columns.map(({ align, count, label }) => (
          <View key={align} accessible style={align !== 'center' && styles.side}>
            <Figure size={30} isBold align={align}>
              {count}
            </Figure>
            <Text variant="small" tone="secondaryText" align={align} numberOfLines={2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {columns.map(
          ({ align, count, colour }) =>
            count > 0 && <View key={align} style={[styles.bar, { flex: count, backgroundColor: colour }]} />,
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.ms },
  row: { flexDirection: 'row', gap: 3 },
  side: { flex: 1 },
  bar: { height: 8, borderRadius: radii.full },
});
