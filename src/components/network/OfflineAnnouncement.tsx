import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Tells screen readers when the app goes offline. Mount it once: several screens hold a banner at a time. */
export function OfflineAnnouncement(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOffline() ? t('network.offline') : null);
  return null;
}
