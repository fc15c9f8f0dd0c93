import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card, Icon, ListRow, SectionHeading } from '@/components/ui';
import { getSupportUrl } from '@/config/appInfo';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { showToast } from '@/context/toast';
import { useFeedbackList } from '@/hooks/useFeedback';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';

export function SupportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useServices();
  const { colours } = useTheme();
  const { restorePurchases, isRestoring } = useRestorePurchases();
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
        <ListRow
          icon="refresh-outline"
          title={t('settings.restore')}
          trailing={
            isRestoring ? <ActivityIndicator size="small" color={colours.secondaryText} /> : undefined
          }
          onPress={() => !isRestoring && restorePurchases()}
        />
      </Card>
    </>
  );
}
