import { format, isToday } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { applyOpacity } from '@/utils/teamColours';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen: epoch milliseconds, or 0 without data. */
  updatedAt?: number;
  style?: StyleProp<ViewStyle>;
}

/** Says how old the screen's data is while offline, and draws nothing while online. */
export function OfflineBanner({ updatedAt, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;

  const time = updatedAt ? format(updatedAt, isToday(updatedAt) ? 'HH:mm' : 'HH:mm, d MMM') : undefined;
  return (
    <View role="status" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={17} tone="warning" />
      <Text variant="captionStrong" tone="warning" style={styles.message}>
        {time ? t('network.offlineSince', { time }) : t('network.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: applyOpacity(colours.warning, 0.25),
    backgroundColor: colours.warningSoft,
  },
  message: { flexShrink: 1 },
}));
