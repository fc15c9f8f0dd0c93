import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChartLayout } from '@/components/timeline/chartLayout';
import type { GraphKind } from '@/components/timeline/graphs/types';
import { TimelineChart } from '@/components/timeline/TimelineChart';
import { Card } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MatchData } from '@/hooks/useMatch';

import { useLayout } from '../layout';
import { ScaledText } from '../ScaledText';

interface ChartCardProps {
  data: MatchData;
  graph: GraphKind;
  title: string;
  /** The size of the band, relative to the Timeline tab's. */
  bandScale: number;
}

/** The timeline band, under a graph that takes the rest of the card. */
export function ChartCard({ data, graph, title, bandScale }: ChartCardProps): ReactElement {
  const { scale } = useLayout();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const chartScale = bandScale * scale;
  return (
    <Card style={[styles.fill, { paddingVertical: 20 * scale, gap: 8 * scale }]}>
      <ScaledText role="heading" size={26} variant="bodyStrong" style={{ marginHorizontal: 16 * chartScale }}>
        {title}
      </ScaledText>
      <View onLayout={handleLayout} style={styles.fill}>
        <View style={StyleSheet.absoluteFill}>
          {width > 0 && (
            <TimelineChart
              data={data}
              graph={graph}
              width={width}
              graphHeight={Math.max(height - createChartLayout(0, chartScale).height, 0)}
              scale={chartScale}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
