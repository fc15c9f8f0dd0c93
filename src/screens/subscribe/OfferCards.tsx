import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Figure, Icon, Skeleton, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { getBillingFailure } from '@/hooks/useSubscription';
import type { Offer, PaidTier, Tier } from '@/services/billing';

interface OfferCardsProps {
  query: UseQueryResult<Offer[]>;
  currentTier: Tier;
  selectedTier: PaidTier;
  onSelect: (tier: PaidTier) => void;
}

export function OfferCards({ query, currentTier, selectedTier, onSelect }: OfferCardsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (query.isPending) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={92} radius={radii.lg} />
      </Skeleton>
    );
  }
  if (!query.data) {
    const isUnavailable = getBillingFailure(query.error) === 'unavailable';
    return (
      <Card isPadded style={styles.notice}>
        <Icon name="storefront-outline" tone="secondaryText" />
        <Text variant="caption" style={styles.fill}>
          {t(isUnavailable ? 'subscribe.purchaseFailures.unavailable' : 'subscribe.offersFailed')}
        </Text>
        {!isUnavailable && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        )}
      </Card>
    );
  }
  return (
    <View role="radiogroup" style={styles.offers}>
      {query.data.map(({ tier, price }) => {
        const isSelected = tier === selectedTier;
        const name = t(`subscribe.tiers.${tier}`);
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isSelected}
            label={t('subscribe.offerLabel', { tier: name, price })}
            onPress={() => onSelect(tier)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <View style={styles.line}>
              <Text variant="bodyStrong" style={styles.fill}>
                {name}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'primary' : 'secondaryText'}
              />
            </View>
            <View style={styles.price}>
              <Figure size={26} isBold>
                {price}
              </Figure>
              <Text variant="caption" tone="tintedText">
                {t('subscribe.perYear')}
              </Text>
            </View>
            <Text variant="small" tone="tintedText">
              {t(tier === currentTier ? 'subscribe.currentPlan' : `subscribe.offerNotes.${tier}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  skeleton: { padding: 0 },
  notice: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  offers: { flexDirection: 'row', gap: spacing.sm },
  offer: {
    flex: 1,
    paddingHorizontal: spacing.ms,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
  line: { flexDirection: 'row', alignItems: 'center' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
