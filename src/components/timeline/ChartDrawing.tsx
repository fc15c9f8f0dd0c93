import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { MinuteRange } from '@/stats';

import { Text } from '../ui';
import { BandTrack } from './BandTrack';
import { ExpectedGoalsGraph } from './graphs/ExpectedGoalsGraph';
import { MomentumGraph } from './graphs/MomentumGraph';
import { PossessionGraph } from './graphs/PossessionGraph';
import type { GraphKind } from './graphs/types';
import type { ChartModel } from './useChartModel';

interface ChartDrawingProps {
  data: MatchData;
  model: ChartModel;
  graph: GraphKind | null;
  /** The minutes that the xG lines add up. The other graphs always show the whole match. */
  expectedGoalsRange: MinuteRange;
}

/** The graph and the track. */
export const ChartDrawing = memo(function ChartDrawing({
  data,
  model: { layout, timeScale, markers, clockX },
  graph,
  expectedGoalsRange,
}: ChartDrawingProps): ReactElement {
  const { t } = useTranslation();
  const colours = useMatchColours(data.match);
  const graphProps = { data, timeScale, layout, colours };
  const { inset, axisY, graphHeight } = layout;
  const width = timeScale.width + 2 * inset;
  const isPossessionMissing = graph === 'possession' && data.possession.length === 0;
  return (
    <View aria-hidden style={[styles.drawing, { left: -inset }]}>
      <Svg width={width} height={axisY} viewBox={`${-inset} 0 ${width} ${axisY}`}>
        {graph === 'possession' && !isPossessionMissing && <PossessionGraph {...graphProps} />}
        {graph === 'momentum' && <MomentumGraph {...graphProps} />}
        {graph === 'expectedGoals' && (
          <ExpectedGoalsGraph {...graphProps} range={expectedGoalsRange} clockX={clockX} />
        )}
        <BandTrack
          timeScale={timeScale}
          layout={layout}
          markers={markers}
          colours={colours}
          clockX={clockX}
        />
      </Svg>
      {isPossessionMissing && (
        <View style={[styles.notice, { height: graphHeight }]}>
          <Text variant="caption" tone="secondaryText">
            {t('timeline.graph.noPossession')}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  notice: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
