import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { PaidFeature } from '@/hooks/useAccess';
import type { PaidTier, Tier } from '@/services/billing';

const TIERS: Tier[] = ['free', 'full', 'patron'];
const COLUMN_WIDTH = 52;

const ROWS = [
  { key: 'scores', lowestTier: 'free', features: [] },
  { key: 'shots', lowestTier: 'free', features: [] },
  { key: 'chalkboards', lowestTier: 'full', features: ['chalkboards', 'passNetwork'] },
  { key: 'compare', lowestTier: 'full', features: ['compare', 'influence', 'playerAnalysis'] },
  { key: 'buildUps', lowestTier: 'full', features: ['buildUps'] },
  { key: 'secondScreen', lowestTier: 'full', features: ['secondScreen'] },
  { key: 'share', lowestTier: 'full', features: ['share'] },
  { key: 'badge', lowestTier: 'patron', features: [] },
] as const satisfies { key: string; lowestTier: Tier; features: PaidFeature[] }[];

interface FeatureTableProps {
  selectedTier: PaidTier;
  /** The locked feature that the user tapped, whose row is emphasised. */
  requestedFeature?: PaidFeature;
}

export function FeatureTable({ selectedTier, requestedFeature }: FeatureTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.table}>
      <View style={[styles.highlight, selectedTier === 'full' && styles.middleColumn]} />
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {TIERS.map((tier) => (
          <Text
            key={tier}
            variant="smallStrong"
            tone={tier === selectedTier ? 'primary' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {t(`subscribe.tiers.${tier}`)}
          </Text>
        ))}
      </View>
      {ROWS.map(({ key, lowestTier, features }) => {
        const includedTiers = TIERS.slice(TIERS.indexOf(lowestTier));
        const isRequested = features.some((feature) => feature === requestedFeature);
        const label = t(`subscribe.features.${key}`);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${includedTiers.map((tier) => t(`subscribe.tiers.${tier}`)).join(', ')}`}
            style={styles.row}
          >
            <Text
              variant={isRequested ? 'captionStrong' : 'caption'}
              tone={isRequested ? 'primary' : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
            {TIERS.map((tier) => (
              <View key={tier} style={styles.cell}>
                <Mark
                  isIncluded={includedTiers.includes(tier)}
                  isSelected={tier === selectedTier}
                  isBadge={key === 'badge'}
                />
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

function Mark({
  isIncluded,
  isSelected,
  isBadge,
}: Record<'isIncluded' | 'isSelected' | 'isBadge', boolean>): ReactElement {
  if (!isIncluded) return <Icon name="remove" size={14} tone="secondaryText" />;
  if (isBadge) return <Icon name="ribbon" size={18} tone="warning" />;
  return isSelected ? (
    <Icon name="checkmark-circle" size={18} tone="primary" />
  ) : (
    <Icon name="checkmark" size={18} />
  );
}

const useStyles = createStyles(({ colours }) => ({
  table: { paddingLeft: 14, paddingRight: spacing.xs },
  highlight: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    right: spacing.xs,
    width: COLUMN_WIDTH,
    borderRadius: radii.md,
    backgroundColor: colours.primarySoft,
  },
  middleColumn: { right: spacing.xs + COLUMN_WIDTH },
  row: {
    minHeight: 37,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  headerRow: { minHeight: 46, justifyContent: 'flex-end', borderTopWidth: 0 },
  label: { flex: 1, paddingVertical: spacing.xs },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
}));
