import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchData } from '@/hooks/useMatch';

import { ChartCard } from './ChartCard';

export function TimelinePanel({ data }: { data: MatchData }): ReactElement {
  const { t } = useTranslation();
  return <ChartCard data={data} graph="momentum" title={t('secondScreen.timelineTitle')} bandScale={2.2} />;
}
