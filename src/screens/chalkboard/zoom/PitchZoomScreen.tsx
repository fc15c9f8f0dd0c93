import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttackLabel, describeCount, getChalkboardView, Legend, summarizeEvents } from '@/components/pitch';
import { ShareButton } from '@/components/share/ShareButton';
import { QueryState, Screen, ScreenFooter, ScreenHeader, Skeleton, SkeletonBlock } from '@/components/ui';
import { pitchColours } from '@/config/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatch, type MatchData } from '@/hooks/useMatch';
import type { RootScreenProps, RootStackParamList } from '@/navigation/types';
import { selectEvents } from '@/stats';
import { formatRange } from '@/utils/formatRange';
import { joinDetails } from '@/utils/joinDetails';

import { getSubjectName, listConditions } from '../filters';
import { useResolvedFilter } from '../useResolvedFilter';
import { EventStepper } from './EventStepper';
import { ZoomablePitch } from './ZoomablePitch';

function PitchZoom({
  data,
  params,
}: {
  data: MatchData;
  params: RootStackParamList['PitchZoom'];
}): ReactElement {
  const { analysis, playersById } = data;
  const { matchId, range } = params;
  const filter = useResolvedFilter(params.filter, data);
  const [frame, handleLayout] = useLayoutSize();
  const [selectedEventId, setSelectedEventId] = useState(params.selectedEventId);
  const selection = { selectedEventId, onSelectEvent: setSelectedEventId };
  const events = useMemo(() => selectEvents(analysis, filter, range), [analysis, filter, range]);
  const boardView = getChalkboardView(analysis, filter);
  const view = frame.height > frame.width ? ({ view: 'vertical' } as const) : boardView;
  const subtitle = joinDetails([
    describeCount(events, filter.categories),
    formatRange(range, analysis.lastMinute),
    ...listConditions(filter, playersById).map(({ label }) => label),
  ]);

  return (
    <>
      <ScreenHeader
        isModal
        title={getSubjectName(filter, data)}
        subtitle={subtitle}
        actions={<ShareButton subject={{ kind: 'chalkboard', matchId, filter, range }} />}
      />
      <View testID="pitch-frame" onLayout={handleLayout} style={styles.frame}>
        <View style={StyleSheet.absoluteFill}>
          {frame.width > 0 && (
            <ZoomablePitch
              frame={frame}
              view={view}
              events={events}
              zone={filter.zone}
              summary={summarizeEvents(events, filter.categories)}
              {...selection}
            />
          )}
        </View>
      </View>
      <ScreenFooter>
        <View style={styles.legendRow}>
          <Legend events={events} categories={filter.categories} maxRowCount={1} style={styles.legend} />
          <AttackLabel view={view.view} />
        </View>
        <EventStepper data={data} events={events} {...selection} />
      </ScreenFooter>
    </>
  );
}

/** A chalkboard at full screen, with pinch and pan. */
export function PitchZoomScreen({ route: { params } }: RootScreenProps<'PitchZoom'>): ReactElement {
  const { t } = useTranslation();
  const query = useMatch(params.matchId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={520} />
    </Skeleton>
  );
  return (
    <Screen>
      {!query.data && <ScreenHeader isModal title={t('chalkboard.title')} />}
      <QueryState query={query} skeleton={skeleton}>
        {(data) => <PitchZoom data={data} params={params} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: pitchColours.grass },
  legendRow: { flexDirection: 'row', alignItems: 'center' },
  legend: { flex: 1 },
});
