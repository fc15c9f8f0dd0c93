import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAccess, type PaidFeature } from '@/hooks/useAccess';

import { Button, Card, Icon, Text } from '../ui';

/** An invitation to subscribe, in place of a locked part of a screen. Subscribers see nothing. */
export function UnlockCard({ feature }: { feature: PaidFeature }): ReactElement | null {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { isUnlocked, requireAccess } = useAccess(feature);
  if (isUnlocked) return null;
  return (
    <Card>
      <LinearGradient
        colors={[colours.primarySoft, colours.surface]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.row}
      >
        <Icon name="lock-closed" tone="primary" />
        <View style={styles.labels}>
          <Text variant="captionStrong">{t(`subscribe.locked.${feature}.title`)}</Text>
          <Text variant="small" tone="tintedText">
            {t(`subscribe.locked.${feature}.help`)}
          </Text>
        </View>
        <Button isCompact label={t('subscribe.unlock')} onPress={() => requireAccess()} />
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  labels: { flex: 1, gap: 1 },
});
