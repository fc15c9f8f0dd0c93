import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { APP_VERSION } from '@/config/appInfo';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';
import { useFeedbackActions } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePreference } from '@/hooks/usePreference';
import { countFeedbackCharacters, validateFeedback, MAX_FEEDBACK_LENGTH } from '@/utils/feedbackMessage';

/** Far above the limit, so that a long paste can be shortened, yet small enough to store as a draft. */
const MAX_DRAFT_LENGTH = 20_000;

export function FeedbackForm(): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = usePreference('feedbackDraft');
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const { queueFeedback } = useFeedbackActions();
  const isOffline = useIsOffline();
  const errorKey = validateFeedback(draft);
  const shownErrorKey = hasTriedToSend || errorKey === 'tooLong' ? errorKey : undefined;

  async function submitDraft(): Promise<void> {
    setHasTriedToSend(errorKey !== undefined);
    if (errorKey) return;
    setIsSaving(true);
    const isQueued = await queueFeedback(draft);
    setIsSaving(false);
    if (!isQueued) return;
    setDraft('');
    Keyboard.dismiss();
    showToast({ kind: 'success', message: t(isOffline ? 'feedback.queuedOffline' : 'feedback.queued') });
  }

  return (
    <View style={styles.form}>
      <View style={styles.intro}>
        <Text variant="title">{t('feedback.heading')}</Text>
        <Text tone="secondaryText">{t('feedback.intro')}</Text>
      </View>
      <TextField
        multiline
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        value={draft}
        onChangeText={setDraft}
        maxLength={MAX_DRAFT_LENGTH}
        counter={t('feedback.counter', { used: countFeedbackCharacters(draft), limit: MAX_FEEDBACK_LENGTH })}
        error={shownErrorKey && t(`feedback.errors.${shownErrorKey}`)}
        style={styles.input}
      />
      <Button
        label={t('feedback.send')}
        icon="paper-plane-outline"
        isBusy={isSaving}
        onPress={() => void submitDraft()}
      />
      <Text variant="small" tone="secondaryText" align="center">
        {t('feedback.privacy', { version: APP_VERSION })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.ms, marginBottom: spacing.sm },
  intro: { gap: spacing.xs, marginBottom: spacing.xs },
  // A long message scrolls inside the field, which keeps the caret above the keyboard.
  input: { maxHeight: 180 },
});
