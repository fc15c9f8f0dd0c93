import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** The row to show while notifications are denied. It leads to the system's settings. */
export function PermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useNotificationPermission();
  return (
    <ListRow
      icon="notifications-off-outline"
      tone="warning"
      title={t('following.permissionDenied')}
      trailing={<Icon name="open-outline" size={17} tone="secondaryText" />}
      onPress={() => void openSettings()}
    />
  );
}
