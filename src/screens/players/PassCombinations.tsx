import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { Card, Figure, Icon, SectionHeading, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { PassCombination } from '@/stats';
import { getShortName } from '@/utils/names';
import type { TeamColours } from '@/utils/teamColours';

const MAX_ROW_COUNT = 5;
const DISC_SIZE = 28;

interface PassCombinationsProps {
  combinations: readonly PassCombination[];
  colours: TeamColours;
  onPress: (passPair: [string, string]) => void;
}

/** The pairs who exchanged most passes. */
export function PassCombinations({
  combinations,
  colours,
  onPress,
}: PassCombinationsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (combinations.length === 0) return null;
  const teamPlayers = new Set(combinations.flatMap(({ players }) => players));
  return (
    <>
      <SectionHeading
        title={t('players.network.combinations')}
        detail={t('players.network.completedPasses')}
      />
      <Card isDivided style={styles.card}>
        {combinations
          .slice(0, MAX_ROW_COUNT)
          .map(({ players: [first, second], passCount, firstToSecondCount }) => {
            const names = {
              first: getShortName(first, teamPlayers),
              second: getShortName(second, teamPlayers),
            };
            return (
              <Touchable
                key={`${first.id}-${second.id}`}
                label={t('players.network.pair', {
                  first: first.name,
                  second: second.name,
                  count: passCount,
                })}
                accessibilityHint={t('players.network.openHint')}
                pressEffect="highlight"
                onPress={() => onPress([first.id, second.id])}
                style={styles.row}
              >
                <View style={styles.discs}>
                  <PlayerDisc shirtNumber={first.shirtNumber} colours={colours} size={DISC_SIZE} />
                  <View style={styles.link} />
                  <PlayerDisc shirtNumber={second.shirtNumber} colours={colours} size={DISC_SIZE} />
                </View>
                <View style={styles.labels}>
                  <Text variant="bodyStrong" numberOfLines={2}>
                    {t('players.network.pairTitle', names)}
                  </Text>
                  <Text variant="small" tone="secondaryText" numberOfLines={1}>
                    {t('players.network.directions', {
                      second: names.second,
                      firstCount: firstToSecondCount,
                      secondCount: passCount - firstToSecondCount,
                    })}
                  </Text>
                </View>
                <Figure size={20}>{passCount}</Figure>
                <View style={styles.chevron}>
                  <Icon name="chevron-forward" size={16} tone="secondaryText" />
                </View>
              </Touchable>
            );
          })}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  card: { marginBottom: spacing.sm },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
  },
  discs: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  link: { width: 7, height: 3, borderRadius: radii.full, backgroundColor: colours.primary },
  labels: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
}));
