import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccess } from '@/hooks/useAccess';
import type { ShareSubject } from '@/navigation/shareSubject';

import { IconButton } from '../ui';

interface ShareButtonProps {
  /** A function is called at the press, before a purchase can change what the screen shows. */
  subject: ShareSubject | (() => ShareSubject);
  /** Replaces "Share" for screen readers, where a screen has several of these buttons. */
  label?: string;
  isFilled?: boolean;
}

/** Opens the Share Composer, by way of Subscribe on the free tier. */
export function ShareButton({ subject, label, isFilled }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked, requireAccess } = useAccess('share');

  const openComposer = (): void => {
    const params = { subject: typeof subject === 'function' ? subject() : subject };
    requireAccess(() => navigation.navigate('Share', params));
  };

  return (
    <IconButton
      icon="share-outline"
      label={label ?? t('share.title')}
      size={isFilled ? 19 : undefined}
      isFilled={isFilled}
      isLocked={!isUnlocked}
      onPress={openComposer}
    />
  );
}
