import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { Card } from './Card';
import { Pulse } from './Pulse';

/** Wraps the blocks that outline a screen while it loads. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.clip}>
      <Pulse style={[styles.skeleton, style]}>{children}</Pulse>
    </View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = radii.sm }: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { height, width, borderRadius: radius }]} />;
}

/** A card of rows, each with a disc and two lines. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card isDivided>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={34} width={34} />
          <View style={styles.lines}>
            <SkeletonBlock height={12} width="60%" />
            <SkeletonBlock height={10} width="35%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colours }) => ({
  clip: { flexShrink: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.ms, padding: spacing.md },
  block: { backgroundColor: colours.muted },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  lines: { flex: 1, gap: spacing.sm },
}));
