import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** An icon's name, or a drawing in its place. */
  icon: IconName | ReactElement;
  title: string;
  help: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, help, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? <Icon name={icon} size={48} tone="secondaryText" /> : icon}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondaryText" align="center" style={styles.help}>
        {help}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.ms },
  help: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
