import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Pitch, summarizeEvents, type PitchProjection, type Point } from '@/components/pitch';
import { Icon, Text, Touchable } from '@/components/ui';
import { fixedColours, pitchColours, radii, spacing } from '@/config/theme';
import { getPeriod } from '@/context/period';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useDebouncedRange } from '@/hooks/usePeriod';
import { selectEvents, type AnalyzedEvent, type MinuteRange } from '@/stats';
import { findPlayer } from '@/utils/players';

import { Callout } from './Callout';
import { Drawing } from './Drawing';
import { getSubjectName } from './filters';
import { PeriodEvents, type EventSource } from './PeriodEvents';
import { findSelectedMark, findTappedEventId } from './selection';
import type { SelectionProps } from './types';

const TAP_MAX_DISTANCE = 10;

function EmptyLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.emptyOverlay}>
      <Text variant="captionMedium" colour={pitchColours.label} style={styles.emptyLabel}>
        {t('chalkboard.empty.pitch')}
      </Text>
    </View>
  );
}

interface BoardProps extends SelectionProps, EventSource {
  projection: PitchProjection;
}

/** A pitch whose marks can be tapped, and which opens full screen. */
export function Board({ projection, selectedEventId, onSelectEvent, ...source }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, filter, fixedRange } = source;
  const getRange = (): MinuteRange => fixedRange ?? getPeriod(data.match.id).range;

  const handleTap = useLatestCallback((point: Point) => {
    const eventId = findTappedEventId(selectEvents(data.analysis, filter, getRange()), projection, point);
    onSelectEvent(eventId === selectedEventId ? undefined : eventId);
  });
  const handleExpand = (): void =>
    navigation.navigate('PitchZoom', { matchId: data.match.id, filter, range: getRange(), selectedEventId });
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('chalkboard-tap')
        .maxDistance(TAP_MAX_DISTANCE)
        .runOnJS(true)
        .onStart(handleTap),
    [handleTap],
  );

  const renderDrawing = (events: readonly AnalyzedEvent[]): ReactElement => (
    <Drawing
      events={events}
      zone={filter.zone}
      selectedMark={findSelectedMark(events, projection, selectedEventId)}
      projection={projection}
    />
  );
  const renderOverlay = (events: readonly AnalyzedEvent[]): ReactElement | undefined => {
    if (events.length === 0) return <EmptyLabel />;
    const mark = findSelectedMark(events, projection, selectedEventId);
    return (
      mark && (
        <Callout
          key={selectedEventId}
          mark={mark}
          player={findPlayer(data.playersById, mark.event.playerId)}
          projection={projection}
        />
      )
    );
  };
  const debouncedRange = useDebouncedRange(data.match.id);
  const summary = t('chalkboard.summary', {
    subject: getSubjectName(filter, data),
    counts: summarizeEvents(
      selectEvents(data.analysis, filter, fixedRange ?? debouncedRange),
      filter.categories,
    ),
  });

  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <Pitch testID="chalkboard-pitch" projection={projection} summary={summary}>
            <PeriodEvents source={source}>{renderDrawing}</PeriodEvents>
          </Pitch>
          <PeriodEvents source={source}>{renderOverlay}</PeriodEvents>
        </View>
      </GestureDetector>
      <Touchable
        label={t('chalkboard.zoom.open')}
        hitSlop={spacing.sm}
        onPress={handleExpand}
        style={styles.expand}
      >
        <Icon name="expand" size={16} colour={pitchColours.chalk} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  emptyOverlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  emptyLabel: {
    paddingHorizontal: spacing.ms,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: fixedColours.scrim,
  },
  expand: {
    position: 'absolute',
    left: 6,
    top: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColours.scrim,
  },
});
