import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatRow } from '@/components/match/StatRow';
import { Card } from '@/components/ui';
import type { MinuteRange } from '@/stats';

import { getSubjectStats, type ComparisonStat } from './comparisonStats';
import type { Subjects } from './useSubjects';

interface StatsCardProps {
  subjects: Subjects;
  stats: ComparisonStat[];
  range: MinuteRange;
}

export const StatsCard = memo(function StatsCard({
  subjects: { left, right },
  stats,
  range,
}: StatsCardProps): ReactElement {
  const { t } = useTranslation();
  const leftValues = getSubjectStats(left, range);
  const rightValues = getSubjectStats(right, range);
  return (
    <Card isPadded style={styles.card}>
      {stats.map((stat) => (
        <StatRow
          key={stat}
          name={stat}
          label={t(`timeline.stats.${stat}`)}
          left={leftValues[stat]}
          right={rightValues[stat]}
          leftColours={left.colours}
          rightColours={right.colours}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 9, paddingBottom: 14 } });
