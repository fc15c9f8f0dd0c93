import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccess, type PaidFeature } from '@/hooks/useAccess';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Button, Icon, Text } from '../ui';
import { AccentCard } from './AccentCard';

/** An invitation to subscribe, in place of a locked part of a screen. Subscribers see nothing. */
export function UnlockCard({ feature }: { feature: PaidFeature }): ReactElement | null {
  const { t } = useTranslation();
  const { isUnlocked, requireAccess } = useAccess(feature);
  const isNarrow = useIsNarrow();
  if (isUnlocked) return null;
  return (
    <AccentCard>
      {!isNarrow && <Icon name="lock-closed" tone="primary" />}
      <View style={styles.labels}>
        <Text variant="captionStrong">{t(`subscribe.locked.${feature}.title`)}</Text>
        <Text variant="small" tone="tintedText">
          {t(`subscribe.locked.${feature}.help`)}
        </Text>
      </View>
      <Button isCompact label={t('subscribe.unlock')} onPress={() => requireAccess()} />
    </AccentCard>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1, gap: 1 } });
