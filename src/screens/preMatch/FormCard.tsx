import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormResult, Match, Team } from '@/api/generated';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Card, CardHeading, Figure, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { TeamColours } from '@/utils/teamColours';

const RESULT_TONES = {
  win: { background: 'primary', content: 'onPrimary' },
  draw: { background: 'neutral', content: 'text' },
  loss: { background: 'danger', content: 'onDanger' },
} as const;

interface FormCardProps {
  match: Match;
  homeForm: FormResult[];
  awayForm: FormResult[];
}

export function FormCard({ match, homeForm, awayForm }: FormCardProps): ReactElement {
  const { t } = useTranslation();
  const colours = useMatchColours(match);
  return (
    <Card isPadded>
      <CardHeading title={t('preMatch.form.title')} detail={t('preMatch.form.order')} />
      <FormRow team={match.homeTeam} colours={colours.home} results={homeForm} />
      <FormRow team={match.awayTeam} colours={colours.away} results={awayForm} />
    </Card>
  );
}

function FormRow({
  team,
  colours,
  results,
}: {
  team: Team;
  colours: TeamColours;
  results: FormResult[];
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View role="group" aria-label={t('preMatch.form.team', { team: team.shortName })} style={styles.row}>
      <View style={[styles.team, isNarrow && results.length > 0 && styles.ownLine]}>
        <TeamBadge team={team} colours={colours} size={23} />
        <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
          {team.shortName}
        </Text>
      </View>
      {results.map((result) => (
        <ResultTile key={result.matchId} result={result} isNarrow={isNarrow} />
      ))}
      {results.length === 0 && (
        <Text variant="caption" tone="secondaryText" style={styles.noResults}>
          {t('preMatch.form.none')}
        </Text>
      )}
    </View>
  );
}

function ResultTile({ result, isNarrow }: { result: FormResult; isNarrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const { background, content } = RESULT_TONES[result.result];
  const score = `${result.goalsFor}–${result.goalsAgainst}`;
  return (
    <Touchable
      label={t(`preMatch.form.${result.result}.label`, { score, opponent: result.opponent.shortName })}
      hitSlop={{ left: 3, right: 3 }}
      onPress={() => navigation.dispatch(StackActions.push('Match', { matchId: result.matchId }))}
      style={[styles.result, isNarrow && styles.wideResult]}
    >
      <View style={[styles.tile, { backgroundColor: colours[background] }]}>
        <Text variant="captionStrong" tone={content} maxFontSizeMultiplier={1.3}>
          {t(`preMatch.form.${result.result}.letter`)}
        </Text>
      </View>
      <Figure size={13} align="center" tone="secondaryText">
        {score}
      </Figure>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ownLine: { flexBasis: '100%' },
  name: { flex: 1 },
  noResults: { alignSelf: 'center' },
  result: { width: 29, gap: 2 },
  wideResult: { width: '18%' },
  tile: { height: 27, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
