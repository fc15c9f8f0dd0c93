import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { GRAPH_KINDS, type GraphKind } from '@/components/timeline/graphs/types';
import { InteractiveTimeline } from '@/components/timeline/TimelineChart';
import { Card, InfoButton, SegmentedControl } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { Period } from '@/context/period';
import { useIsWide } from '@/hooks/useIsWide';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MatchData } from '@/hooks/useMatch';
import { hasFullCoverage } from '@/utils/matchStatus';

const WIDE_GRAPH_HEIGHT = 130;

interface TimelineCardProps {
  data: MatchData;
  period: Period;
  onChange: (period: Period) => void;
  selectedEventId: string | null;
  onSelectMarker: (eventId: string) => void;
}

export const TimelineCard = memo(function TimelineCard(props: TimelineCardProps): ReactElement {
  const { match } = props.data;
  const isWide = useIsWide();
  const [graph, setGraph] = useState<GraphKind>('possession');
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Card style={[styles.card, !hasFullCoverage(match) && styles.bandOnly]}>
      {hasFullCoverage(match) && <GraphSwitch match={match} graph={graph} onChange={setGraph} />}
      <View testID="timeline-chart" onLayout={handleLayout}>
        <InteractiveTimeline
          {...props}
          graph={hasFullCoverage(match) ? graph : null}
          width={width}
          graphHeight={isWide ? WIDE_GRAPH_HEIGHT : undefined}
        />
      </View>
    </Card>
  );
});

interface GraphSwitchProps {
  match: Match;
  graph: GraphKind;
  onChange: (graph: GraphKind) => void;
}

const GraphSwitch = memo(function GraphSwitch({ match, graph, onChange }: GraphSwitchProps): ReactElement {
  const { t } = useTranslation();
  const teams = { homeTeam: match.homeTeam.shortName, awayTeam: match.awayTeam.shortName };
  return (
    <View style={styles.header}>
      <SegmentedControl
        isProportional
        segments={GRAPH_KINDS.map((kind) => ({ value: kind, label: t(`timeline.graph.${kind}.label`) }))}
        value={graph}
        onChange={onChange}
        style={styles.segments}
      />
      <InfoButton
        title={t(`timeline.graph.${graph}.title`)}
        explanation={`${t(`timeline.graph.${graph}.explanation`, teams)}\n\n${t('timeline.graph.gestureHelp')}`}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6, paddingBottom: 10 },
  bandOnly: { paddingTop: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingLeft: 6, paddingRight: 14 },
  segments: { flex: 1, borderWidth: 0 },
});
