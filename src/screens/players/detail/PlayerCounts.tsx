import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Figure, Text } from '@/components/ui';
import type { Figures } from '@/stats';
import { formatExpectedGoals } from '@/utils/formatStat';

/** A longer ratio needs smaller figures on a small phone. */
const MAX_TWO_DIGIT_COUNT = 99;

/** A value, or a pair of how many succeeded and how many there were. */
type CountValue = number | string | readonly [number, number];

function listCountRows(figures: Figures) {
  return [
    [
      ['goals', figures.goalCount],
      ['assists', figures.assistCount],
      ['onTarget', [figures.shotOnTargetCount, figures.shotCount]],
      ['expectedGoals', formatExpectedGoals(figures.expectedGoals)],
    ],
    [
      ['passes', [figures.completedPassCount, figures.passCount]],
      ['chances', figures.chanceCreatedCount],
      ['crosses', [figures.completedCrossCount, figures.crossCount]],
      ['takeOns', [figures.completedTakeOnCount, figures.takeOnCount]],
    ],
    [
      ['tackles', [figures.successfulTackleCount, figures.tackleCount]],
      ['interceptions', figures.interceptionCount],
      ['clearances', figures.clearanceCount],
      ['fouls', figures.foulCount],
    ],
  ] as const;
}

/** A player's counts for every event type: finishing, passing, then defending. */
export function PlayerCounts({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isDivided>
      {listCountRows(figures).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(([key, value]) => (
            <Count
              key={key}
              label={
                key === 'passes' && figures.passAccuracy !== null
                  ? t('players.counts.passesWithAccuracy', { accuracy: figures.passAccuracy })
                  : t(`players.counts.${key}`)
              }
              value={value}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Count({ label, value }: { label: string; value: CountValue }): ReactElement {
  const { t } = useTranslation();
  const [part, total] = typeof value === 'object' ? value : [value, 0];
  const isRatio = total > 0;
  const spokenValue = isRatio ? t('players.counts.ratio', { part, total }) : part;
  return (
    <View
      accessible
      role="group"
      aria-label={t('players.counts.label', { label, value: spokenValue })}
      style={styles.count}
    >
      <Figure
        size={total > MAX_TWO_DIGIT_COUNT ? 19 : 22}
        numberOfLines={1}
        tone={isRatio || Number(part) > 0 ? 'text' : 'secondaryText'}
      >
        {isRatio ? `${part}/${total}` : part}
      </Figure>
      <Text variant="small" tone="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 6 },
  count: { flex: 1, alignItems: 'center' },
});
