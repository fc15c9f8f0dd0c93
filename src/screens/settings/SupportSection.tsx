import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, SectionHeading } from '@/components/ui';
import { getSupportUrl } from '@/config/appInfo';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/context/toast';
import { useFeedbackList } from '@/hooks/useFeedback';

export function SupportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useServices();
  const unsentCount = useFeedbackList().data?.filter(({ sentState }) => sentState !== 'sent').length;

  const openSupportPage = (): void =>
    void openBrowserAsync(getSupportUrl(serverUrl)).catch(() =>
      showToast({ kind: 'error', message: t('settings.supportPageFailed') }),
    );

  return (
    <>
      <SectionHeading title={t('settings.sections.support')} />
      <Card isDivided>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.feedback')}
          value={unsentCount ? t('settings.feedbackWaiting', { count: unsentCount }) : undefined}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="help-buoy-outline"
          title={t('settings.supportPage')}
          trailing={<Icon name="open-outline" size={17} tone="secondaryText" />}
          onPress={openSupportPage}
        />
      </Card>
    </>
  );
}
