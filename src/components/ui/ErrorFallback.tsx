import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        title={t('common.crash.title')}
        help={t('common.crash.help')}
        action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
