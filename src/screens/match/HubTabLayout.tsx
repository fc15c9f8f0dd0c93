import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessGate } from '@/components/access/AccessGate';
import { CoverageNotice } from '@/components/match/CoverageNotice';
import { PeriodBar } from '@/components/timeline/PeriodBar';
import { setPeriod } from '@/context/period';
import { usePeriod } from '@/hooks/usePeriod';
import { hasFullCoverage } from '@/utils/matchStatus';

import { useHubMatch } from './HubContext';
import { TAB_FEATURES, type HubTabName } from './hubTabs';

/** Timeline has the full band, and Compare pins a bar of its own. */
const PERIOD_BAR_TABS: readonly HubTabName[] = ['Chalkboard', 'Players', 'BuildUps'];

/** Surrounds a tab's body with its lock and its period bar. */
export function HubTabLayout({ name, children }: { name: HubTabName; children: ReactNode }): ReactElement {
  const { match } = useHubMatch();
  const feature = TAB_FEATURES[name];
  if (feature && !hasFullCoverage(match)) return <CoverageNotice />;

  const content = (
    <>
      <View style={styles.body}>{children}</View>
      {hasFullCoverage(match) && PERIOD_BAR_TABS.includes(name) && (
        <HubPeriodBar canCompareHalves={name === 'Chalkboard'} />
      )}
    </>
  );
  return feature ? <AccessGate feature={feature}>{content}</AccessGate> : content;
}

function HubPeriodBar({ canCompareHalves }: { canCompareHalves: boolean }): ReactElement {
  const data = useHubMatch();
  const matchId = data.match.id;
  return (
    <PeriodBar
      period={usePeriod(matchId)}
      onChange={(period) => setPeriod(matchId, period)}
      lastMinute={data.analysis.lastMinute}
      data={data}
      canCompareHalves={canCompareHalves}
    />
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
