import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { Figure, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { LineupEntry } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';
import type { TeamColours } from '@/utils/teamColours';

import { describeIncidents, Incidents } from '../Incidents';

interface PlayerHeaderProps {
  entry: LineupEntry;
  teamName: string;
  colours: TeamColours;
  /** Null hides the score. */
  influenceScore: number | null;
}

export function PlayerHeader({ entry, teamName, colours, influenceScore }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { player } = entry;
  const details = [teamName, t(`players.position.${player.position}`)];
  return (
    <View style={styles.row}>
      <PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={52} />
      <View style={styles.labels}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {player.name}
        </Text>
        <View
          accessible
          role="group"
          aria-label={[...details, ...describeIncidents(entry)].join(', ')}
          style={styles.details}
        >
          <Text variant="caption" tone="tintedText" numberOfLines={1} style={styles.team}>
            {joinDetails(details)}
          </Text>
          <Incidents entry={entry} />
        </View>
      </View>
      {influenceScore !== null && (
        <View
          accessible
          role="group"
          aria-label={t('players.influence.label', { score: formatInfluence(influenceScore) })}
          style={styles.score}
        >
          <Figure size={34} isBold tone={influenceScore > 0 ? 'primary' : 'text'}>
            {formatInfluence(influenceScore)}
          </Figure>
          <Text variant="overline" tone="tintedText" maxFontSizeMultiplier={1.1} style={styles.scoreTitle}>
            {t('players.influence.title')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingHorizontal: spacing.md },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  team: { flexShrink: 1 },
  score: { alignItems: 'flex-end' },
  scoreTitle: { marginTop: -2 },
});
