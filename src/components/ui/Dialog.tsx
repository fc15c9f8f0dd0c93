import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { fixedColours, spacing } from '@/config/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Fields between the message and the buttons. */
  children?: ReactNode;
}

/** A question that is open while it is mounted. It stays above the keyboard. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card style={styles.card}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondaryText">{message}</Text>}
            {children}
            <View style={styles.buttons}>
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: fixedColours.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 400, padding: 20, gap: spacing.ms },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
