import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns, Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';
import { radii, spacing } from '@/config/theme';

export function HubSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.scoreboard}>
        <SkeletonBlock width={48} height={56} radius={radii.lg} />
        <SkeletonBlock width={96} height={48} />
        <SkeletonBlock width={48} height={56} radius={radii.lg} />
      </View>
      <SkeletonBlock height={20} />
      <Columns
        left={<SkeletonBlock height={270} radius={radii.lg} />}
        right={<SkeletonRows rowCount={4} />}
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.xl,
  },
});
