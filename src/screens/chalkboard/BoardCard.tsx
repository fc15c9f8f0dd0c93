import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AttackLabel,
  describeCount,
  describeHeadline,
  getChalkboardView,
  Legend,
  PITCH_LENGTH_METRES,
  PitchFrame,
  type ChalkboardView,
} from '@/components/pitch';
import { Card, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { MatchData } from '@/hooks/useMatch';
import { usePeriodValue } from '@/hooks/usePeriod';
import { RANGE_PRESETS, selectEvents, type EventFilter } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';

import { Board } from './Board';
import { PeriodEvents } from './PeriodEvents';
import { ShotKey } from './ShotKey';
import type { SelectionProps } from './types';

const HALVES = ['firstHalf', 'secondHalf'] as const;

interface BoardCardProps extends SelectionProps {
  data: MatchData;
  filter: EventFilter;
}

/** A column is narrow, so it turns the whole pitch upright and shows at least half of it for shots. */
function getColumnView({ view, depthMetres = 0 }: ChalkboardView): ChalkboardView {
  if (view === 'horizontal') return { view: 'vertical' };
  return { view, depthMetres: Math.max(depthMetres, PITCH_LENGTH_METRES / 2 + 2) };
}

function HalfCard({
  half,
  view,
  ...props
}: BoardCardProps & { half: (typeof HALVES)[number]; view: ChalkboardView }): ReactElement {
  const { t } = useTranslation();
  const { categories } = props.filter;
  const range = RANGE_PRESETS[half];
  const events = selectEvents(props.data.analysis, props.filter, range);
  const isNarrow = useIsNarrow();
  const details = [describeCount(events, categories), describeHeadline(events, categories)];
  return (
    <Card testID={`chalkboard-${half}`} style={styles.fill}>
      <View style={styles.halfHeading}>
        <View style={styles.row}>
          <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {t(`timeline.presets.${half}`)}
          </Text>
          <AttackLabel view={view.view} />
        </View>
        <Text variant="small" tone="secondaryText" numberOfLines={isNarrow ? 2 : 1}>
          {isNarrow ? details.join('\n') : joinDetails(details)}
        </Text>
      </View>
      <PitchFrame {...view}>
        {(projection) => <Board {...props} fixedRange={range} projection={projection} />}
      </PitchFrame>
      <Legend events={events} categories={categories} maxRowCount={1} scale={0.9} style={styles.footer} />
    </Card>
  );
}

const PeriodCard = memo(function PeriodCard({
  view,
  ...props
}: BoardCardProps & { view: ChalkboardView }): ReactElement {
  const { categories } = props.filter;
  const isShotMap = view.view === 'attackingEnd';
  return (
    <Card>
      <PitchFrame {...view}>
        {(projection) => (
          <>
            <Board {...props} projection={projection} />
            {isShotMap && <ShotKey projection={projection} />}
          </>
        )}
      </PitchFrame>
      <View style={[styles.row, styles.footer]}>
        <PeriodEvents source={props}>
          {(events) => <Legend events={events} categories={categories} style={styles.fill} />}
        </PeriodEvents>
        {!isShotMap && categories.length <= 1 && <AttackLabel view="horizontal" />}
      </View>
    </Card>
  );
});

/** The chalkboard of the selected period with its legend, or one for each half. */
export function BoardCard(props: BoardCardProps): ReactElement {
  const { data, filter } = props;
  const isComparingHalves = usePeriodValue(data.match.id, (period) => period.isComparingHalves);
  const view = useMemo(() => getChalkboardView(data.analysis, filter), [data.analysis, filter]);
  if (!isComparingHalves) return <PeriodCard {...props} view={view} />;
  return (
    <View style={styles.halves}>
      {HALVES.map((half) => (
        <HalfCard key={half} {...props} half={half} view={getColumnView(view)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  halves: { flexDirection: 'row', gap: spacing.sm },
  halfHeading: { paddingHorizontal: spacing.ms, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.ms, paddingVertical: 11 },
});
