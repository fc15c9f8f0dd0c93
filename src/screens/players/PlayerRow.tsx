import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Player } from '@/api/generated';
import { describeHighlights } from '@/components/match/describeHighlights';
import { PlayerDisc } from '@/components/match/PlayerDisc';
import { Figure, Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Figures, LineupEntry } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';
import type { TeamColours } from '@/utils/teamColours';

import { describeIncidents, Incidents } from './Incidents';

interface PlayerRowProps {
  player: Player;
  figures: Figures;
  colours: TeamColours;
  /** The highest influence of both teams. Null hides the score. */
  topScore: number | null;
  /** Adds cards and substitutions. */
  entry?: LineupEntry;
  /** Adds the player's rank, and a bar against `topScore`. */
  ranking?: { rank: number; teamName: string };
  onPress?: (playerId: string) => void;
}

export function PlayerRow({
  player,
  figures,
  colours,
  topScore,
  entry,
  ranking,
  onPress,
}: PlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { influenceScore } = figures;
  const highlights = describeHighlights(figures);
  const scoreText = figures.actionCount > 0 ? formatInfluence(influenceScore) : '–';
  const isTop = influenceScore > 0 && influenceScore === topScore;
  const label = [
    player.name,
    ranking?.teamName,
    t(`players.position.${player.position}`),
    ...highlights,
    ...(entry ? describeIncidents(entry) : []),
    topScore !== null && figures.actionCount > 0 && t('players.influence.label', { score: scoreText }),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {ranking && (
        <Figure size={15} tone="secondaryText" align="center" style={styles.rank}>
          {ranking.rank}
        </Figure>
      )}
      <PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={32} />
      <View style={styles.labels}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {player.name}
          </Text>
          {entry && <Incidents entry={entry} />}
        </View>
        <Text variant="small" tone="secondaryText" numberOfLines={1}>
          {joinDetails([t(`players.positionShort.${player.position}`), ...highlights])}
        </Text>
      </View>
      {ranking && topScore !== null && topScore > 0 && !isNarrow && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * Math.max(influenceScore, 0)) / topScore}%` },
              !isTop && { backgroundColor: colours.tint },
            ]}
          />
        </View>
      )}
      {topScore !== null && (
        <View style={[styles.score, isTop && styles.topScore]}>
          <Figure size={17} tone={isTop ? 'onPrimary' : 'text'}>
            {scoreText}
          </Figure>
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} pressEffect="highlight" onPress={() => onPress(player.id)} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} tone="secondaryText" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 14, marginRight: -2 },
  labels: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  track: { width: 44, height: 4, borderRadius: radii.full, backgroundColor: colours.muted },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colours.primary },
  score: {
    minWidth: 42,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colours.muted,
  },
  topScore: { backgroundColor: colours.primary },
  chevron: { marginHorizontal: -spacing.xs },
}));
