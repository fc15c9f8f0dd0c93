import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ExportOutcome } from './export/useExport';

function getAppearance(outcome: ExportOutcome) {
  if (outcome === 'saved') return { icon: 'checkmark-circle', tone: 'primary' } as const;
  if (outcome === 'permissionDenied') return { icon: 'images-outline', tone: 'warning' } as const;
  return { icon: 'alert-circle', tone: 'danger' } as const;
}

/** Stays above the buttons, since the user may look away while a video renders. */
export function OutcomeNotice({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { photoLibrary } = useServices().media;
  const { icon, tone } = getAppearance(outcome);
  const message = t(`share.outcomes.${outcome}`);

  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colours[`${tone}Soft`] }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="captionMedium" style={styles.message}>
        {message}
      </Text>
      {outcome === 'permissionDenied' && (
        <Button
          label={t('share.openSettings')}
          variant="secondary"
          isCompact
          onPress={() => void photoLibrary.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
