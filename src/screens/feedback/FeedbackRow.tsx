import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, IconButton, Tag, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';
import { useFeedbackActions, type Feedback } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';

const STATE_TAGS = {
  sending: { kind: 'neutral', icon: 'time-outline' },
  waiting: { kind: 'warning', icon: 'cloud-offline-outline' },
  sent: { kind: 'primary', icon: 'checkmark' },
  failed: { kind: 'danger', icon: 'alert-circle-outline' },
} as const;

export function FeedbackRow({ feedback }: { feedback: Feedback }): ReactElement {
  const { t } = useTranslation();
  const { retryFeedback, deleteFeedback } = useFeedbackActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingState = useIsOffline() ? 'waiting' : 'sending';
  const state = feedback.sentState === 'pending' ? pendingState : feedback.sentState;
  const deleteRow = (): void => void deleteFeedback(feedback.id);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Tag label={t(`feedback.states.${state}`)} {...STATE_TAGS[state]} />
        <Text variant="small" tone="secondaryText" numberOfLines={1} style={styles.date}>
          {format(feedback.createdAt, 'd MMM, HH:mm')}
        </Text>
        {feedback.sentState !== 'pending' && (
          <IconButton
            icon="trash-outline"
            size={18}
            tone="secondaryText"
            label={t('feedback.delete')}
            onPress={state === 'failed' ? () => setIsConfirming(true) : deleteRow}
          />
        )}
      </View>
      <Text selectable numberOfLines={state === 'failed' ? undefined : 4} style={styles.message}>
        {feedback.message}
      </Text>
      {state === 'failed' && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void retryFeedback(feedback)}
          style={styles.retry}
        />
      )}
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('feedback.deleteQuestion')}
          message={t('feedback.deleteUnsent')}
          confirmLabel={t('feedback.deleteConfirm')}
          onConfirm={deleteRow}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingBottom: spacing.ms },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  message: { paddingRight: spacing.ms },
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
