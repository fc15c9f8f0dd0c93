import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Pitch, summarizeEvents, type PitchProjection, type Point } from '@/components/pitch';
import { Icon, Text, Touchable } from '@/components/ui';
import { fixedColours, pitchColours, radii, spacing } from '@/config/theme';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { MatchData } from '@/hooks/useMatch';
import type { AnalyzedEvent, EventFilter, MinuteRange } from '@/stats';

import { Callout } from './Callout';
import { Drawing } from './Drawing';
import { getSubjectName } from './filters';
import { findSelectedMark, findTappedEventId } from './selection';
import type { SelectionProps } from './types';

const TAP_MAX_DISTANCE = 10;

const ExpandButton = memo(function ExpandButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable label={t('chalkboard.zoom.open')} hitSlop={spacing.sm} onPress={onPress} style={styles.expand}>
      <Icon name="expand" size={16} colour={pitchColours.chalk} />
    </Touchable>
  );
});

interface BoardProps extends SelectionProps {
  data: MatchData;
  filter: EventFilter;
  range: MinuteRange;
  /** The events of `filter` in `range`. */
  events: readonly AnalyzedEvent[];
  projection: PitchProjection;
}

/** A pitch whose marks can be tapped, and which opens full screen. */
export function Board({
  data,
  filter,
  range,
  events,
  projection,
  selectedEventId,
  onSelectEvent,
}: BoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedMark = findSelectedMark(events, projection, selectedEventId);
  const summary = t('chalkboard.summary', {
    subject: getSubjectName(filter, data),
    counts: summarizeEvents(events, filter.categories),
  });

  const handleTap = useLatestCallback((point: Point) => {
    const eventId = findTappedEventId(events, projection, point);
    onSelectEvent(eventId === selectedEventId ? undefined : eventId);
  });
  const handleExpand = useLatestCallback(() =>
    navigation.navigate('PitchZoom', { matchId: data.match.id, filter, range, selectedEventId }),
  );
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('chalkboard-tap')
        .maxDistance(TAP_MAX_DISTANCE)
        .runOnJS(true)
        .onStart(handleTap),
    [handleTap],
  );

  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <Pitch testID="chalkboard-pitch" projection={projection} summary={summary}>
            <Drawing events={events} zone={filter.zone} selectedMark={selectedMark} projection={projection} />
          </Pitch>
        </View>
      </GestureDetector>
      {events.length > 0 ? (
        <ExpandButton onPress={handleExpand} />
      ) : (
        <View style={styles.emptyOverlay}>
          <Text variant="captionMedium" colour={pitchColours.label} style={styles.emptyLabel}>
            {t('chalkboard.empty.pitch')}
          </Text>
        </View>
      )}
      {selectedMark && (
        <Callout
          key={selectedEventId}
          mark={selectedMark}
          player={data.playersById.get(selectedMark.event.playerId ?? '')}
          projection={projection}
        />
      )}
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
