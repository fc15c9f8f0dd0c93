import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { getInfluenceBreakdown, type Figures } from '@/stats';

import { Figure, Text } from '../ui';

const formatNumber = (value: number): string => String(value).replace('-', '−');

/** One row for each term of the influence score. The points sum to the score. */
export function InfluenceBreakdown({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const terms = getInfluenceBreakdown(figures);
  if (terms.length === 0) {
    return (
      <Text variant="caption" tone="secondaryText">
        {t('players.breakdown.empty')}
      </Text>
    );
  }

  const maxPoints = Math.max(...terms.map(({ points }) => Math.abs(points)));
  return (
    <View style={styles.rows}>
      {terms.map(({ key, count, weight, points }) => {
        const label = t(`players.breakdown.${key}`);
        const isNegative = points < 0;
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t('players.breakdown.rowLabel', { label, quantity: count, weight, points })}
            style={styles.row}
          >
            <Text variant="caption" style={styles.label}>
              {label}
            </Text>
            <Figure size={14} tone="secondaryText" style={styles.formula}>
              {count} × {formatNumber(weight)}
            </Figure>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  isNegative && styles.negativeBar,
                  { width: `${(100 * Math.abs(points)) / maxPoints}%` },
                ]}
              />
            </View>
            <Figure size={16} align="right" tone={isNegative ? 'danger' : 'text'} style={styles.points}>
              {isNegative ? formatNumber(points) : `+${points}`}
            </Figure>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexBasis: 140, flexShrink: 1 },
  formula: { minWidth: 42, flexShrink: 0 },
  track: { flexGrow: 1, minWidth: spacing.lg },
  bar: { height: 5, minWidth: 5, borderRadius: radii.full, backgroundColor: colours.primary },
  negativeBar: { backgroundColor: colours.danger },
  points: { minWidth: 38, flexShrink: 0 },
}));
