import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useEntitlement } from '@/hooks/useSubscription';
import { i18n } from '@/i18n';
import { wasExpiredAtCheck } from '@/services/access';
import type { Entitlement, Tier } from '@/services/billing';

import { Icon, LogoMark, Tag, Text, Touchable } from '../ui';
import { AccentCard } from './AccentCard';

function describeSubscription(tier: Tier, entitlement: Entitlement | null): string {
  if (!entitlement || entitlement.tier === 'free') return i18n.t('subscribe.status.free');
  const date = entitlement.expiresAt && format(entitlement.expiresAt, 'd MMMM yyyy');
  if (wasExpiredAtCheck(entitlement)) return i18n.t('subscribe.status.expired', { date });
  if (tier === 'free') return i18n.t('subscribe.status.unconfirmed');
  return date ? i18n.t('subscribe.status.activeUntil', { date }) : i18n.t('subscribe.status.active');
}

/** The user's plan and its state. Tapping opens Subscribe. */
export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier, entitlement } = useEntitlement();
  const name = t(`subscribe.tiers.${tier}`);
  const description = describeSubscription(tier, entitlement);
  return (
    <Touchable label={`${name}, ${description}`} onPress={() => navigation.navigate('Subscribe')}>
      <AccentCard>
        <LogoMark size={44} />
        <View style={styles.labels}>
          <View style={styles.title}>
            <Text variant="subheading">{name}</Text>
            {tier === 'patron' && <Tag kind="warning" icon="ribbon" label={t('subscribe.supporter')} />}
          </View>
          <Text variant="caption" tone="tintedText">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={17} tone="secondaryText" />
      </AccentCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
