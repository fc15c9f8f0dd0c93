import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { CoverageNotice } from '@/components/match/CoverageNotice';
import { listMarkers } from '@/components/timeline/markers';
import { PeriodChips } from '@/components/timeline/PeriodPresets';
import { Card, Columns, ScreenScrollView } from '@/components/ui';
import { spacing } from '@/config/theme';
import { findPeriodPreset, setPeriod, type Period } from '@/context/period';
import { useIsWide } from '@/hooks/useIsWide';
import { usePeriod } from '@/hooks/usePeriod';
import { hasFullCoverage } from '@/utils/matchStatus';

import { useHubMatch, useScoreboardLayout } from '../HubContext';
import { MatchInfo } from '../MatchInfo';
import { EventList } from './EventList';
import { MarkerSheet } from './MarkerSheet';
import { ShootoutCard } from './ShootoutCard';
import { KeyStats, MoreStats } from './StatCards';
import { TimelineCard } from './TimelineCard';

export function TimelineTab(): ReactElement {
  const { height, scrollOffset } = useScoreboardLayout();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  useScrollOffset(scrollViewRef, scrollOffset);
  return (
    <ScreenScrollView
      ref={scrollViewRef}
      hasBottomInset
      contentContainerStyle={{ paddingTop: height + spacing.ms }}
    >
      <TimelineContent />
    </ScreenScrollView>
  );
}

function TimelineContent(): ReactElement {
  const data = useHubMatch();
  const { match, analysis } = data;
  const isWide = useIsWide();
  const period = usePeriod(match.id);
  // The chart and the key stats follow a drag at once; the long lists below them catch up when it slows.
  const deferredPeriod = useDeferredValue(period);
  const handleChange = useCallback((newPeriod: Period) => setPeriod(match.id, newPeriod), [match.id]);
  const markers = useMemo(() => listMarkers(analysis), [analysis]);
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const selectedMarker = markers.find(({ event }) => event.id === selectedEventId);
  const hasTimeline = hasFullCoverage(match) || markers.length > 0;

  const timeline = hasTimeline && (
    <>
      <TimelineCard
        data={data}
        period={period}
        onChange={handleChange}
        selectedEventId={selectedEventId}
        onSelectMarker={setSelectedEventId}
      />
      <PeriodChips
        selectedPreset={findPeriodPreset(period, analysis.lastMinute)}
        lastMinute={analysis.lastMinute}
        onChange={handleChange}
      />
    </>
  );
  const keyStats = hasFullCoverage(match) ? (
    <KeyStats data={data} period={period} />
  ) : (
    <Card>
      <CoverageNotice />
    </Card>
  );
  const events = hasTimeline && (
    <>
      <EventList data={data} markers={markers} range={deferredPeriod.range} onSelect={setSelectedEventId} />
      <ShootoutCard data={data} />
    </>
  );

  return (
    <>
      <Columns
        left={
          <>
            {timeline}
            {!isWide && keyStats}
            {events}
          </>
        }
        right={
          <>
            {isWide && keyStats}
            {hasFullCoverage(match) && <MoreStats data={data} period={deferredPeriod} />}
            <MatchInfo match={match} />
          </>
        }
      />
      {selectedMarker && (
        <MarkerSheet data={data} markers={markers} marker={selectedMarker} onSelect={setSelectedEventId} />
      )}
    </>
  );
}
