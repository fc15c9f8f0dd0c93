import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Figure, Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import type { Exporter } from './export/useExport';
import { OutcomeNotice } from './OutcomeNotice';

interface ExportControlsProps {
  exporter: Exporter;
  /** From 0 to 1 while a video renders, and otherwise null. */
  videoProgress: number | null;
}

export function ExportControls({ exporter, videoProgress }: ExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeDestination, outcome, exportTo, cancel } = exporter;

  if (videoProgress !== null) {
    return (
      <View style={styles.stack}>
        <RenderProgress percentage={Math.floor(videoProgress * 100)} />
        <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {outcome && <OutcomeNotice outcome={outcome} />}
      <Button
        label={t('share.share')}
        icon="share-outline"
        isBusy={activeDestination === 'shareSheet'}
        onPress={() => void exportTo('shareSheet')}
      />
      <Button
        label={t('share.save')}
        icon="download-outline"
        variant="secondary"
        isBusy={activeDestination === 'photoLibrary'}
        onPress={() => void exportTo('photoLibrary')}
      />
    </View>
  );
}

function RenderProgress({ percentage }: { percentage: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('share.rendering')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={styles.progressLabels}>
        <Text variant="bodyStrong">{t('share.rendering')}</Text>
        <Figure size={18} tone="primary">
          {percentage}%
        </Figure>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  stack: { gap: spacing.sm },
  progress: { minHeight: 48, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  progressLabels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colours.muted, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.full, backgroundColor: colours.primary },
}));
