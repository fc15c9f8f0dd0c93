import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useLatestCallback } from '@/hooks/useLatestCallback';

/** Puts a Share button in the hub's header while the calling tab is focused. Null removes it. */
export function useHubShare(onShare: (() => void) | null): void {
  const navigation = useNavigation();
  const canShare = onShare !== null;
  const handleShare = useLatestCallback(() => onShare?.());
  useLayoutEffect(() => {
    if (!canShare) return;
    navigation.setOptions({ headerRight: () => <HubShareButton onShare={handleShare} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, canShare, handleShare]);
}

function HubShareButton({ onShare }: { onShare: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, requireAccess } = useAccess('share');
  return (
    <IconButton
      icon="share-outline"
      label={t('hub.share')}
      isLocked={!isUnlocked}
      onPress={() => requireAccess(onShare)}
    />
  );
}
