import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionRow } from '@/components/following/PermissionRow';
import { Card, Icon, ListRow, SectionHeading, SwitchRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePreference } from '@/hooks/usePreference';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation();
  const { openAlarmSettings } = useServices().notifier;
  const { permission } = useNotificationPermission();
  const [isKickoffAlertEnabled, setIsKickoffAlertEnabled] = usePreference('isKickoffAlertEnabled');
  const [isGoalAlertEnabled, setIsGoalAlertEnabled] = usePreference('isGoalAlertEnabled');
  return (
    <>
      <SectionHeading title={t('settings.sections.notifications')} />
      <Card isDivided>
        {permission === 'denied' && <PermissionRow />}
        <SwitchRow
          icon="notifications-outline"
          title={t('following.alertKinds.kickoff')}
          isOn={isKickoffAlertEnabled}
          onChange={setIsKickoffAlertEnabled}
        />
        {openAlarmSettings && isKickoffAlertEnabled && (
          <ListRow
            icon="alarm-outline"
            title={t('settings.exactAlarms.title')}
            subtitle={t('settings.exactAlarms.help')}
            trailing={<Icon name="open-outline" size={17} tone="secondaryText" />}
            onPress={() => void openAlarmSettings()}
          />
        )}
        <SwitchRow
          icon="football-outline"
          title={t('following.alertKinds.goal')}
          subtitle={t('settings.goalsHelp')}
          isOn={isGoalAlertEnabled}
          onChange={setIsGoalAlertEnabled}
        />
      </Card>
    </>
  );
}
