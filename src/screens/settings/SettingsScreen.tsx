import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubscriptionCard } from '@/components/access/SubscriptionCard';
import { Columns, LargeTitle, Screen, ScreenScrollView, Text } from '@/components/ui';
import { APP_VERSION } from '@/config/appInfo';
import { spacing } from '@/config/theme';

import { AppSection } from './AppSection';
import { NotificationsSection } from './NotificationsSection';
import { SharingSection } from './SharingSection';
import { SupportSection } from './SupportSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitle title={t('settings.title')} />
      <ScreenScrollView>
        <SubscriptionCard />
        <Columns
          left={
            <>
              <NotificationsSection />
              <SharingSection />
            </>
          }
          right={
            <>
              <AppSection />
              <SupportSection />
            </>
          }
        />
        <Text variant="small" tone="secondaryText" align="center" style={styles.version}>
          {t('settings.version', { version: APP_VERSION })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.xs } });
