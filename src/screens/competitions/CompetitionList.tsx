import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Competition, Match } from '@/api/generated';
import { Card, Columns, Figure, Icon, SectionHeading, Tag, Text, Touchable } from '@/components/ui';
import { accentColours, radii, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { MatchesStackParamList } from '@/navigation/types';
import { abbreviateName } from '@/utils/names';
import { applyOpacity, getTeamColours } from '@/utils/teamColours';

/** Values of `Competition.country` that name no single country. */
const INTERNATIONAL_REGIONS =
  /^(international|world|europe|africa|asia|oceania|(north|south|central) america)$/i;

function isInternational({ country }: Competition): boolean {
  return INTERNATIONAL_REGIONS.test(country);
}

interface CompetitionListProps {
  competitions: Competition[];
  liveMatches: Match[];
}

export function CompetitionList({ competitions, liveMatches }: CompetitionListProps): ReactElement {
  const { t } = useTranslation();
  const renderGroup = (title: string, members: Competition[]): ReactElement | false =>
    members.length > 0 && (
      <>
        <SectionHeading title={title} />
        <Card isDivided>
          {members.map((competition) => (
            <CompetitionRow
              key={competition.id}
              competition={competition}
              index={competitions.indexOf(competition)}
              liveCount={liveMatches.filter((match) => match.competitionId === competition.id).length}
            />
          ))}
        </Card>
      </>
    );
  const leagues = renderGroup(
    t('browse.leagues'),
    competitions.filter((competition) => !isInternational(competition)),
  );
  const internationals = renderGroup(t('browse.international'), competitions.filter(isInternational));
  return leagues && internationals ? (
    <Columns left={leagues} right={internationals} />
  ) : (
    <>{leagues || internationals}</>
  );
}

interface CompetitionRowProps {
  competition: Competition;
  index: number;
  liveCount: number;
}

function CompetitionRow({ competition, index, liveCount }: CompetitionRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation<NavigationProp<MatchesStackParamList>>();
  const isOffline = useIsOffline();
  const accent = accentColours[index % accentColours.length] ?? theme.colours.primary;
  const { tint } = getTeamColours(accent, theme);
  const liveLabel = liveCount > 0 && t('browse.liveCount', { count: liveCount });
  const details = [
    competition.country,
    competition.seasonLabel,
    competition.coverageLevel === 'basic' && t('browse.scoresOnly'),
  ].filter(Boolean);
  return (
    <Touchable
      label={[competition.name, ...details, liveLabel].filter(Boolean).join(', ')}
      pressEffect="highlight"
      onPress={() => navigation.navigate('Fixtures', { competitionId: competition.id })}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: applyOpacity(accent, 0.16) }]}>
        {isInternational(competition) ? (
          <Icon name="trophy" size={18} colour={tint} />
        ) : (
          <Figure size={15} isBold colour={tint} allowFontScaling={false}>
            {abbreviateName(competition.country)}
          </Figure>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {competition.name}
        </Text>
        <Text variant="caption" tone="secondaryText" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      {liveLabel && <Tag label={liveLabel} kind={isOffline ? 'neutral' : 'primary'} />}
      <Icon name="chevron-forward" size={17} tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.ms,
    paddingVertical: 11,
  },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  labels: { flex: 1 },
});
