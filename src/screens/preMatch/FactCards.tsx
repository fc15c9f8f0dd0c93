import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FactCategory, Match, PreMatchFact } from '@/api/generated';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Card, Icon, SectionHeading, Text, type IconName } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';

const CATEGORY_ICONS: Record<FactCategory, IconName> = {
  goals: 'football',
  form: 'stats-chart',
  defence: 'shield-checkmark',
  head_to_head: 'swap-horizontal',
};

export function FactCards({ match, facts }: { match: Match; facts: PreMatchFact[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('preMatch.facts.title')} />
      <View style={styles.grid}>
        {facts.map((fact) => (
          <FactCard key={`${fact.teamId} ${fact.text}`} match={match} fact={fact} />
        ))}
      </View>
      {facts.length === 0 && (
        <Card isPadded>
          <Text variant="caption" tone="secondaryText">
            {t('preMatch.facts.none')}
          </Text>
        </Card>
      )}
    </>
  );
}

function FactCard({ match, fact }: { match: Match; fact: PreMatchFact }): ReactElement {
  const { t } = useTranslation();
  const colours = useMatchColours(match);
  const bothTeams = [match.homeTeam, match.awayTeam];
  const subjectTeam = bothTeams.find((team) => team.id === fact.teamId);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        {(subjectTeam ? [subjectTeam] : bothTeams).map((team) => (
          <TeamBadge key={team.id} team={team} colours={colours.getByTeamId(team.id)} size={23} />
        ))}
        <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
          {subjectTeam?.shortName ?? t('preMatch.facts.bothTeams')}
        </Text>
      </View>
      <View style={[styles.row, styles.category]}>
        <Icon name={CATEGORY_ICONS[fact.category]} size={13} tone="primary" />
        <Text variant="overline" tone="primary" style={styles.label}>
          {t(`preMatch.facts.categories.${fact.category}`)}
        </Text>
      </View>
      <Text variant="bodyMedium">{fact.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  category: { marginTop: spacing.sm },
  label: { flex: 1 },
});
