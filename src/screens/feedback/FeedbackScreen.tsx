import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Card, Screen, ScreenHeader, ScreenScrollView, SectionHeading } from '@/components/ui';
import { useFeedbackList } from '@/hooks/useFeedback';

import { FeedbackForm } from './FeedbackForm';
import { FeedbackRow } from './FeedbackRow';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: feedbackList = [] } = useFeedbackList();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader title={t('feedback.title')} />
        <ScreenScrollView isNarrow hasBottomInset keyboardDismissMode="interactive">
          <FeedbackForm />
          {feedbackList.length > 0 && (
            <>
              <SectionHeading title={t('feedback.history')} />
              <Card isDivided>
                {feedbackList.map((feedback) => (
                  <FeedbackRow key={feedback.id} feedback={feedback} />
                ))}
              </Card>
            </>
          )}
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
