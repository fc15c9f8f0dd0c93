import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** Takes the place of statistics in a match with basic coverage. */
export function CoverageNotice(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="analytics-outline" title={t('hub.basic.title')} help={t('hub.basic.help')} />;
}
