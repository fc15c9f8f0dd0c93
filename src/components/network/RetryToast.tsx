import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/context/toast';
import { useFeedErrorListener } from '@/hooks/useFeedErrorListener';

/** Offers a retry whenever the server fails to refresh what is on screen. Mount it once. */
export function RetryToast(): null {
  const { t } = useTranslation();
  useFeedErrorListener(
    useCallback(
      (retry) =>
        showToast({
          kind: 'error',
          message: t('network.feedError'),
          action: { label: t('common.retry'), onPress: retry },
        }),
      [t],
    ),
  );
  return null;
}
