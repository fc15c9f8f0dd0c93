import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import type { Period } from '@/context/period';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { FULL_MATCH_RANGE, type MinuteRange } from '@/stats';

import { BandMarkers } from './BandMarkers';
import { ChartDrawing } from './ChartDrawing';
import { MinuteLabels, TeamLabels } from './ChartLabels';
import { findTappedMarker } from './chartLayout';
import { GestureArea } from './GestureArea';
import { summarizeGraph } from './graphs/summarizeGraph';
import type { GraphKind } from './graphs/types';
import { RangeHandles } from './RangeHandles';
import { RangeOverlay } from './RangeOverlay';
import { useChartModel, type ChartModel } from './useChartModel';
import { useRangeGesture } from './useRangeGesture';

const DEFAULT_GRAPH_HEIGHT = 82;
const HANDLE_HEIGHT = 34;
const MAX_TAP_DISTANCE = 10;

interface TimelineChartProps {
  data: MatchData;
  /** Null leaves the band alone. */
  graph: GraphKind | null;
  width: number;
  graphHeight?: number;
  /** Multiplies the size of the band, its markers and its labels. */
  scale?: number;
}

function useModel({ data, graph, width, scale = 1, graphHeight }: TimelineChartProps): ChartModel {
  return useChartModel(data, width, graph ? (graphHeight ?? DEFAULT_GRAPH_HEIGHT * scale) : 0, scale);
}

/** A graph over the band of markers, read-only. */
export function TimelineChart(props: TimelineChartProps): ReactElement {
  return <ChartBody {...props} model={useModel(props)} />;
}

interface MarkerSelectionProps {
  selectedEventId: string | null;
  onSelectMarker: (eventId: string) => void;
}

interface InteractiveTimelineProps extends TimelineChartProps, MarkerSelectionProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** The chart with tappable markers, and a period to drag or pinch. */
export function InteractiveTimeline({ period, onChange, ...props }: InteractiveTimelineProps): ReactElement {
  const model = useModel(props);
  const { layout, timeScale, markers } = model;
  const { gesture: rangeGesture, selectRange } = useRangeGesture({
    name: 'timeline',
    scale: timeScale,
    inset: layout.inset,
    period,
    onChange,
  });
  const selectMarkerAt = useLatestCallback((x: number, y: number) => {
    const marker = findTappedMarker(markers, x - layout.inset, y);
    if (marker) props.onSelectMarker(marker.event.id);
  });
  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('timeline-tap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => selectMarkerAt(x, y));
    return Gesture.Race(rangeGesture, tap);
  }, [rangeGesture, selectMarkerAt]);

  return (
    <GestureArea gesture={gesture} touchAction="pan-y">
      <ChartBody {...props} model={model} range={period.range}>
        <RangeHandles
          scale={timeScale}
          range={period.range}
          top={layout.centreY - HANDLE_HEIGHT / 2}
          height={HANDLE_HEIGHT}
          onAdjust={selectRange}
        />
      </ChartBody>
    </GestureArea>
  );
}

interface ChartBodyProps extends TimelineChartProps, Partial<MarkerSelectionProps> {
  model: ChartModel;
  range?: MinuteRange;
  children?: ReactNode;
}

function ChartBody(props: ChartBodyProps): ReactElement {
  const { data, graph, model, range = FULL_MATCH_RANGE, selectedEventId, onSelectMarker, children } = props;
  const { layout, timeScale, markers } = model;
  const colours = useMatchColours(data.match);
  const summaryRange = useDeferredValue(range);
  const summary = useMemo(
    () => graph && summarizeGraph(data, graph, summaryRange),
    [data, graph, summaryRange],
  );
  return (
    <View
      testID="timeline-axis"
      style={{ width: timeScale.width, height: layout.height, marginHorizontal: layout.inset }}
    >
      {timeScale.width > 0 && (
        <>
          {summary && (
            <View accessible role="img" aria-label={summary} style={{ height: layout.graphHeight }} />
          )}
          <ChartDrawing
            data={data}
            model={model}
            graph={graph}
            expectedGoalsRange={graph === 'expectedGoals' ? range : FULL_MATCH_RANGE}
          />
          <RangeOverlay model={model} range={range} />
          <TeamLabels match={data.match} colours={colours} markers={markers} layout={layout} />
          <MinuteLabels timeScale={timeScale} layout={layout} range={props.range} />
          <BandMarkers
            data={data}
            markers={markers}
            colours={colours}
            range={range}
            selectedEventId={selectedEventId}
            onSelect={onSelectMarker}
          />
          {children}
        </>
      )}
    </View>
  );
}
