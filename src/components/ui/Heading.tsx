import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { Text } from './Text';

interface HeadingProps {
  title: string;
  /** Quiet text at the right edge. */
  detail?: string;
  /** A control at the right edge. */
  trailing?: ReactNode;
}

/** The uppercase heading above a card. */
export function SectionHeading({ title, detail, trailing }: HeadingProps): ReactElement {
  return (
    <View style={[styles.row, styles.section]}>
      <Text role="heading" variant="overline" tone="secondaryText" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <HeadingDetail detail={detail} />
      {trailing}
    </View>
  );
}

/** The title line inside a card. */
export function CardHeading({ title, detail, trailing }: HeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <HeadingDetail detail={detail} />
      {trailing}
    </View>
  );
}

function HeadingDetail({ detail }: Pick<HeadingProps, 'detail'>): ReactElement | null {
  return detail ? (
    <Text variant="small" tone="secondaryText">
      {detail}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  section: { marginTop: spacing.sm },
  title: { flex: 1 },
});
