import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Logo, Screen, ScreenFooter, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';
import { takePendingAction } from '@/hooks/useAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { getBillingFailure, useEntitlement, useOffers, usePurchase } from '@/hooks/useSubscription';
import type { RootScreenProps } from '@/navigation/types';
import type { PaidTier } from '@/services/billing';

import { FeatureTable } from './FeatureTable';
import { GrassBackdrop } from './GrassBackdrop';
import { OfferCards } from './OfferCards';

export function SubscribeScreen({ navigation, route }: RootScreenProps<'Subscribe'>): ReactElement {
  const { t } = useTranslation();
  const { tier: currentTier } = useEntitlement();
  const [selectedTier, setSelectedTier] = useState<PaidTier>(currentTier === 'free' ? 'full' : 'patron');
  const offersQuery = useOffers();
  const purchase = usePurchase();

  // Closing without a purchase abandons the action that led here.
  useEffect(() => () => void takePendingAction(), []);

  const openUnlockedFeature = (): void => {
    const action = takePendingAction();
    navigation.goBack();
    action?.();
  };
  const { restorePurchases, isRestoring } = useRestorePurchases(openUnlockedFeature);

  const buySelectedTier = (): void =>
    purchase.mutate(selectedTier, {
      onSuccess: () => {
        showToast({ kind: 'success', message: t(`subscribe.thanks.${selectedTier}`) });
        openUnlockedFeature();
      },
    });

  const isCovered = currentTier === selectedTier || currentTier === 'patron';
  const failure = purchase.error && getBillingFailure(purchase.error);
  const failureMessage = failure && t(`subscribe.purchaseFailures.${failure}`);
  useAnnouncement(failureMessage);
  const buyLabel = isCovered
    ? t('subscribe.owned', { tier: t(`subscribe.tiers.${currentTier}`) })
    : t('subscribe.buy', { tier: t(`subscribe.tiers.${selectedTier}`) });

  return (
    <Screen>
      <GrassBackdrop />
      <ScreenHeader isModal>
        <Logo size={24} />
      </ScreenHeader>
      <ScreenScrollView isNarrow>
        <Text role="heading" variant="display" align="center">
          {t('subscribe.title')}
        </Text>
        <Text variant="caption" tone="tintedText" align="center" style={styles.appeal}>
          {t('subscribe.appeal')}
        </Text>
        <FeatureTable selectedTier={selectedTier} requestedFeature={route.params?.feature} />
        <Button
          variant="plain"
          label={t('subscribe.restore')}
          isBusy={isRestoring}
          isDisabled={purchase.isPending}
          onPress={restorePurchases}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <View style={styles.actions}>
          <OfferCards
            query={offersQuery}
            currentTier={currentTier}
            selectedTier={selectedTier}
            onSelect={setSelectedTier}
          />
          {failure && (
            <Text
              role="alert"
              variant="captionMedium"
              tone={failure === 'cancelled' ? 'tintedText' : 'danger'}
              align="center"
            >
              {failureMessage}
            </Text>
          )}
          <Button
            label={purchase.isPending ? t('subscribe.buying') : buyLabel}
            isBusy={purchase.isPending}
            isDisabled={
              isCovered || isRestoring || !offersQuery.data?.some(({ tier }) => tier === selectedTier)
            }
            onPress={buySelectedTier}
          />
          <Text variant="small" tone="secondaryText" align="center">
            {t('subscribe.terms')}
          </Text>
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appeal: { maxWidth: 300, alignSelf: 'center', marginBottom: spacing.sm },
  actions: { width: '100%', maxWidth: 608, alignSelf: 'center', gap: spacing.sm },
});
