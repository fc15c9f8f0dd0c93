import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ListRow } from '@/components/ui';
import { showToast } from '@/context/toast';
import { MAX_CACHE_BYTES, useCache } from '@/hooks/useCache';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** Keeps one decimal below 10 MB, where a match or two would otherwise read as nothing. */
function toMegabytes(byteCount: number): number {
  const megabytes = byteCount / 1_000_000;
  return megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes);
}

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const { byteCount, measureCache, clearCache } = useCache();
  const [isConfirming, setIsConfirming] = useState(false);
  useFocusEffect(useCallback(() => void measureCache(), [measureCache]));
  const isNarrow = useIsNarrow();
  const size =
    byteCount === undefined
      ? undefined
      : t('settings.cache.size', { used: toMegabytes(byteCount), limit: toMegabytes(MAX_CACHE_BYTES) });

  function confirmClear(): void {
    setIsConfirming(false);
    clearCache().then(
      () => showToast({ kind: 'success', message: t('settings.cache.cleared') }),
      () => showToast({ kind: 'error', message: t('settings.cache.failed') }),
    );
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('settings.cache.title')}
        subtitle={isNarrow ? size : undefined}
        value={isNarrow ? undefined : size}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('settings.cache.question')}
          message={t('settings.cache.explanation')}
          confirmLabel={t('settings.cache.confirm')}
          onConfirm={confirmClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
