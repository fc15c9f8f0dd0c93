import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchData } from '@/hooks/useMatch';

import { ChartCard } from './ChartCard';
import { PanelColumns } from './PanelColumns';
import { TeamStatsCard } from './TeamStatsCard';

export function PossessionPanel({ data }: { data: MatchData }): ReactElement {
  const { t } = useTranslation();
  return (
    <PanelColumns
      main={
        <ChartCard data={data} graph="possession" title={t('secondScreen.possessionTitle')} bandScale={1.6} />
      }
      side={<TeamStatsCard data={data} names={['possession', 'passCount', 'passAccuracy']} />}
    />
  );
}
